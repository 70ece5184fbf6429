import { ROUTE_STREAM_TYPE, TIMEOUTS_MS } from '@temavia/contract';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { sampleRouteEvents } from '../../../dev/content/sampleRouteEvents';
import { sampleJourney } from '../../../dev/samples';

// React Native's own XMLHttpRequest and FormData run here. axios looks for them as it loads.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
globalThis.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
const api = jest
  .requireActual('../httpModelApi')
  .createHttpModelApi('https://temavia.test/v1');

const { Networking } = NativeModules;
const ID = 7;
const emit = (event, ...args) => DeviceEventEmitter.emit(event, [ID, ...args]);
let controller;

/** Starts a call, and resolves once its request has reached the native module. */
async function begin(call) {
  const sent = new Promise<any>(resolve =>
    Networking.sendRequest.mockImplementation((request, giveId) => {
      giveId(ID);
      resolve(request);
    }),
  );
  const outcome = call(controller.signal).catch(({ reason }) => reason);
  return { request: await sent, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  Networking.abortRequest.mockClear();
  controller = new AbortController();
});

afterEach(() => jest.useRealTimers());

test('a photo goes as form parts that name its file, with no cookies', async () => {
  const image = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' };
  const { request, outcome } = await begin(signal =>
    api.askPhoto(
      { question: 'これは何？', city: undefined, earlierTurns: [] },
      image,
      signal,
    ),
  );

  expect(request.withCredentials).toBe(false);
  // Android refuses form parts under any type but a multipart one.
  expect(request.headers['content-type']).toBeUndefined();
  expect(request.data.formData).toMatchObject([
    { fieldName: 'question', string: 'これは何？' },
    { fieldName: 'earlierTurns', string: '[]' },
    {
      fieldName: 'image',
      uri: image.uri,
      headers: { 'content-type': image.type },
    },
  ]);

  emit('didReceiveNetworkResponse', 200, {});
  emit('didReceiveNetworkData', '{"answer":"水路です。"}');
  emit('didCompleteNetworkResponse', null);
  expect(await outcome).toMatchObject({ answer: '水路です。' });
});

test.each([
  [
    'timeout',
    'the time is up',
    1,
    () => jest.advanceTimersByTime(TIMEOUTS_MS.request),
  ],
  ['offline', 'it is cancelled', 1, () => controller.abort()],
  [
    'offline',
    'the network fails',
    0,
    () => emit('didCompleteNetworkResponse', 'Unable to resolve host'),
  ],
])('a lookup ends as %s when %s', async (reason, _, aborts, happen) => {
  const { request, outcome } = await begin(signal =>
    api.findCity('京都 & Uji', 'ja', signal),
  );
  expect(request.url).toBe(
    'https://temavia.test/v1/geocode?q=%E4%BA%AC%E9%83%BD+%26+Uji&lang=ja',
  );

  happen();

  expect(await outcome).toBe(reason);
  expect(Networking.abortRequest).toHaveBeenCalledTimes(aborts);
});

test('a route arrives line by line, and keeps its lines when the connection breaks', async () => {
  const [day, next] = sampleRouteEvents(sampleJourney());
  const parts = [];
  const { request, outcome } = await begin(signal =>
    api.streamRoute({}, part => parts.push(part), signal),
  );
  expect(request).toMatchObject({
    incrementalUpdates: true,
    timeout: 0,
    withCredentials: false,
  });

  emit('didReceiveNetworkResponse', 200, { 'content-type': ROUTE_STREAM_TYPE });
  emit(
    'didReceiveNetworkIncrementalData',
    `${JSON.stringify(day)}\n${JSON.stringify(next)}`,
    0,
    -1,
  );
  expect(parts).toEqual([day]);

  emit('didCompleteNetworkResponse', 'unexpected end of stream');
  expect(await outcome).toBe('offline');
  expect(parts).toEqual([day]);
});
