import type pg from 'pg';
import { findCity } from './cities/findCity';
import type { Gazetteer } from './gazetteer';
import { findPlace } from './stops/findPlace';

export function createPostgresGazetteer(pool: pg.Pool): Gazetteer {
  return {
    findCity: (query, lang) => findCity(pool, query, lang),
    findPlace: (names, bbox) => findPlace(pool, names, bbox),
    async counts() {
      const { rows } = await pool.query(
        `SELECT coalesce(sum(cities), 0)::integer AS cities,
                coalesce(sum(places), 0)::integer AS places
         FROM sources`,
      );
      return rows[0];
    },
  };
}
