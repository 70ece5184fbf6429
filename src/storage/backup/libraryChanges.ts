import type { Statement } from '../../device/sql';
import { byId, type LibraryRows } from '../../domain/libraryRows';
import {
  dayTable,
  reportTable,
  stopTable,
  TABLE_NAMES,
  TABLES,
  type TableName,
} from '../tables';

type Row = { id: string } & Record<string, unknown>;

export interface RowChange {
  kind: 'insert' | 'overwrite' | 'remove';
  table: TableName;
  row: Row;
}

const isSame = (a: Row, b: Row) =>
  a === b ||
  Object.keys(a).every(
    field =>
      a[field] === b[field] ||
      JSON.stringify(a[field]) === JSON.stringify(b[field]),
  );

/** Parents come before their children, and removals last, when nothing is left to cascade to. */
export function libraryChanges(
  before: LibraryRows,
  after: LibraryRows,
): RowChange[] {
  const writes: RowChange[] = [];
  const removals: RowChange[] = [];
  for (const table of TABLE_NAMES) {
    const unmatched = byId<Row>(before[table]);
    for (const row of after[table]) {
      const held = unmatched.get(row.id);
      unmatched.delete(row.id);
      if (!held || !isSame(held, row))
        writes.push({ kind: held ? 'overwrite' : 'insert', table, row });
    }
    for (const row of unmatched.values())
      removals.push({ kind: 'remove', table, row });
  }
  return [...writes, ...removals];
}

/** Runs first. Unique keys hold after every statement, so rows that change or go give theirs up. */
export function keyReleases(changes: RowChange[]): Statement[] {
  return changes.flatMap(({ kind, table, row: { id } }, position) => {
    if (kind === 'insert') return [];
    const aside = -1 - position;
    if (table === 'days') return dayTable.update(id, { index: aside });
    if (table === 'stops') return stopTable.update(id, { order: aside });
    if (table === 'reports' && kind === 'remove') return reportTable.remove(id);
    return [];
  });
}

export function changeStatement({ kind, table, row }: RowChange): Statement {
  return kind === 'remove'
    ? TABLES[table].remove(row.id)
    : TABLES[table][kind](row as never);
}
