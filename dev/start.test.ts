import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

async function listener() {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { server, port: String(server.address().port) };
}

async function adviceFrom(script, settings = {}) {
  const notPostgres = await listener();
  const env = {
    ...process.env,
    DATABASE_URL: `postgres://ada@127.0.0.1:${notPostgres.port}/temavia`,
    MODEL_BASE_URL: '',
    ...settings,
  };
  const path = fileURLToPath(new URL(script, import.meta.url));
  const { code, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path],
    { env },
  ).catch(error => error);

  expect(code).toBe(1);
  expect(stderr).not.toMatch(/^\s+at /m);
  return stderr;
}

test('npm run dev names the setting of a taken port', async () => {
  const { port } = await listener();
  expect(await adviceFrom('start.ts', { PORT: port })).toContain(
    `Port ${port} is taken. Set PORT`,
  );
});

test.each(['start.ts', 'postgres/check.ts'])(
  '%s says what to set without PostgreSQL',
  async script => {
    const [api, web] = [await listener(), await listener()];
    api.server.close();
    web.server.close();
    expect(
      await adviceFrom(script, { PORT: api.port, WEB_PORT: web.port }),
    ).toMatch(/Cannot reach PostgreSQL.*DATABASE_URL/s);
  },
);
