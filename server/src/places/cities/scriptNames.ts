import type { Language } from '@temavia/contract';
import { fold } from '../fold';
import { withoutCitySuffix } from './cityKeys';

export type NamesByLanguage = Partial<Record<Language, string>>;

const LATIN = /^[\p{sc=Latin}\p{sc=Common}\p{M}]+$/u;
const HAN = /^\p{sc=Han}+$/u;
const KATAKANA = /^[\p{scx=Katakana}＝=]+$/u;

const SCRIPTS: Record<Language, RegExp> = {
  en: LATIN,
  fr: LATIN,
  de: LATIN,
  zh: HAN,
  ja: /^[\p{sc=Han}\p{scx=Katakana}\p{sc=Hiragana}＝=]+$/u,
  ko: /^[\p{sc=Hangul} ]+$/u,
};

/** Japanese writes these countries' cities in kanji, and others in katakana. */
const KANJI_COUNTRIES = new Set(['JP', 'CN', 'TW', 'HK', 'MO']);

export const isInScriptOf = (lang: Language, name: string) =>
  SCRIPTS[lang].test(name);

const isSimplified = (name: string) => fold(name) === name;

/** GeoNames' city files tag no languages, but some scripts show theirs. */
export function scriptNames(
  names: string[],
  countryCode: string,
): NamesByLanguage {
  const eastAsian = names
    .filter(name => !LATIN.test(name))
    // A name that also stands with 市 or 시 is the official one, not a former one.
    .sort(
      (a, b) =>
        Number(withoutCitySuffix(b) !== b) - Number(withoutCitySuffix(a) !== a),
    )
    .map(name =>
      names.includes(withoutCitySuffix(name)) || name.includes(' 시')
        ? withoutCitySuffix(name)
        : name,
    );
  const han = eastAsian.filter(name => HAN.test(name));
  return {
    zh: han.find(isSimplified) ?? han[0],
    ja: KANJI_COUNTRIES.has(countryCode)
      ? (han.find(name => !isSimplified(name) && fold(name) === han[0]) ??
        han[0])
      : eastAsian.find(name => KATAKANA.test(name)),
    ko: eastAsian.find(name => isInScriptOf('ko', name)),
  };
}
