import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { pino, type DestinationStream } from 'pino';
import { createApp } from './app';
import type { Config } from './config';
import { createPool, migrate } from './database';
import { drain } from './http/drain';
import { createTokenBudget } from './limits/tokenBudget';
import { createModelGateway } from './model/gateway';
import type { Model } from './model/model';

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

  const pool = createPool(config.databaseUrl);
  const gateway = createModelGateway(model, {
    slots: config.modelSlots,
    budget: createTokenBudget(pool, config.dailyTokenBudget),
  });
  const app = createApp({ config, pool, gateway, log });

  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(config.port, config.host), 'listening');
  const { port } = server.address() as AddressInfo;
  log.info(`Listening on port ${port}`);

  return {
    port,
    /** Lets running requests finish, for the grace period at most. */
    async close() {
      await drain(server, config.shutdownGraceSeconds * 1000);
      await pool.end();
    },
  };
}
