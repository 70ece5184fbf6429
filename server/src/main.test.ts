import { expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../dev/postgres/throwawayDatabase';
import { startMockProvider, textFrame } from '../../dev/provider/mockProvider';
import { spawnServer } from '../../dev/provider/serverProcess';
import {
  GREETING,
  PATIENTLY,
  postJson,
  TRANSLATED,
} from './__tests__/liveServer';
import {
  createGate,
  eventsIn,
  goodReply,
  KYOTO,
} from './__tests__/scriptedModel';

/** Starts processes on one new database. The stops wait for `stops.open()`. */
async function setUp(settings = {}) {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const stops = createGate();
  const provider = await startMockProvider(async ({ body }) => {
    const input = JSON.parse(JSON.parse(String(body)).messages[1].content);
    if (input.stopsToWrite) await stops.opened;
    return [
      textFrame(
        JSON.stringify(input.topic ? goodReply({ input }) : TRANSLATED),
      ),
    ];
  });
  onTestFinished(provider.close);

  function spawn() {
    const server = spawnServer({
      DATABASE_URL: database.url,
      MODEL_BASE_URL: provider.url,
      MODEL_NAME: 'writer',
      ...settings,
    });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }
  return { spawn, stops };
}

it('refuses to start without its settings, and names them all', async () => {
  const server = spawnServer({});
  await expect(server.url).rejects.toThrow(
    'DATABASE_URL is not set.\nMODEL_BASE_URL is not set.\nMODEL_NAME is not set.',
  );
  expect(await server.exitCode).toBe(1);
});

it('refuses to start without its database', async () => {
  const database = await createThrowawayDatabase();
  await database.drop();
  const { spawn } = await setUp({ DATABASE_URL: database.url });
  await expect(spawn().url).rejects.toThrow('Check DATABASE_URL.');
});

it('shares a limit exactly between two processes that start at once', async () => {
  const { spawn } = await setUp({ AI_CALLS_PER_HOUR: '25' });
  const urls = await Promise.all([spawn().url, spawn().url]);
  const responses = await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      postJson(`${urls[n % 2]}/translate`, GREETING),
    ),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    ...Array(25).fill(200),
    ...Array(15).fill(429),
  ]);
});

it('takes no new request after SIGTERM, but finishes a running route', async () => {
  const { spawn, stops } = await setUp();
  const server = spawn();
  const url = await server.url;
  const route = await postJson(`${url}/route`, KYOTO);

  const exitCode = server.stop();
  await expect
    .poll(() => fetch(`${url}/health`).catch(() => 'closed'), PATIENTLY)
    .toBe('closed');
  stops.open();

  expect(eventsIn(await route.text()).at(-1)).toEqual({ type: 'done' });
  expect(await exitCode).toBe(0);
});

it('cuts a route that outlasts the grace period', async () => {
  const server = (await setUp({ SHUTDOWN_GRACE_SECONDS: '0' })).spawn();
  const route = await postJson(`${await server.url}/route`, KYOTO);
  expect(await server.stop()).toBe(0);
  await expect(route.text()).rejects.toThrow();
});
