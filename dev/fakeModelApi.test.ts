import { cityMatchSchema, reportReplySchema } from '@temavia/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeModelApi } from './fakeModelApi';
import { SLOW_REPLY_MS } from './faults';
import { findSampleCity } from './sampleGazetteer';

const { bbox } = findSampleCity('Kyoto', 'en');
const ROUTE = {
  bbox,
  city: 'Kyoto',
  days: 2,
  nativeLang: 'en',
  profile: 'creator',
  topic: 'gardens',
};
const THANKS = { text: 'Thank you', source: 'en', target: 'ko' };
const UPLOAD = { uri: 'file:///a', name: 'a', type: 'image/jpeg' };

let api;
let leave;
let signal;
let parts;

beforeEach(() => {
  vi.useFakeTimers();
  api = createFakeModelApi();
  leave = new AbortController();
  signal = leave.signal;
  parts = [];
});
afterEach(() => vi.useRealTimers());

const outcomeOf = call =>
  call.then(
    () => 'done',
    failure => failure.reason,
  );
const stream = (request = ROUTE) =>
  outcomeOf(api.streamRoute(request, part => parts.push(part), signal));
const ofType = type => parts.filter(part => part.type === type);

test('a cut route resumes with only what is missing', async () => {
  await stream();
  const whole = parts.splice(0);

  api.setFaults({ cutAfterStops: 4 });
  expect(await stream()).toBe('offline');
  expect(ofType('stop')).toHaveLength(4);

  api.setFaults({ cutAfterStops: null });
  const [first, second] = ofType('day');
  const held = [
    { ...first, stopOrders: [0, 1, 2] },
    { ...second, stopOrders: [0] },
  ];
  expect(await stream({ ...ROUTE, held })).toBe('done');
  expect(parts).toEqual(whole);
});

test.each([
  [
    'is released',
    () => api.setFaults({ holdAfterStops: null }),
    'done',
    6,
    false,
  ],
  ['is cut', () => api.setFaults({ cutAfterStops: 2 }), 'offline', 2, false],
  ['goes offline', () => api.setFaults({ offline: true }), 'offline', 2, false],
  ['is aborted', () => leave.abort(), 'offline', 2, true],
])('a held route that %s', async (_, act, outcome, stops, aborted) => {
  api.setFaults({ holdAfterStops: 2 });
  const ending = stream();
  await vi.runAllTimersAsync();
  expect(ofType('stop')).toHaveLength(2);

  act();
  expect(await ending).toBe(outcome);
  expect(ofType('stop')).toHaveLength(stops);
  expect(api.calls).toEqual([
    { method: 'streamRoute', request: ROUTE, aborted },
  ]);
});

test.each([
  [{ refuse: true }, 'refused', 'done'],
  [{ malformed: true }, 'unavailable', 'done'],
  [{ offline: true }, 'offline', 'offline'],
])(
  '%o ends AI calls as %s and geocoding as %s',
  async (faults, ai, geocoding) => {
    api.setFaults(faults);
    expect(await stream()).toBe(ai);
    expect(parts).toEqual([]);
    expect(await outcomeOf(api.translateText(THANKS, signal))).toBe(ai);
    expect(await outcomeOf(api.findCity('Paris', 'en', signal))).toBe(
      geocoding,
    );
  },
);

test('a slow route starts late, and a natural one comes part by part', async () => {
  api.setFaults({ slow: true, pace: 'natural' });
  const ending = stream();
  await vi.advanceTimersByTimeAsync(SLOW_REPLY_MS);
  expect(parts).toHaveLength(0);
  await vi.advanceTimersToNextTimerAsync();
  expect(parts).toHaveLength(1);
  await vi.runAllTimersAsync();
  expect(await ending).toBe('done');
});

test('a request that the server would reject is rejected', async () => {
  expect(await stream({ ...ROUTE, days: 8 })).toBe('invalid');
});

test('translates text and speech, with a reading only where one helps', async () => {
  expect(await api.translateText(THANKS, signal)).toEqual({
    sourceText: 'Thank you',
    targetText: '감사합니다.',
    reading: 'Gamsahamnida.',
  });
  expect(
    await api.translateAudio({ source: 'de', target: 'en' }, UPLOAD, signal),
  ).toStrictEqual({
    sourceText: 'Wer hat diese Brücke gebaut?',
    targetText: 'Who built this bridge?',
  });
});

test('answers about a photo, and lists the upload', async () => {
  const request = {
    ocrText: 'Built 1890',
    question: 'How old?',
    nativeLang: 'en',
  };
  expect((await api.askPhoto(request, UPLOAD, signal)).period).toContain(
    '1890',
  );
  expect(api.calls[0].upload).toBe(UPLOAD);
});

test('the report cites the app’s own ids', async () => {
  const items = [{ id: 'abc', kind: 'photo', dayIndex: null, text: 'A weir' }];
  const report = await api.writeReport({ ...ROUTE, days: [], items }, signal);
  expect(reportReplySchema.parse(report).evidence).toEqual([['abc']]);
});

test.each([
  ['京都', 'de', { name: 'Kyoto', country: 'Japan', exact: true }],
  [' SÉOUL ', 'ko', { name: '서울', countryCode: 'KR', exact: true }],
  ['amst', 'fr', { name: 'Amsterdam', country: 'Pays-Bas', exact: false }],
  ['s', 'en', { name: 'Seoul', alternatives: [{ name: 'Shanghai' }] }],
])('finds the city %s', async (query, lang, city) => {
  expect(
    cityMatchSchema.parse(await api.findCity(query, lang, signal)),
  ).toMatchObject(city);
});

test.each(['Atlantis', ' ?'])('finds no city for "%s"', async query => {
  expect(await api.findCity(query, 'en', signal)).toBeNull();
});

test('finds a place only inside the box', async () => {
  expect(await api.findPlace('nijo castle', bbox, signal)).toMatchObject({
    name: 'Nijō Castle',
    lat: 35.0142,
  });
  expect(await api.findPlace('Louvre', bbox, signal)).toBeNull();
});
