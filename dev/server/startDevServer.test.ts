import { readFileSync } from 'node:fs';
import {
  LANGUAGES,
  LIMITS,
  PROFILES,
  routeEventSchema,
} from '@temavia/contract';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { boxAround } from '../../server/src/places/boxes';
import { kyoto } from '../content/cities/kyoto';
import { SAMPLE_CITIES } from '../content/cities/sampleCities';
import { sampleRouteEvents } from '../content/sampleRouteEvents';
import { DEFAULT_FAULTS } from '../faults';
import { loadDevPlaces } from '../places/loadDevPlaces';
import { createThrowawayDatabase } from '../postgres/throwawayDatabase';
import { makeWav } from '../samples/wav';
import { startDevServer } from './startDevServer';

const PATIENTLY = { timeout: 30_000 };
const KYOTO = {
  city: 'Kyoto',
  bbox: boxAround(kyoto, 17),
  topic: 'urban planning',
  days: 2,
  profile: 'student',
  nativeLang: 'en',
};
const BRIDGE = { text: 'Who built this bridge?', source: 'en', target: 'de' };

let database;
let server;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  await loadDevPlaces(database.url, { minPopulation: 700_000 });
  server = await startDevServer({ databaseUrl: database.url, port: 0 });
});

afterAll(async () => {
  await server?.close();
  await database?.drop();
});

