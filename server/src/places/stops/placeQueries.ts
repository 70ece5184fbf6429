import type { Bbox, Point } from '@temavia/contract';
import type pg from 'pg';
import type { NamesByLanguage } from '../cities/scriptNames';
import { keyIsIn, opaque, preparedQuery } from '../preparedQuery';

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

export interface Nearby {
  places: PlaceHit[];
  towns: TownHit[];
}

const [WEST, SOUTH, EAST, NORTH] = [2, 3, 4, 5].map(n =>
  opaque(`$${n}::float8`),
);
const OFF_CENTRE = `abs(2 * lat - ${SOUTH} - ${NORTH}) + abs(2 * lon - ${WEST} - ${EAST}) > 0.002`;

const inBox = (marginDegrees: number) => `
  lat BETWEEN ${SOUTH} - ${marginDegrees} AND ${NORTH} + ${marginDegrees} AND
  lon BETWEEN ${WEST} - ${marginDegrees} AND ${EAST} + ${marginDegrees}`;

/** A town whose centre lies just outside the box still reaches into it. */
const IN_OUTSKIRTS = inBox(0.1);

const PLACES = `
  SELECT key, name, coalesce(alias, name) AS spelling, lat, lon, rank,
    source_id AS "sourceId"
  FROM place_keys WHERE ${keyIsIn('$1')} AND ${inBox(0)}
  ORDER BY rank DESC, lat, lon LIMIT 500`;

const TOWNS = `
  SELECT key, geoname_id AS id, name, script_names AS "scriptNames", lat, lon,
    population, country_code AS "countryCode",
    ARRAY(SELECT name FROM translations WHERE geoname_id = town.geoname_id
      ORDER BY preference DESC LIMIT 12) AS translations
  FROM (
    (SELECT NULL AS key, * FROM cities WHERE ${IN_OUTSKIRTS}
      ORDER BY ${OFF_CENTRE}, prominence DESC LIMIT 1)
    UNION ALL
    SELECT key, city.* FROM city_keys CROSS JOIN LATERAL (
      SELECT * FROM cities WHERE geoname_id = city_keys.geoname_id LIMIT 1) city
    WHERE ${keyIsIn('$6')} AND ${IN_OUTSKIRTS}
  ) town`;

const asJson = (rows: string) =>
  `(SELECT coalesce(json_agg(hit), '[]') FROM (${rows}) hit)`;

const queryPlaces = preparedQuery<PlaceHit, [string[], ...Bbox]>(
  'places',
  PLACES,
);

const queryPlacesAndTowns = preparedQuery<
  Nearby,
  [string[], ...Bbox, string[]]
>(
  'places-and-towns',
  `SELECT ${asJson(PLACES)} AS places, ${asJson(TOWNS)} AS towns`,
);

/** A box across the antimeridian is searched as its two halves. */
function halves([west, south, east, north]: Bbox): Bbox[] {
  return west <= east
    ? [[west, south, east, north]]
    : [
        [west, south, 180, north],
        [-180, south, east, north],
      ];
}

const distinct = (keys: string[]) => [...new Set(keys)];

export async function placesNamed(pool: pg.Pool, bbox: Bbox, keys: string[]) {
  const hits = await Promise.all(
    halves(bbox).map(half => queryPlaces(pool, distinct(keys), ...half)),
  );
  return hits.flat();
}

/** The towns include the box's own city: the one at its centre, or else its largest. */
export async function placesAndTownsNamed(
  pool: pg.Pool,
  bbox: Bbox,
  keys: Record<keyof Nearby, string[]>,
): Promise<Nearby> {
  const parts = await Promise.all(
    halves(bbox).map(half =>
      queryPlacesAndTowns(
        pool,
        distinct(keys.places),
        ...half,
        distinct(keys.towns),
      ),
    ),
  );
  return {
    places: parts.flat().flatMap(({ places }) => places),
    towns: parts.flat().flatMap(({ towns }) => towns),
  };
}
