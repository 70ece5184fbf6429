import pg from 'pg';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../../dev/postgres/throwawayDatabase';
import { parseConfig } from '../config';
import { migrate } from '../database';
import { startServer } from '../startServer';

export const PATIENTLY = { timeout: 30_000 };

export const GREETING = { text: 'Hello', source: 'en', target: 'de' };
export const TRANSLATED = { accepted: true, translation: 'Hallo', reading: '' };

export const postJson = (
  url: string,
  body: unknown,
  { headers, signal }: any = {},
) =>
  fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });

/** One database for a test file, with its counters emptied before each test. */
export function liveServers() {
  let database: Awaited<ReturnType<typeof createThrowawayDatabase>>;
  let client: pg.Client;
  const query = async (sql: string) => (await client.query(sql)).rows;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    await migrate(database.url);
    client = new pg.Client(database.url);
    await client.connect();
  });
  beforeEach(() =>
    query(
      'DELETE FROM daily_salt; DELETE FROM rate_counters; DELETE FROM token_spend',
    ),
  );
  afterAll(async () => {
    await client.end();
    await database.drop();
  });

  async function start(model, settings = {}) {
    const log = [];
    const server = await startServer({
      config: parseConfig({
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: '0',
        SHUTDOWN_GRACE_SECONDS: '0',
        ...settings,
      }),
      model,
      logDestination: { write: line => log.push(JSON.parse(line)) },
    });
    onTestFinished(server.close);
    return { url: `http://127.0.0.1:${server.port}`, log };
  }

  return { start, query, databaseUrl: () => database.url };
}
