import { cityKey, initials, withoutCitySuffix } from './cityKeys';
import type { CityHit } from './cityQueries';
import { countryOf } from './countries';

/** A query read as a city and the region or country that it is in. */
interface Split {
  key: string;
  qualifier: string;
  /** A comma or bracket shows that this is how it was meant. */
  isMarked: boolean;
}

/** A word, or one character of a script that needs no spaces between names. */
const UNIT =
  /[\p{sc=Han}\p{scx=Katakana}\p{sc=Hiragana}\p{sc=Hangul}]|[\p{sc=Latin}\p{M}\d'’.]+/gu;
const MAX_UNITS = 20;

const REGION_WORD =
  /^(state|province) of | (prefecture|province|state|region)$|[県府省州]$/i;

/** "Paris Texas", "Cairo, EGY" and 日本京都, each cut at every gap, both ways round. */
export function splitQuery(query: string): Split[] {
  const text = query.normalize('NFKC');
  const cuts = [...text.matchAll(UNIT)].slice(1, MAX_UNITS);
  const split = (city: string, qualifier: string, isMarked: boolean) => ({
    key: cityKey(withoutCitySuffix(city.replace(/[\s,(、]+$/, ''))),
    qualifier: cityKey(qualifier.trim().replace(REGION_WORD, '')),
    isMarked,
  });
  return cuts
    .flatMap(({ index }) => {
      const [before, after] = [text.slice(0, index), text.slice(index)];
      return [
        split(before, after, /^[^,(、]+[,(、]\s*$/.test(before)),
        split(after, before, false),
      ];
    })
    .filter(({ key, qualifier }) => key !== '' && qualifier !== '');
}

function regionKeys({ region, regionCode, regionTranslations }: CityHit) {
  const names = [
    region ?? '',
    ...(regionTranslations ?? []).map(([, name]) => name),
  ].flatMap(name => [name, name.replace(REGION_WORD, '')]);
  return [...names, regionCode, initials(region ?? '')]
    .map(cityKey)
    .filter(key => key.length > 1);
}

/** Whether the qualifier is the city's region, its country or both, or the start of that. */
export function qualifierFit(
  hit: CityHit,
  qualifier: string,
): 'whole' | 'begun' | 'none' {
  const regions = regionKeys(hit);
  const countries = countryOf(hit.countryCode).keys;
  const followed = (firsts: string[], seconds: string[]) =>
    firsts
      .filter(first => qualifier.startsWith(first))
      .flatMap(first => seconds.map(second => first + second));
  const forms = [
    ...regions,
    ...countries,
    ...followed(regions, countries),
    ...followed(countries, regions),
  ];
  if (forms.includes(qualifier)) return 'whole';
  return forms.some(form => form.startsWith(qualifier)) ? 'begun' : 'none';
}
