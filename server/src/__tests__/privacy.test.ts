import { expect, it, vi } from 'vitest';
import { formWith } from '../../../dev/samples/uploads';
import { makeWav } from '../../../dev/samples/wav';
import { readSignPhoto } from '../assets';
import { GREETING, liveServers, PATIENTLY, postJson } from './liveServer';
import { dayOf, goodReply, KYOTO, scriptedModel } from './scriptedModel';

const { start, query } = liveServers();

const MARK = 'zqxmark';
const ADDRESS = '203.0.113.77';
const headers = { 'X-Forwarded-For': ADDRESS, 'User-Agent': MARK };

const MARKED_REPLIES = {
  syllabus: { day1: dayOf(1, [`${MARK} A`, `${MARK} B`, `${MARK} C`]) },
  translation: { translation: MARK, reading: '' },
  photo: { answer: MARK, period: MARK, significance: MARK },
  report: {
    discoveries: [{ evidence: [], text: MARK }],
    highlights: { day1: MARK },
    connections: [MARK],
    openQuestions: [MARK],
    summary: MARK,
  },
};

async function callEveryEndpoint(url: string) {
  const json = (path, body) => postJson(url + path, body, { headers });
  const form = (path, fields) =>
    fetch(url + path, { method: 'POST', headers, body: formWith(fields) });
  const trip = { city: MARK, topic: MARK, nativeLang: 'en' };

  const responses = await Promise.all([
    json('/route', { ...KYOTO, ...trip, days: 1 }),
    json('/translate', { ...GREETING, text: MARK }),
    form('/translate', { source: 'en', target: 'de', audio: makeWav() }),
    form('/photo', {
      ...trip,
      question: MARK,
      ocrText: MARK,
      image: await readSignPhoto(),
    }),
    json('/report', {
      ...trip,
      days: [{ index: 0, objectives: [MARK], visited: [MARK] }],
      items: [{ id: MARK, kind: 'reflection', dayIndex: 0, text: MARK }],
    }),
    json('/route', `{"topic": ${MARK}`),
    json('/route', { ...KYOTO, profile: MARK }),
    ...[
      `/geocode?q=${MARK}&lang=en`,
      `/geocode?q=${MARK}&bbox=${KYOTO.bbox}`,
      `/health?${MARK}`,
      `/${MARK}`,
    ].map(path => fetch(url + path, { headers })),
  ]);
  await Promise.all(responses.map(response => response.text()));
  return responses.map(response => response.status);
}

it.each([
  ['answers', 200, call => MARKED_REPLIES[call.task] ?? goodReply(call)],
  ['refuses', 422, () => `I will not discuss ${MARK}.`],
  ['crashes', 500, () => Promise.reject(new Error(MARK))],
])('keeps nothing of a caller when the model %s', async (_, status, script) => {
  const printed = ['log', 'info', 'warn', 'error'].map(level =>
    vi.spyOn(console, level as 'log'),
  );
  const model = { ...scriptedModel(script), transcribe: async () => MARK };
  const { url, log } = await start(model, { TRUSTED_PROXY_HOPS: '1' });
  log.length = 0;

  const statuses = await callEveryEndpoint(url);
  expect(statuses).toEqual([
    ...Array(5).fill(status),
    400,
    400,
    503,
    200,
    200,
    404,
  ]);
  await expect.poll(() => log.length, PATIENTLY).toBe(statuses.length);

  const [{ tables }] = await query(
    `SELECT schema_to_xml('public', true, false, '') AS tables`,
  );
  expect(tables).toContain('<key>ai:');
  for (const secret of [MARK, ADDRESS, '127.0.0.1']) {
    expect(tables + JSON.stringify(log)).not.toContain(secret);
  }
  expect(new Set(log.flatMap(Object.keys))).toEqual(
    new Set(['level', 'time', 'route', 'status', 'ms', 'code']),
  );
  for (const spy of printed) expect(spy).not.toHaveBeenCalled();
});
