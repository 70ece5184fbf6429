import { LANGUAGES } from '@temavia/contract';
import { startingPair, withLanguage } from '../languagePair';

it('starts from the native language, towards the local one or else another', () => {
  expect(startingPair('fr', 'ko')).toEqual({ source: 'fr', target: 'ko' });
  for (const native of LANGUAGES) {
    expect(startingPair(native, native).target).not.toBe(native);
    expect(startingPair(native, null).target).not.toBe(native);
  }
});

it('swaps when both sides would be the same, and reaches all 30 pairs', () => {
  const start = startingPair('en', 'ja');
  expect(withLanguage(start, 'target', 'en')).toEqual({
    source: 'ja',
    target: 'en',
  });

  const reached = LANGUAGES.flatMap(source =>
    LANGUAGES.map(target =>
      withLanguage(withLanguage(start, 'source', source), 'target', target),
    ),
  );
  expect(reached.filter(pair => pair.source === pair.target)).toEqual([]);
  expect(new Set(reached.map(pair => pair.source + pair.target)).size).toBe(30);
});