const send = (method, path, body?, signal?) =>
  fetch(server.url + path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
const ask = async (method, path, body?) =>
  (await send(method, path, body)).json();
const setFaults = faults => send('PUT', '/dev/faults', faults);
const calls = () => ask('GET', '/dev/calls');
const stopsOf = events => events.filter(event => event.type === 'stop');

function upload(path, fields) {
  const body = new FormData();
  for (const name in fields) body.set(name, fields[name]);
  return fetch(server.url + path, { method: 'POST', body });
}

function openRoute(request) {
  const events = [];
  async function read() {
    const response = await send('POST', '/route', request);
    let text = '';
    for await (const chunk of response.body.pipeThrough(
      new TextDecoderStream(),
    )) {
      const lines = (text + chunk).split('\n');
      text = lines.pop();
      events.push(
        ...lines
          .filter(Boolean)
          .map(line => routeEventSchema.parse(JSON.parse(line))),
      );
    }
    return events.at(-1).type;
  }
  return { events, ending: read().catch(error => error.message) };
}

beforeEach(async () => {
  await send('DELETE', '/dev/faults');
  await setFaults({ pace: 'instant' });
});

describe('the stand-in model, through the real server', () => {
  const byPlace = events =>
    Object.fromEntries(
      stopsOf(events).map(({ order, ...stop }) => [stop.placeName, stop]),
    );

  async function expectSampleRoute(request) {
    const { events, ending } = openRoute(request);
    expect(await ending).toBe('done');
    expect(byPlace(events)).toEqual(byPlace(sampleRouteEvents(request)));
  }

  test.each([...SAMPLE_CITIES.map(city => city.names.en), 'Lima'])(
    'the gazetteer pins %s’s stops as the samples do, in every language',
    async name => {
      for (const [n, nativeLang] of LANGUAGES.entries()) {
        const {
          name: city,
          bbox,
          countryCode,
        } = await ask('GET', `/geocode?q=${name}&lang=${nativeLang}`);
        const profile = PROFILES[n % PROFILES.length];
        await expectSampleRoute({
          ...KYOTO,
          city,
          bbox,
          countryCode,
          nativeLang,
          profile,
          days: 7,
        });
      }
    },
  );

  test.each([1, 2, 3, 4, 5, 6])('writes a route of %i days', days =>
    expectSampleRoute({ ...KYOTO, days }),
  );

  test('a town whose box takes in a sample city borrows none of its pins', async () => {
    for (const [n, { lat, lon, countryCode }] of SAMPLE_CITIES.entries()) {
      const bbox = boxAround({ lat: lat + 0.1, lon }, 30);
      await expectSampleRoute({
        ...KYOTO,
        city: 'Northtown',
        bbox,
        countryCode,
        nativeLang: LANGUAGES[n],
        days: 7,
      });
    }
  });

  test('translates text', async () => {
    expect(await ask('POST', '/translate', BRIDGE)).toEqual({
      sourceText: BRIDGE.text,
      targetText: 'Wer hat diese Brücke gebaut?',
    });
  });

  test('hears a phrasebook sentence in a recording', async () => {
    const wav = makeWav({
      signal: time => 0.3 * Math.sin(1400 * time) * Math.sin(12 * time),
    });
    const reply = await upload('/translate', {
      audio: new Blob([wav]),
      source: 'fr',
      target: 'en',
    });

    expect(await reply.json()).toEqual({
      sourceText: expect.stringContaining('ce pont'),
      targetText: BRIDGE.text,
    });
    expect(await calls()).toMatchObject([
      { task: 'transcription', wavBytes: wav.length },
      { task: 'translation' },
    ]);
  });

  test('answers about a photo', async () => {
    const jpeg = readFileSync(
      new URL('../../server/assets/sign.jpg', import.meta.url),
    );
    const reply = await upload('/photo', {
      image: new Blob([jpeg]),
      ocrText: 'CANAL 1890',
      question: 'Was ist das?',
      nativeLang: 'de',
    });

    expect((await reply.json()).answer).toContain('steht „CANAL 1890“');
    expect(await calls()).toMatchObject([
      { task: 'photo', jpegBytes: jpeg.length },
    ]);
  });

  test('a route at its natural pace ends with no call aborted', async () => {
    await setFaults({ pace: 'natural' });
    await expectSampleRoute({ ...KYOTO, topic: 'tea', days: 1 });
    expect(new Set((await calls()).map(call => call.aborted))).toEqual(
      new Set([false]),
    );
  });

  test('builds the report from the items sent, and cites them', async () => {
    const report = await ask('POST', '/report', {
      ...KYOTO,
      days: [0, 1].map(index => ({
        index,
        objectives: ['Read the grid'],
        visited: index ? [] : ['Nijō Castle'],
      })),
      items: [
        {
          id: 'note',
          kind: 'reflection',
          dayIndex: 1,
          text: 'The moat is skewed.',
        },
        { id: 'talk', kind: 'translation', dayIndex: null, text: BRIDGE.text },
      ],
    });

    expect(report).toEqual({
      discoveries: [
        expect.stringContaining('The moat is skewed.'),
        expect.stringContaining(BRIDGE.text),
      ],
      evidence: [['note'], ['talk']],
      highlights: [
        { dayIndex: 0, text: expect.stringContaining('Nijō Castle') },
        { dayIndex: 1, text: expect.stringContaining('moat') },
      ],
      connections: [
        expect.stringContaining('moat'),
        expect.stringContaining('bridge'),
      ],
      openQuestions: expect.arrayContaining([expect.stringContaining('Kyoto')]),
      summary: expect.stringContaining('2 items'),
    });
  });
});

describe('faults', () => {
  test('are merged, checked and reset', async () => {
    await setFaults({ cutAfterStops: 2 });
    expect(await ask('GET', '/dev/faults')).toEqual({
      ...DEFAULT_FAULTS,
      pace: 'instant',
      cutAfterStops: 2,
    });
    expect((await setFaults({ ofline: true })).status).toBe(400);

    await ask('POST', '/translate', BRIDGE);
    expect(await calls()).toEqual([
      { task: 'translation', input: BRIDGE, aborted: false },
    ]);
    expect(await ask('DELETE', '/dev/faults')).toEqual(DEFAULT_FAULTS);
    expect(await calls()).toEqual([]);
  });

  test.each([0, 4])(
    'a cut after %i stops breaks the connection',
    async cutAfterStops => {
      await setFaults({ cutAfterStops });
      const { events, ending } = openRoute(KYOTO);
      expect(await ending).toBe('terminated');
      expect(events[0].type).toBe('day');
      expect(stopsOf(events)).toHaveLength(cutAfterStops);
    },
  );

  test('a held stream goes on as the hold is raised, then cleared', async () => {
    await setFaults({ holdAfterStops: 1 });
    const { events, ending } = openRoute(KYOTO);
    await expect.poll(() => stopsOf(events), PATIENTLY).toHaveLength(1);
    await setFaults({ holdAfterStops: 3 });
    await expect.poll(() => stopsOf(events), PATIENTLY).toHaveLength(3);
    await setFaults({ holdAfterStops: null });
    expect(await ending).toBe('done');
    expect(stopsOf(events)).toHaveLength(6);
  });

  test('offline drops a stream in flight and every new call', async () => {
    await setFaults({ holdAfterStops: 2 });
    const { events, ending } = openRoute(KYOTO);
    await expect.poll(() => stopsOf(events), PATIENTLY).toHaveLength(2);

    await setFaults({ offline: true });
    expect(await ending).toBe('terminated');
    await expect(send('GET', '/health')).rejects.toThrow('fetch failed');

    await setFaults({ offline: false });
    expect((await send('GET', '/health')).status).toBe(200);
  });

  test('a held reply comes once it is released', async () => {
    await setFaults({ hold: true });
    const reply = send('POST', '/translate', BRIDGE);
    await expect.poll(calls, PATIENTLY).toHaveLength(1);
    await setFaults({ hold: false, refuse: true });
    expect((await reply).status).toBe(422);
  });

  test('a client that leaves aborts the model’s call', async () => {
    await setFaults({ hold: true });
    const leave = new AbortController();
    const reply = send('POST', '/route', KYOTO, leave.signal);
    await expect.poll(calls, PATIENTLY).toMatchObject([{ aborted: false }]);
    leave.abort();
    await expect(reply).rejects.toThrow();
    await expect.poll(calls, PATIENTLY).toMatchObject([{ aborted: true }]);
  });

  test('a refused route is a real 422', async () => {
    await setFaults({ refuse: true });
    const response = await send('POST', '/route', KYOTO);
    expect([response.status, await response.json()]).toEqual([
      422,
      { refused: true },
    ]);
  });

  test('malformed output fails the server’s retry too', async () => {
    await setFaults({ malformed: true });
    expect((await send('POST', '/translate', BRIDGE)).status).toBe(502);
    expect(await calls()).toHaveLength(2);
  });
});

test('an early refusal of a large upload reaches the client', async () => {
  const image = new Blob([new Uint8Array(LIMITS.imageBytes * 2)]);
  expect((await upload('/photo', { image })).status).toBe(413);
});

test('a given model answers in place of the stand-in', async () => {
  const other = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    modelName: 'another-model',
    model: {
      async *write() {
        yield '{"accepted":true,"translation":"Anders","reading":""}';
      },
    },
  });
  const standIn = server;
  expect(await ask('GET', '/dev/info')).toEqual({ model: 'stand-in' });
  server = other;
  try {
    expect(await ask('GET', '/dev/info')).toEqual({ model: 'another-model' });
    expect(await ask('POST', '/translate', BRIDGE)).toMatchObject({
      targetText: 'Anders',
    });
  } finally {
    server = standIn;
    await other.close();
  }
});
