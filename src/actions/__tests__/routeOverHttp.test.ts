import fc from 'fast-check';
import { sampleRouteEvents } from '../../../dev/content/sampleRouteEvents';
import { sampleJourney, storeSamples } from '../../../dev/samples';
import { fuzzRuns } from '../../../dev/testing/fuzzRuns';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { scriptedXhr } from '../../../dev/testing/scriptedXhr';
import { createTestServices } from '../../../dev/testing/services';
import { createHttpModelApi } from '../../api/httpModelApi';
import { readJourneyPlan } from '../../storage/journeys';
import { stopTable } from '../../storage/tables';
import { resumeRoute } from '../generation';

const DONE = { type: 'done' };
const toBytes = events =>
  Buffer.from(events.map(event => `${JSON.stringify(event)}\n\n`).join(''));
const inChunks = (bytes, size) =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, n) =>
    bytes.subarray(n * size, (n + 1) * size),
  );

async function emptyJourney(changes = {}) {
  const { app } = await launchTestApp({
    ...createTestServices(),
    api: createHttpModelApi('http://127.0.0.1'),
  } as any);
  const journey = sampleJourney({
    status: 'partial',
    routeComplete: false,
    ...changes,
  });
  await storeSamples(app, { journeys: [journey] });
  return {
    app,
    events: sampleRouteEvents(journey),
    plan: () => readJourneyPlan(app.db, journey.id),
    resumeWith(answer) {
      globalThis.XMLHttpRequest = scriptedXhr(body =>
        answer(JSON.parse(body)),
      ) as any;
      return resumeRoute(app, journey.id);
    },
  };
}

afterEach(() => jest.useRealTimers());

test('cut at any bytes and resumed, a route loses and repeats no stop', async () => {
  const cut = fc.record({
    at: fc.nat(),
    chunkSize: fc.integer({ min: 7, max: 900 }),
    end: fc.constantFrom('error', 'load'),
    replaysEverything: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 7 }),
      fc.array(cut, { maxLength: 5 }),
      async (days, cuts) => {
        const { app, events, plan, resumeWith } = await emptyJourney({
          days,
          nativeLang: 'ja',
        });
        const ticked = new Set();
        for (const { at, chunkSize, end, replaysEverything } of cuts) {
          const outcome = await resumeWith(request => {
            const bytes = toBytes(
              replaysEverything ? events : sampleRouteEvents(request),
            );
            return {
              chunks: inChunks(
                bytes.subarray(0, at % (bytes.length + 1)),
                chunkSize,
              ),
              end,
            };
          });
          const { journey, stops } = await plan();
          expect([outcome.failure, journey.status]).toEqual([
            'offline',
            'partial',
          ]);
          for (const { id } of stops.slice(-1)) {
            await app.db.write([stopTable.update(id, { visited: true })]);
            ticked.add(id);
          }
        }
        await resumeWith(request => ({
          chunks: [toBytes([...sampleRouteEvents(request), DONE])],
          end: 'load',
        }));

        const { journey, stops } = await plan();
        expect(journey.status).toBe('active');
        expect(stops.map(stop => [stop.placeName, stop.activity])).toEqual(
          events
            .filter(event => event.type === 'stop')
            .map(stop => [stop.placeName, stop.activity]),
        );
        expect(
          new Set(stops.filter(stop => stop.visited).map(stop => stop.id)),
        ).toEqual(ticked);
        await app.services.sql.destroy();
      },
    ),
    fuzzRuns(40),
  );
}, 3_600_000);

test('a mutated stream ends whole, or as a clear failure that can be resumed', async () => {
  const mutation = fc.record({
    at: fc.nat(),
    drop: fc.nat(600),
    insert: fc.uint8Array({ maxLength: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(mutation, { minLength: 1, maxLength: 3 }),
      async mutations => {
        const { app, events, plan, resumeWith } = await emptyJourney();
        const bytes = mutations.reduce(
          (stream, { at, drop, insert }) => {
            const offset = at % stream.length;
            return Buffer.concat([
              stream.subarray(0, offset),
              insert,
              stream.subarray(offset + drop),
            ]);
          },
          toBytes([...events, DONE]),
        );

        const outcome = await resumeWith(() => ({
          chunks: inChunks(bytes, 200),
          end: 'load',
        }));

        const { journey, stops } = await plan();
        if (outcome.ok) expect(stops).toHaveLength(6);
        else expect(['offline', 'unavailable']).toContain(outcome.failure);
        expect(journey.status).toBe(outcome.ok ? 'active' : 'partial');
        await app.services.sql.destroy();
      },
    ),
    fuzzRuns(60),
  );
}, 3_600_000);

test('characters that arrive a byte at a time are stored exactly', async () => {
  const { events, plan, resumeWith } = await emptyJourney();
  const stop = { ...events[1], placeName: '𠮷田 수로 é' };
  await resumeWith(() => ({
    chunks: inChunks(toBytes([events[0], stop]), 1),
    end: 'error',
  }));
  expect((await plan()).stops.map(({ placeName }) => placeName)).toEqual([
    '𠮷田 수로 é',
  ]);
});

test('a Resume that replays stop 4 of 6 gives six stops and keeps its tick', async () => {
  const { app, events, plan, resumeWith } = await emptyJourney();
  await resumeWith(() => ({
    chunks: [toBytes(events.slice(0, 6))],
    end: 'error',
  }));
  const fourth = (await plan()).stops[3];
  await app.db.write([stopTable.update(fourth.id, { visited: true })]);

  await resumeWith(() => ({
    chunks: [toBytes([...events.slice(5), DONE])],
    end: 'load',
  }));

  const { stops } = await plan();
  expect(stops).toHaveLength(6);
  expect(stops[3]).toEqual({ ...fourth, visited: true });
});

test.each([
  [
    'a Wi-Fi login page',
    200,
    'text/html',
    '<html>\nSign in\n</html>',
    'offline',
  ],
  ['a refusal', 422, 'application/json', '{"refused":true}', 'refused'],
  [
    'a rate limit',
    429,
    'application/json',
    '{"code":"rate_limited","message":""}',
    'rateLimited',
  ],
  ["a proxy's error page", 502, 'text/html', 'Bad gateway', 'unavailable'],
  [
    'an error event',
    200,
    undefined,
    '{"type":"error","code":"busy"}\n',
    'busy',
  ],
  [
    'done with nothing before it',
    200,
    undefined,
    '{"type":"done"}\n',
    'unavailable',
  ],
])(
  '%s is a failure with its own reason',
  async (_, status, type, body, failure) => {
    const { resumeWith } = await emptyJourney();
    const outcome = await resumeWith(() => ({
      status,
      type,
      chunks: [Buffer.from(body)],
      end: 'load',
    }));
    expect(outcome).toEqual({ ok: false, failure });
  },
);

test('the stream times out after 60 s of silence, however long it has run', async () => {
  const { resumeWith } = await emptyJourney();
  jest.useFakeTimers();
  const settled = jest.fn();
  const heartbeats = Array(3).fill(Buffer.from('\n'));
  resumeWith(() => ({ chunks: heartbeats, gapMs: 50_000, end: 'hang' })).then(
    settled,
  );

  await jest.advanceTimersByTimeAsync(209_000);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(settled).toHaveBeenCalledWith({ ok: false, failure: 'timeout' });
});
