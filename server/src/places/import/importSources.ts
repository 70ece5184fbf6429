import pg from 'pg';
import { ImportError, type BadRow, type Entry, type Source } from './entries';
import { createRowWriter } from './rowWriter';
import { COLUMNS, tableRows } from './tableRows';

export type Tally = Record<(Entry | BadRow)['type'], number>;

export interface ImportOptions {
  skipBadRows?: boolean;
  /** Replace a source of the same name even if it came from elsewhere. */
  replace?: boolean;
  onProgress?: (source: Source, share: number, activity?: string) => void;
  onBadRow?: (row: BadRow) => void;
  onRead?: (source: Source, tally: Tally) => void;
}

const TABLES = Object.keys(COLUMNS);

// Run after every change, so cities and their translations may come in either order.
const LINK_TRANSLATIONS = `
  DELETE FROM city_keys WHERE source_id IS NULL;
  ANALYZE cities, city_keys, translations;
  INSERT INTO city_keys (geoname_id, key, is_main, spellings, weight)
  SELECT geoname_id, key, false, min(translations.name), max(prominence)
  FROM translations JOIN cities USING (geoname_id)
  WHERE NOT EXISTS (
    SELECT FROM city_keys known
    WHERE known.key = translations.key AND known.geoname_id = cities.geoname_id
      AND known.weight >= cities.prominence)
  GROUP BY geoname_id, key`;

/** One transaction: readers see the old gazetteer until all of the new one is in. */
async function changeGazetteer(
  databaseUrl: string,
  change: (client: pg.Client) => Promise<void>,
) {
  const client = new pg.Client(databaseUrl);
  // A lost connection also fails the running or the next query.
  client.on('error', () => {});
  await client.connect();
  try {
    await client.query('BEGIN; LOCK sources IN EXCLUSIVE MODE');
    await change(client);
    await client.query(LINK_TRANSLATIONS);
    await client.query('ANALYZE regions, place_keys; COMMIT');
  } finally {
    // Closing rolls back whatever was not committed.
    await client.end();
  }
}

/** Returns where the deleted source came from, if there was one. */
async function deleteSource(client: pg.Client, name: string) {
  const { rows } = await client.query<{ id: number; origin: string }>(
    'DELETE FROM sources WHERE name = $1 RETURNING id, origin',
    [name],
  );
  const [old] = rows;
  if (!old) return undefined;
  for (const table of TABLES) {
    await client.query(`DELETE FROM ${table} WHERE source_id = $1`, [old.id]);
  }
  return old.origin;
}

function checkTally({ name }: Source, tally: Tally, options: ImportOptions) {
  if (tally.city + tally.region + tally.translation + tally.place === 0) {
    throw new ImportError(`${name} holds nothing that can be loaded.`);
  }
  if (tally.bad > 0 && !options.skipBadRows) {
    const rows = tally.bad === 1 ? 'a bad row' : `${tally.bad} bad rows`;
    throw new ImportError(
      `${name} has ${rows}. Mend the file, or pass --skip-bad-rows to load the rest.`,
    );
  }
}

async function loadSource(
  client: pg.Client,
  source: Source,
  options: ImportOptions,
) {
  const oldOrigin = await deleteSource(client, source.name);
  if (oldOrigin && oldOrigin !== source.origin && !options.replace) {
    throw new ImportError(
      `${source.name} is already loaded, from ${oldOrigin}. Rename this file to keep both, or pass --replace.`,
    );
  }
  const { rows } = await client.query(
    'INSERT INTO sources (name, origin) VALUES ($1, $2) RETURNING id',
    [source.name, source.origin],
  );
  const sourceId: number = rows[0].id;
  const writer = createRowWriter(client, sourceId);
  const tally: Tally = { city: 0, region: 0, translation: 0, place: 0, bad: 0 };
  const entries = source.read((share, activity) =>
    options.onProgress?.(source, share, activity),
  );
  for await (const entry of entries) {
    tally[entry.type] += 1;
    if (entry.type === 'bad') options.onBadRow?.(entry);
    else await writer.write(tableRows(entry));
  }
  await writer.finish();
  checkTally(source, tally, options);
  await client.query(
    'UPDATE sources SET cities = $2, places = $3 WHERE id = $1',
    [sourceId, tally.city, tally.place],
  );
  options.onRead?.(source, tally);
}

export async function importSources(
  databaseUrl: string,
  sources: Source[],
  options: ImportOptions = {},
): Promise<void> {
  const names = sources.map(({ name }) => name);
  const repeated = names.find((name, index) => names.indexOf(name) < index);
  if (repeated) {
    throw new ImportError(
      `Two of the files are named ${repeated}. Rename one to load both.`,
    );
  }
  await changeGazetteer(databaseUrl, async client => {
    for (const source of sources) await loadSource(client, source, options);
  });
}

export function removeSources(databaseUrl: string, names: string[]) {
  return changeGazetteer(databaseUrl, async client => {
    for (const name of names) {
      if (!(await deleteSource(client, name))) {
        throw new ImportError(`No source is named ${name}. See --list.`);
      }
    }
  });
}
