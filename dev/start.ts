import { once } from 'node:events';
import { createServer } from 'node:net';
import { createServer as createViteServer } from 'vite';
import { z } from 'zod';
import { ConfigError, parseSettings, wholeNumber } from '../server/src/config';
import { parseModelConfig } from '../server/src/model/modelConfig';
import { createOpenAiModel } from '../server/src/model/openAiModel';
import { exitWithAdvice } from './exitWithAdvice';
import { loadDevPlaces } from './places/loadDevPlaces';
import { devEnvironment } from './postgres/address';
import { ensureDatabase } from './postgres/databases';
import { LOOPBACK, startDevServer } from './server/startDevServer';
import { createViteConfig } from './viteConfig';

const portNumber = wholeNumber(1, 65535);
const portSettings = z.object({
  PORT: portNumber.default(8787),
  WEB_PORT: portNumber.default(5173),
});

/** Holds all the ports at once, so that two equal settings are caught too. */
async function requireFreePorts(ports: Record<string, number>) {
  const probes = [];
  for (const [setting, port] of Object.entries(ports)) {
    const probe = createServer(socket => socket.destroy());
    probes.push(probe);
    await once(probe.listen(port, LOOPBACK), 'listening').catch(({ code }) => {
      const state =
        code === 'EADDRINUSE' ? 'is taken' : `cannot be used (${code})`;
      throw new ConfigError(
        `Port ${port} ${state}. Set ${setting} to a free one, in the environment or in .env.`,
      );
    });
  }
  await Promise.all(probes.map(probe => once(probe.close(), 'close')));
}

function realModel(env: NodeJS.ProcessEnv) {
  if (!env.MODEL_BASE_URL?.trim()) return undefined;
  const config = parseModelConfig(env);
  return { model: createOpenAiModel(config), modelName: config.name };
}

// Server and Vite both live in this process, so Ctrl-C leaves nothing behind.
async function start() {
  const settings = devEnvironment();
  const ports = parseSettings(portSettings, settings);
  const real = realModel(settings);
  await requireFreePorts(ports);

  const databaseUrl = await ensureDatabase();
  await loadDevPlaces(databaseUrl, { showProgress: true });

  const api = await startDevServer({
    databaseUrl,
    port: ports.PORT,
    settings,
    ...real,
  });
  const vite = await createViteServer(
    createViteConfig({ apiUrl: api.url, port: ports.WEB_PORT }),
  );
  await vite.listen();

  console.log(`
Temavia is running. Ctrl-C stops it.

  App     http://${LOOPBACK}:${ports.WEB_PORT}
  Server  ${api.url}
  Model   ${real?.modelName ?? 'stand-in, with sample answers (set MODEL_BASE_URL for a real one)'}
`);
}

await start().catch(exitWithAdvice);
