import { foldedWords, umlautSpellings } from '../fold';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

const CITY_SUFFIX =
  /(?<=\S)(特別市|特别市|広域市|广域市|特区|特區|市| ?특별시| ?광역시|(?<=..) ?시|[- ]shi|-si| city)$/iu;

export const withoutCitySuffix = (name: string) =>
  name.replace(CITY_SUFFIX, '');

/** Words run together, so that Xi’an, Xi An and Xian are one key. */
export function cityKey(name: string): string {
  const words = foldedWords(name);
  return words
    .map((word, index) =>
      // A last "St" may yet become Stuttgart.
      index < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word,
    )
    .join('');
}

/** Every key under which a city of this name is found. */
export function cityKeysOf(name: string): string[] {
  const forms = new Set([name, withoutCitySuffix(name)]);
  return [...forms].flatMap(umlautSpellings).map(cityKey);
}

export const initials = (name: string) =>
  foldedWords(name)
    .map(word => word[0])
    .join('');

export const isLatinKey = (key: string) => /^[a-z]/.test(key);
