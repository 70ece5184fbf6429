import type { Language } from '@temavia/contract';
import type pg from 'pg';
import type { NamesByLanguage } from './scriptNames';

/** Names with a language tag, the preferred first. */
export type Translations = [Language, string][] | null;

/** A city, with the one of its keys that a search met. */
export interface CityHit {
  id: number;
  key: string;
  isMain: boolean;
  spellings: string;
  name: string;
  scriptNames: NamesByLanguage;
  translations: Translations;
  lat: number;
  lon: number;
  population: number;
  prominence: number;
  countryCode: string;
  regionCode: string;
  region: string | null;
  regionTranslations: Translations;
}

const translationsOf = (geonameId: string) => `(
  SELECT json_agg(ARRAY[lang, name] ORDER BY preference DESC, length(name), name)
  FROM translations WHERE geoname_id = ${geonameId})`;

// Several sources may hold one city or region; the one loaded last speaks for it.
const describeHits = (hits: string) => `
  SELECT hit.geoname_id AS id, hit.key, hit.is_main AS "isMain", hit.spellings,
    city.name, city.script_names AS "scriptNames", city.lat, city.lon,
    city.population, city.prominence, city.country_code AS "countryCode",
    city.region_code AS "regionCode", region.name AS region,
    ${translationsOf('city.geoname_id')} AS translations,
    ${translationsOf('region.geoname_id')} AS "regionTranslations"
  FROM (${hits}) hit
  CROSS JOIN LATERAL (
    SELECT * FROM cities WHERE geoname_id = hit.geoname_id
    ORDER BY source_id DESC LIMIT 1) city
  LEFT JOIN LATERAL (
    SELECT * FROM regions WHERE code = city.country_code || '.' || city.region_code
    ORDER BY source_id DESC LIMIT 1) region ON true`;

const completions = (size: string) => `(
  SELECT * FROM (
    SELECT DISTINCT ON (prominence, geoname_id) * FROM city_keys
    WHERE key > $1 AND key < $1 || chr(1114111) AND ${size}
    ORDER BY prominence DESC, geoname_id, is_main DESC, length(key)) best
  LIMIT 12)`;

const STARTING_WITH = describeHits(`
  (SELECT * FROM city_keys WHERE key = $1 OR key = $2
    ORDER BY prominence + is_main::integer DESC LIMIT 16)
  UNION ALL
  (${completions('prominence >= 5.5')}
    UNION ALL ${completions('prominence < 5.5')} LIMIT 12)`);

const NAMED = describeHits(`
  SELECT * FROM city_keys WHERE key = ANY($1) ORDER BY prominence DESC LIMIT 500`);

/** The leading cities whose name is `key` or `wholeKey`, or starts with `key`. */
export async function citiesStartingWith(
  pool: pg.Pool,
  key: string,
  wholeKey: string,
): Promise<CityHit[]> {
  const { rows } = await pool.query<CityHit>({
    name: 'cities-starting-with',
    text: STARTING_WITH,
    values: [key, wholeKey],
  });
  return rows;
}

export async function citiesNamed(
  pool: pg.Pool,
  keys: string[],
): Promise<CityHit[]> {
  if (keys.length === 0) return [];
  const { rows } = await pool.query<CityHit>({
    name: 'cities-named',
    text: NAMED,
    values: [keys],
  });
  return rows;
}
