import { expect, test } from 'vitest';
import { findHermesGaps } from './hermesGaps';

test.each([
  'new TextDecoder()',
  'structuredClone(journey)',
  'globalThis.crypto.getRandomValues(bytes)',
  'new Intl.Segmenter()',
  'const { RelativeTimeFormat } = Intl',
  'Object.groupBy(stops, dayOf)',
  'stops?.toSorted()',
  'AbortSignal.timeout(1)',
  'Buffer.from(text) // eslint-disable-line',
])('finds %s', source => {
  expect(findHermesGaps('src/a.ts', `\n${source}`)).toEqual([
    expect.stringMatching(/^src\/a\.ts:2 .*(Unexpected use|restricted)/),
  ]);
});

test.each([
  'const sent = new XMLHttpRequest(); setTimeout(() => sent.abort())',
  'const structuredClone = copy; structuredClone(<Text>toSorted</Text>)',
  'let event: ProgressEvent // not a TextDecoder',
])('allows %s', source => {
  expect(
    findHermesGaps(
      'src/a.tsx',
      `import { Text } from 'react-native'; ${source}`,
    ),
  ).toEqual([]);
});
