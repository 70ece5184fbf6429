import { ROW_SCHEMAS, type LibraryRows } from '../domain/libraryRows';
import type { Database } from './database';
import { TABLE_NAMES, TABLES } from './tables';

export async function readLibraryRows(db: Database): Promise<LibraryRows> {
  // Asked together, so that no commit falls between them.
  const tables = await Promise.all(
    TABLE_NAMES.map(async name => [
      name,
      await TABLES[name].select(db, 'ORDER BY rowid'),
    ]),
  );
  return Object.fromEntries(tables);
}

/** What the rows hold, without the database's own overhead, so an empty library is 0. */
export async function readContentBytes(db: Database): Promise<number> {
  const tableSums = TABLE_NAMES.map(name => {
    const columnSums = Object.keys(ROW_SCHEMAS[name].shape).map(
      column => `total(length(CAST("${column}" AS BLOB)))`,
    );
    return `(SELECT ${columnSums.join(' + ')} FROM ${name})`;
  });
  const [sum] = await db.read<{ bytes: number }>(
    `SELECT ${tableSums.join(' + ')} AS bytes`,
  );
  return sum?.bytes ?? 0;
}
