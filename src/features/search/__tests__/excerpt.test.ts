import {
  sampleJourney,
  samplePhotoQuestion,
  sampleReflection,
} from '../../../../dev/samples';
import { searchWords } from '../../../domain/searchText';
import { excerpt } from '../excerpt';
import { tellingPassages } from '../passages';

const marked = (text: string, words: string[]) =>
  excerpt(text, words)
    .map(piece => (piece.marked ? `[${piece.text}]` : piece.text))
    .join('');

test.each([
  ['The Sluice\n\ngate', 'gate sluice', 'The [Sluice] [gate]'],
  ['Große Straße hier', 'strasse', 'Große [Straße] hier'],
  ['Un cafe\u0301 noir', 'cafe', 'Un [cafe\u0301] noir'],
  ['At Nanzen-ji today', 'nanzenji', 'At [Nanzen-ji] today'],
  ['ｶﾞｲﾄﾞさん', 'ガイド', '[ｶﾞｲﾄﾞ]さん'],
  ['𠮷田の水路', '水路', '𠮷田の[水路]'],
  ['옛 수로는', '수로', '옛 [수로]는'],
  ['waterway', 'water terway', '[waterway]'],
  ['a (b) 50% $1', '50% $1', 'a (b) [50%] [$1]'],
  ['Nothing here', 'sluice', 'Nothing here'],
])('%j with %j', (text, query, expected) => {
  expect(marked(text, searchWords(query))).toBe(expected);
});

test('a match deep in a long text is shown from a word shortly before it', () => {
  const filler = 'brick walls again '.repeat(100);
  expect(marked(`${filler}sluice ${filler}`, ['sluice'])).toMatch(
    /^…brick walls again \[sluice\] brick.{100,200}…$/,
  );
});

test('wide characters get a shorter lead, and none is cut in half', () => {
  expect(marked(`${'𠮷'.repeat(60)}水路`, ['水路'])).toBe(
    `…${'𠮷'.repeat(10)}[水路]`,
  );
});

test('the detail is the passage that holds the word, in its own language', () => {
  const photo = { kind: 'photo' as const, ...samplePhotoQuestion() };
  const detail = (...words: string[]) =>
    tellingPassages(photo, sampleJourney(), words).detail;
  expect(detail('疏水')).toEqual({ text: photo.ocrText, lang: 'ja' });
  expect(detail('kyoto', 'meiji')?.text).toBe(photo.period);
  expect(detail('looking')?.text).toBe(photo.answer);
});

test("the excerpt goes to the word that the journey's city does not explain", () => {
  const body = `Kyoto ${'and so on '.repeat(50)}a sluice`;
  const { title, detailWords } = tellingPassages(
    { kind: 'reflection', ...sampleReflection({ body }) },
    sampleJourney(),
    ['kyoto', 'sluice'],
  );
  expect(title).toBeUndefined();
  expect(marked(body, detailWords)).toMatch(/^….*\[sluice\]$/);
});
