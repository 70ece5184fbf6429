import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { loadDevPlaces } from '../places/loadDevPlaces';
import { createThrowawayDatabase } from '../postgres/throwawayDatabase';
import { startDevServer } from '../server/startDevServer';
import { createViteConfig } from '../viteConfig';

export interface PreparedStack {
  databaseUrl: string;
  outDir: string;
}

/** `E2E_DATABASE_URL` names a database to keep, so that repeated runs load its places once. */
function stackDatabase() {
  const url = process.env.E2E_DATABASE_URL;
  return url ? { url, drop() {} } : createThrowawayDatabase();
}

/** The slow part, done once: a build of the app and a throwaway database with the larger cities. */
export async function prepareStack({ release = false } = {}) {
  const database = await stackDatabase();
  const outDir = await mkdtemp(join(tmpdir(), 'temavia-web-'));
  async function discard() {
    await Promise.all([database.drop(), rm(outDir, { recursive: true })]);
  }
  try {
    await loadDevPlaces(database.url, {
      minPopulation: 100_000,
      showProgress: false,
    });
    await build({
      ...createViteConfig({ outDir, release }),
      logLevel: 'error',
    });
  } catch (error) {
    await discard();
    throw error;
  }
  return { databaseUrl: database.url, outDir, discard };
}

/** The built app in front of the server at `apiUrl`, on a free port. */
export async function serveApp(outDir: string, apiUrl: string) {
  const web = await preview({
    ...createViteConfig({ apiUrl, port: 0, outDir }),
    logLevel: 'silent',
  });
  return {
    url: `http://127.0.0.1:${(web.httpServer.address() as AddressInfo).port}`,
    close: () => web.close(),
  };
}

/** The real server with the stand-in model, and the built app in front of it. */
export async function serveStack({ databaseUrl, outDir }: PreparedStack) {
  const api = await startDevServer({ databaseUrl, port: 0 });
  const web = await serveApp(outDir, api.url);
  return {
    apiUrl: api.url,
    webUrl: web.url,
    async close() {
      await web.close();
      await api.close();
    },
  };
}
