import type { Runtime } from '../../src/actions/runtime';
import {
  TABLE_NAMES,
  TABLES,
  type EntityOf,
  type TableName,
} from '../../src/storage/tables';

export type SampleRows = { [Name in TableName]?: EntityOf<Name>[] };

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
