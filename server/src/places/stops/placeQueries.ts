import type { Bbox, Point } from '@temavia/contract';
import type pg from 'pg';
import type { NamesByLanguage } from '../cities/scriptNames';
import { KEY_IS_LISTED, opaque, preparedQuery } from '../preparedQuery';

export interface PlaceHit extends Point {
  key: string;
  name: string;
  /** The name that gave the key. */
  spelling: string;
  rank: number;
  sourceId: number;
}

export interface TownHit extends Point {
  /** Null for the box's own city, which comes without being named. */
  key: string | null;
  id: number;
  name: string;
  scriptNames: NamesByLanguage;
  translations: string[];
  population: number;
  countryCode: string;
}

const [WEST, SOUTH, EAST, NORTH] = [2, 3, 4, 5].map(n =>
  opaque(`$${n}::float8`),
);
const IN_BOX = `lat BETWEEN ${SOUTH} AND ${NORTH} AND lon BETWEEN ${WEST} AND ${EAST}`;
const OFF_CENTRE = `abs(2 * lat - ${SOUTH} - ${NORTH}) + abs(2 * lon - ${WEST} - ${EAST}) > 0.002`;

const PLACES = `
  SELECT key, name, coalesce(alias, name) AS spelling, lat, lon, rank,
    source_id AS "sourceId"
  FROM place_keys WHERE ${KEY_IS_LISTED} AND ${IN_BOX}
  ORDER BY rank DESC, lat, lon LIMIT 500`;

const TOWNS = `
  SELECT key, geoname_id AS id, name, script_names AS "scriptNames", lat, lon,
    population, country_code AS "countryCode",
    ARRAY(SELECT name FROM translations WHERE geoname_id = town.geoname_id
      ORDER BY preference DESC LIMIT 12) AS translations
  FROM (
    (SELECT NULL AS key, * FROM cities WHERE ${IN_BOX}
      ORDER BY ${OFF_CENTRE}, prominence DESC LIMIT 1)
    UNION ALL
    SELECT key, city.* FROM city_keys CROSS JOIN LATERAL (
      SELECT * FROM cities WHERE geoname_id = city_keys.geoname_id LIMIT 1) city
    WHERE ${KEY_IS_LISTED} AND ${IN_BOX}
  ) town`;

/** A box across the antimeridian is searched as its two halves. */
function halves([west, south, east, north]: Bbox): Bbox[] {
  return west <= east
    ? [[west, south, east, north]]
    : [
        [west, south, 180, north],
        [-180, south, east, north],
      ];
}

function boxQuery<Hit extends Point>(name: string, text: string) {
  const query = preparedQuery<Hit, [string[], ...Bbox]>(name, text);
  return async (pool: pg.Pool, keys: string[], bbox: Bbox): Promise<Hit[]> => {
    const hits = await Promise.all(
      halves(bbox).map(half => query(pool, [...new Set(keys)], ...half)),
    );
    return hits.flat();
  };
}

export const placesNamed = boxQuery<PlaceHit>('places-named', PLACES);

/** The box's own city (the one at its centre, or else its largest), and the towns in it with these keys. */
export const townsNamed = boxQuery<TownHit>('towns-named', TOWNS);
