import { LANGUAGES } from '@temavia/contract';
import { createI18n, LOCALES } from '..';

const PLURAL = /_(one|many|other)$/;

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholders = text =>
  [...new Set([...text.matchAll(/{{(\w+)/g)].map(([, name]) => name))].sort();

const english = new Map<string, string>(flatten(LOCALES.en));

describe.each(LANGUAGES)('%s', lang => {
  const strings = new Map<string, string>(flatten(LOCALES[lang]));

  test('has every key, in exactly the plural forms of its grammar', () => {
    const forms = new Intl.PluralRules(lang).resolvedOptions().pluralCategories;
    const expected = [...english.keys()].flatMap(key =>
      PLURAL.test(key)
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : [key],
    );
    expect(new Set(strings.keys())).toEqual(new Set(expected));
  });

  test("has English's placeholders and no empty string", () => {
    for (const [key, text] of strings) {
      const source =
        english.get(key) ?? english.get(key.replace(PLURAL, '_other'));
      expect([key, text.trim() !== '', placeholders(text)]).toEqual([
        key,
        true,
        placeholders(source),
      ]);
    }
  });
});

test("a learner's text stays text inside a string", () => {
  const name = '<b>{{name}} $t(common.back) $&';
  expect(createI18n('en').t('common.savingTo', { name })).toBe(
    `Saving to ${name}`,
  );
});
