import { localLanguage, preferredLanguage } from '../languages';

test.each([
  [['zh-Hant-TW'], 'zh'],
  [['fr-CA'], 'fr'],
  [['pt-BR'], 'en'],
  [['pt-BR', 'de_DE'], 'de'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('a device set to %j starts in %s', (tags, expected) => {
  expect(preferredLanguage(tags)).toBe(expected);
});

test('a country has a local language only among the six', () => {
  expect(['JP', 'AT', 'NL', ''].map(localLanguage)).toEqual([
    'ja',
    'de',
    null,
    null,
  ]);
});
