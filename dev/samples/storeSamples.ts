import type { Runtime } from '../../src/actions/runtime';
import type { LibraryRows } from '../../src/domain/libraryRows';
import { TABLE_NAMES, TABLES } from '../../src/storage/tables';

export type SampleRows = Partial<LibraryRows>;

export function storeSamples(
  { db }: Pick<Runtime, 'db'>,
  ...parts: SampleRows[]
): Promise<void> {
  return db.write(
    TABLE_NAMES.flatMap(name =>
      parts.flatMap(
        part =>
          part[name]?.map(entity => TABLES[name].insert(entity as never)) ?? [],
      ),
    ),
  );
}
