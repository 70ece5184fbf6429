import { createPool } from '../../database';

interface LoadedSource {
  name: string;
  origin: string;
  cities: number;
  places: number;
}

export async function loadedSources(databaseUrl: string) {
  const pool = createPool(databaseUrl);
  const { rows } = await pool
    .query<LoadedSource>(
      'SELECT name, origin, cities, places FROM sources ORDER BY name',
    )
    .finally(() => pool.end());
  return rows;
}
