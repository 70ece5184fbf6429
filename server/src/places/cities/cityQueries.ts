import type { Language } from '@temavia/contract';
import { keyIsIn, opaque, preparedQuery } from '../preparedQuery';
import type { NamesByLanguage } from './scriptNames';

/** Names with a language tag, the preferred first. */
export type Translations = [Language, string][] | null;

/** A city, with the one of its keys that a search met. */
export interface CityHit {
  id: number;
  key: string;
  isMain: boolean;
  spellings: string;
  weight: number;
  name: string;
  scriptNames: NamesByLanguage;
  translations: Translations;
  lat: number;
  lon: number;
  population: number;
  countryCode: string;
  regionCode: string;
  region: string | null;
  regionTranslations: Translations;
}

const translationsOf = (owner: string) => `(
  SELECT json_agg(ARRAY[lang, name]
    ORDER BY preference DESC, name <> ${owner}.name, length(name), name)
  FROM translations WHERE geoname_id = ${owner}.geoname_id)`;

// Several sources may hold one city or region; the one loaded last speaks for it.
const describeHits = (hits: string) => `
  SELECT hit.geoname_id AS id, hit.key, hit.is_main AS "isMain", hit.spellings,
    city.name, city.script_names AS "scriptNames", city.lat, city.lon,
    city.population, hit.weight, city.country_code AS "countryCode",
    city.region_code AS "regionCode", region.name AS region,
    ${translationsOf('city')} AS translations,
    ${translationsOf('region')} AS "regionTranslations"
  FROM (${hits}) hit
  CROSS JOIN LATERAL (
    SELECT * FROM cities WHERE geoname_id = hit.geoname_id
    ORDER BY source_id DESC LIMIT 1) city
  LEFT JOIN LATERAL (
    SELECT * FROM regions WHERE code = city.country_code || '.' || city.region_code
    ORDER BY source_id DESC LIMIT 1) region ON true`;

const PREFIX = opaque('$1::text');
const LAST_CHARACTER = 'chr(1114111)';
const LONGER_KEY = `key > ${PREFIX} AND key < ${PREFIX} || ${LAST_CHARACTER}`;

/** Largest first, as the partial indexes have them. Reading stops at the limit. */
const SIZE_BANDS = [
  'weight >= 6.5',
  'weight >= 5.5 AND weight < 6.5',
  'weight >= 4.5 AND weight < 5.5',
  'weight < 4.5',
];

const COMPLETIONS = SIZE_BANDS.map(
  band => `(
    SELECT * FROM city_keys WHERE ${LONGER_KEY} AND ${band}
    ORDER BY weight DESC, length(key) LIMIT 12)`,
).join(' UNION ALL ');

/** The leading cities whose name is either key, or starts with the first. */
export const citiesStartingWith = preparedQuery<
  CityHit,
  [key: string, wholeKey: string]
>(
  'cities-starting-with',
  describeHits(`
    (SELECT * FROM city_keys WHERE key IN (${PREFIX}, ${opaque('$2::text')})
      ORDER BY weight DESC LIMIT 12)
    UNION ALL (${COMPLETIONS} LIMIT 12)`),
);

export const citiesNamed = preparedQuery<CityHit, [keys: string[]]>(
  'cities-named',
  describeHits(`
    SELECT * FROM city_keys WHERE ${keyIsIn('$1')} ORDER BY weight DESC LIMIT 300`),
);

export const largeCityKeys = preparedQuery<{ key: string }, [prefix: string]>(
  'large-city-keys',
  SIZE_BANDS.slice(0, 2)
    .map(band => `SELECT key FROM city_keys WHERE ${LONGER_KEY} AND ${band}`)
    .join(' UNION ALL '),
);
