import { LANGUAGES } from '@temavia/contract';
import { createI18n, LOCALES } from '..';

const textsOf = strings =>
  typeof strings === 'string'
    ? [strings]
    : Object.values(strings).flatMap(textsOf);

test.each([
  ['de', 'says du', /[a-zäöüß,] (Sie|Ihnen|Ihr\w*)\b/],
  ['zh', 'says 你', /您/],
  ['fr', 'has a no-break space by its marks', /[^\u00a0][?!:;»]|«[^\u00a0]/],
  ['fr', 'has curly apostrophes', /'/],
  [
    'fr',
    'needs no elision before a name',
    /(^| )(de|à|que|le|la) {{(city|name|place)}}/,
  ],
  [
    'ko',
    'has no changing particle after a value',
    /}}’?([은는이가을를과와로]|으로) /,
  ],
  ['zh', 'has full-width marks', /\p{Script=Han}[,.?!:]/u],
  ['ja', 'has full-width marks', /[ぁ-ヶ\p{Script=Han}][,.?!:]/u],
])('%s %s', (lang, _, fault) => {
  expect(textsOf(LOCALES[lang]).filter(text => fault.test(text))).toEqual([]);
});

test.each([
  ['library.remove.moves', 'common.unfiled'],
  ['record.empty.translations.message', 'common.tabs.Translate'],
  ['record.open.Translate', 'common.tabs.Translate'],
  ['camera.obstacle.unavailable.message', 'common.tabs.Translate'],
  ['route.map.noPins.message', 'route.stop.openInMaps'],
  ['route.map.noKey.message', 'route.stop.openInMaps'],
])('%s names %s exactly in every language', (sentence, label) => {
  for (const { t } of LANGUAGES.map(createI18n))
    expect(t(sentence, { count: 2 })).toContain(t(label));
});
