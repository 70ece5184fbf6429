import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  GREETING,
  liveServers,
  PATIENTLY,
  postJson,
} from './__tests__/liveServer';
import {
  eventsIn,
  goodReply,
  KYOTO,
  scriptedModel,
  untilAborted,
} from './__tests__/scriptedModel';

const { start, databaseUrl } = liveServers();

/** A way to the test database that can go down and come back. */
async function startRelay() {
  const { host, port } = new pg.Client(databaseUrl());
  const sockets = new Set<any>();
  let up = true;
  const relay = createServer(socket => {
    if (!up) return socket.destroy();
    sockets.add(socket);
    const target = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    pipeline(socket, target, socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  const url = new URL(databaseUrl());
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', (relay.address() as any).port);
  return {
    url: url.href,
    comeBack: () => (up = true),
    goDown() {
      up = false;
      sockets.forEach(socket => socket.destroy());
    },
  };
}

it('says that no cities are loaded, and how to load them', async () => {
  const { url, log } = await start(scriptedModel());
  expect(await (await fetch(`${url}/health`)).json()).toEqual({
    cities: 0,
    places: 0,
  });
  expect(JSON.stringify(log)).toContain('places:import');
});

it('lets no web page read its answers', async () => {
  const { url } = await start(scriptedModel());
  const headers = {
    Origin: 'https://page.example',
    'Access-Control-Request-Method': 'POST',
  };
  for (const response of [
    await fetch(`${url}/route`, { method: 'OPTIONS', headers }),
    await fetch(`${url}/health`, { headers }),
  ]) {
    expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
  }
});

it('tells phones to neither cache nor sniff any reply', async () => {
  const { url } = await start(scriptedModel());
  for (const [response, caching] of [
    [await postJson(`${url}/route`, KYOTO), 'no-store, no-transform'],
    [await fetch(`${url}/geocode?q=Gion&bbox=${KYOTO.bbox}`), 'no-store'],
    [await fetch(`${url}/geocode`), 'no-store'],
    [await fetch(`${url}/nowhere`), 'no-store'],
  ] as const) {
    expect(response.headers.get('Cache-Control')).toBe(caching);
    expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  }
});

it('logs the code of an error that ends a stream', async () => {
  const { url, log } = await start(
    scriptedModel(call => (call.task === 'stops' ? '{' : goodReply(call))),
  );
  await (await postJson(`${url}/route`, KYOTO)).text();
  await expect
    .poll(() => log.at(-1), PATIENTLY)
    .toMatchObject({
      route: 'POST /route',
      status: 200,
      code: 'unavailable',
    });
});

it.each([
  ['/route', KYOTO],
  ['/translate', GREETING],
])(
  'stops the model when the caller of %s leaves before any answer',
  async (path, body) => {
    const printed = vi.spyOn(console, 'error');
    const caller = new AbortController();
    const model = scriptedModel(call => {
      caller.abort();
      return untilAborted(call.signal);
    });
    const { url, log } = await start(model);
    await expect(postJson(url + path, body, caller)).rejects.toThrow();

    await expect
      .poll(() => log.at(-1), PATIENTLY)
      .toMatchObject({ code: 'disconnected' });
    expect(model.calls.map(call => call.signal.aborted)).toEqual([true]);
    expect(printed).not.toHaveBeenCalled();
  },
);

it('finishes a route while PostgreSQL is away, and serves again when it is back', async () => {
  const relay = await startRelay();
  const model = scriptedModel((call, n) => {
    if (n === 0) relay.goDown();
    return goodReply(call);
  });
  const { url } = await start(model, { DATABASE_URL: relay.url });
  const statuses = () =>
    Promise.all(
      [
        fetch(`${url}/health`),
        fetch(`${url}/geocode?q=Gion&bbox=${KYOTO.bbox}`),
        postJson(`${url}/route`, KYOTO),
      ].map(async response => (await response).status),
    );

  const events = eventsIn(await (await postJson(`${url}/route`, KYOTO)).text());
  expect(events).toHaveLength(11);
  expect(events.at(-1)).toEqual({ type: 'done' });
  expect(await statuses()).toEqual([503, 503, 503]);

  relay.comeBack();
  expect(await statuses()).toEqual([200, 200, 200]);
});
