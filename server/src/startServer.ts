import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { pino, type DestinationStream } from 'pino';
import { createApp } from './app';
import type { Config } from './config';
import { createPool, migrate } from './database';
import { drain } from './http/drain';
import { forgetPastCallers } from './limits/pseudonyms';
import { createTokenBudget } from './limits/tokenBudget';
import { createModelGateway } from './model/gateway';
import type { Model } from './model/model';
import { createPostgresGazetteer } from './places/postgresGazetteer';

/** A busy process gets one query through each per turn of its event loop. */
const DATABASE_CONNECTIONS = 20;
const QUERY_TIMEOUT_MS = 5000;
/** A new connection costs more than many look-ups. Firewalls wait longer than this. */
const IDLE_CONNECTION_MS = 3 * 60_000;
const FORGET_EVERY_MS = 5 * 60_000;
/** Longer than a load balancer's usual minute, so that it hangs up first. */
const KEEP_ALIVE_MS = 65_000;

interface ServerOptions {
  config: Config;
  model: Model;
  /** Standard output unless given. */
  logDestination?: DestinationStream;
}

export async function startServer({
  config,
  model,
  logDestination,
}: ServerOptions) {
  const log = pino({ base: null }, logDestination);
  await migrate(config.databaseUrl);

  const pool = createPool(config.databaseUrl, {
    max: DATABASE_CONNECTIONS,
    query_timeout: QUERY_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
  });
  const gazetteer = createPostgresGazetteer(pool);
  const gateway = createModelGateway(model, {
    slots: config.modelSlots,
    budget: createTokenBudget(pool, config.dailyTokenBudget),
  });
  const app = createApp({ config, pool, gateway, gazetteer, log });

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(config.port, config.host), 'listening');
  const { port } = server.address() as AddressInfo;
  log.info(`Listening on port ${port}`);

  // What a failed round leaves, the next one deletes.
  const forget = () => forgetPastCallers(pool).catch(() => {});
  const forgetting = setInterval(forget, FORGET_EVERY_MS);
  await forget();

  if ((await gazetteer.counts()).cities === 0) {
    log.warn('No cities are loaded. Load them with npm run places:import.');
  }

  return {
    port,
    /** Lets running requests finish, for the grace period at most. */
    async close() {
      clearInterval(forgetting);
      await drain(server, config.shutdownGraceSeconds * 1000);
      await pool.end();
    },
  };
}
