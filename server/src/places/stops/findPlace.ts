import type { Bbox, PlaceMatch } from '@temavia/contract';
import type pg from 'pg';
import { boxAround } from '../boxes';
import { placeKeysOf } from './placeKeys';

export async function findPlace(
  pool: pg.Pool,
  names: string[],
  bbox: Bbox,
): Promise<PlaceMatch | null> {
  const { rows } = await pool.query<Omit<PlaceMatch, 'bbox'>>(
    `SELECT name, lat, lon FROM place_keys
     WHERE key = ANY($1) AND lat BETWEEN $3 AND $5
       AND CASE WHEN $2::float8 <= $4::float8 THEN lon BETWEEN $2 AND $4 ELSE lon >= $2 OR lon <= $4 END
     ORDER BY rank DESC LIMIT 1`,
    [names.flatMap(placeKeysOf), ...bbox],
  );
  const [place] = rows;
  return place ? { ...place, bbox: boxAround(place, 0.25) } : null;
}
