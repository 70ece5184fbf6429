import type { Language } from '@temavia/contract';
import { distance } from 'fastest-levenshtein';
import { fold } from '../fold';
import { romanize } from '../romanize';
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

/** Of 비잔티움 and 이스탄불, the one that sounds like Istanbul. */
function closestInSound(names: string[], mainName: string) {
  const gap = (name: string) => distance(romanize(name), fold(mainName));
  return names.toSorted((a, b) => gap(a) - gap(b))[0];
}

/** The spellings of the name that is listed most often. A former name is listed once. */
function mostListed(names: string[]): string[] {
  const [most = [], ...others] = names
    .map(name => names.filter(other => fold(other) === fold(name)))
    .sort((a, b) => b.length - a.length);
  const isTied = others.some(
    other => other[0] !== most[0] && other.length === most.length,
  );
  return isTied ? [] : most;
}

/** GeoNames' city files tag no languages, but some scripts show theirs. */
export function scriptNames(
  mainName: string,
  otherNames: string[],
  countryCode: string,
): NamesByLanguage {
  const names = otherNames
    .filter(name => !LATIN.test(name))
    .map(withoutCitySuffix);
  const writtenIn = (script: RegExp) => names.filter(name => script.test(name));
  const han = mostListed(writtenIn(HAN));
  const simplified = han.find(name => fold(name) === name);
  return {
    zh: simplified ?? (countryCode === 'CN' ? han : han.map(fold))[0],
    ja: KANJI_COUNTRIES.has(countryCode)
      ? (han.find(name => name !== simplified) ?? simplified)
      : closestInSound(writtenIn(KATAKANA), mainName),
    ko: closestInSound(writtenIn(SCRIPTS.ko), mainName),
  };
}
