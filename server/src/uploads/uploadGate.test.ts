import { once } from 'node:events';
import { request } from 'node:http';
import { serve } from '@hono/node-server';
import { LIMITS } from '@temavia/contract';
import { Hono } from 'hono';
import { expect, it, onTestFinished } from 'vitest';
import { errorCodeOf, replyWithError } from '../http/errors';
import { createUploadGate } from './uploadGate';

const FULL = LIMITS.imageBytes;
const eventually = read => expect.poll(read, { timeout: 30_000, interval: 10 });

/** A server with room for one full photo. `/held` answers only on `release`. */
async function start(limits = {}) {
  const admit = createUploadGate({ maxLiveUploads: 1, ...limits });
  const seen = { arrived: 0, read: [] as number[], errors: [] as string[] };
  let release;
  const released = new Promise(resolve => (release = resolve));
  const app = new Hono()
    .use(async (c, next) => {
      seen.arrived++;
      await next();
      if (c.error) seen.errors.push(errorCodeOf(c.error));
    })
    .post('/*', admit(FULL), async c => {
      seen.read.push((await c.req.arrayBuffer()).byteLength);
      if (c.req.path === '/held') await released;
      return c.body(null);
    })
    .onError(replyWithError);
  const server: any = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
  });
  await once(server, 'listening');
  onTestFinished(() => {
    release();
    server.close().closeAllConnections();
  });

  function upload(bytes, { path = '/', sent = bytes, chunked = false } = {}) {
    const call = request({
      host: '127.0.0.1',
      port: server.address().port,
      method: 'POST',
      path,
      headers: chunked ? {} : { 'Content-Length': bytes },
    });
    call.on('error', () => {});
    call.write(Buffer.alloc(sent));
    if (sent === bytes) call.end();
    const response = new Promise<any>(resolve => call.on('response', resolve));
    return { call, response, status: response.then(it => it.statusCode) };
  }

  async function fill() {
    upload(FULL, { path: '/held' });
    await eventually(() => seen.read).toEqual([FULL]);
  }

  return { seen, upload, fill, release };
}

it('leaves an upload unread until there is room, and lets text pass', async () => {
  const { seen, upload, fill, release } = await start();
  await fill();
  const waiting = upload(100_000);
  await eventually(() => seen.arrived).toBe(2);

  expect(await upload(4000).status).toBe(200);
  expect(seen.read).toEqual([FULL, 4000]);
  release();
  expect(await waiting.status).toBe(200);
});

it('fits several usual photos in the room of the largest', async () => {
  const { seen, upload } = await start();
  for (let count = 0; count < 6; count++) upload(FULL / 6, { path: '/held' });
  await eventually(() => seen.read).toHaveLength(6);
});

it('answers 503 when no room comes free, and loses none by it', async () => {
  const { upload, fill, release } = await start({ waitMs: 50 });
  await fill();
  const { statusCode, headers } = await upload(FULL, { sent: 1 }).response;
  expect([statusCode, headers['retry-after']]).toEqual([503, '5']);
  release();
  expect(await upload(FULL).status).toBe(200);
});

it('refuses an announced excess without waiting for room or bytes', async () => {
  const { upload, fill } = await start();
  await fill();
  expect(await upload(FULL + 1, { sent: 1 }).status).toBe(413);
});

it('counts the bytes of a body that announces no length', async () => {
  const { upload } = await start();
  expect(await upload(FULL + 1, { chunked: true }).status).toBe(413);
  expect(await upload(FULL, { chunked: true }).status).toBe(200);
});

it.each([false, true])(
  'passes the room of a stalled upload on (chunked: %s)',
  async chunked => {
    const { upload } = await start({ receiveMs: 50 });
    const stalled = () => upload(FULL, { sent: 10, chunked }).status;
    // The second can time out only after it was given the room of the first.
    expect(await Promise.all([stalled(), stalled()])).toEqual([504, 504]);
  },
);

it('frees the room of a caller who hangs up while sending', async () => {
  const { seen, upload } = await start();
  const { call } = upload(FULL, { sent: 10 });
  await eventually(() => seen.arrived).toBe(1);
  call.destroy();
  expect(await upload(FULL).status).toBe(200);
  expect(seen.errors).toEqual(['invalid_request']);
});

it('gives no room to a caller who hung up while waiting', async () => {
  const { seen, upload, fill, release } = await start();
  await fill();
  const { call } = upload(FULL, { sent: 10 });
  await eventually(() => seen.arrived).toBe(2);
  call.destroy();
  await upload(10).status;
  release();
  expect(await upload(FULL).status).toBe(200);
});
