import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { levels } from 'pino';
import { parseConfig } from '../../server/src/config';
import { drain } from '../../server/src/http/drain';
import type { Model } from '../../server/src/model/model';
import { startServer } from '../../server/src/startServer';
import { createFaultStore } from '../faults';
import { createControls } from './controls';
import { withFaults, type RecordedCall } from './faultyModel';
import { createFaultyNetwork } from './faultyNetwork';
import { createStandInModel } from './standInModel';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes a free one. */
  port: number;
  /** The stand-in unless given. */
  model?: Model;
  /** Names a real model. It may cost money, so the server's usual limits then hold. */
  modelName?: string;
  /** Server settings, as in the environment. */
  settings?: NodeJS.ProcessEnv;
}

export const LOOPBACK = '127.0.0.1';

const GENEROUS_LIMITS = {
  AI_CALLS_PER_HOUR: '1000000',
  GEOCODE_CALLS_PER_MINUTE: '1000000',
  DAILY_TOKEN_BUDGET: '2000000000',
};

const warningsOnly = {
  write(line: string) {
    if (JSON.parse(line).level >= Number(levels.values.warn))
      process.stderr.write(line);
  },
};

/** The real server on loopback, behind a front that plays faults and answers `/dev/*`. */
export async function startDevServer({
  databaseUrl,
  port,
  model,
  modelName,
  settings,
}: DevServerOptions) {
  const faults = createFaultStore();
  const calls: RecordedCall[] = [];
  const server = await startServer({
    config: parseConfig({
      ...(modelName ? {} : GENEROUS_LIMITS),
      ...settings,
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK,
      PORT: '0',
      SHUTDOWN_GRACE_SECONDS: '0',
    }),
    model: withFaults(model ?? createStandInModel(faults), faults, calls),
    logDestination: warningsOnly,
  });

  const controls = getRequestListener(
    createControls({ faults, calls, modelName: modelName ?? 'stand-in' }).fetch,
  );
  const network = createFaultyNetwork(
    { host: LOOPBACK, port: server.port },
    faults,
  );
  // Idle connections stay open, so that none closes under a client's next call.
  const front = createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) =>
    (incoming.url?.startsWith('/dev/') ? controls : network)(
      incoming,
      outgoing,
    ),
  );

  try {
    await once(front.listen(port, LOOPBACK), 'listening');
  } catch (error) {
    await server.close();
    throw error;
  }

  return {
    url: `http://${LOOPBACK}:${(front.address() as AddressInfo).port}`,
    async close() {
      await drain(front, 0);
      await server.close();
    },
  };
}
