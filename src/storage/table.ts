import type { ReadArgument, SqlRow, SqlValue, Statement } from '../device/sql';
import { foldForSearch } from '../domain/searchText';
import type { Database } from './database';

type Field<Entity> = keyof Entity & string;

interface TableDefinition<Entity, Searched> {
  name: string;
  schema: { shape: object; parse(value: unknown): Entity };
  json?: Field<Entity>[];
  flags?: Field<Entity>[];
  /** Folded together into the `searchText` column. */
  searched?: Searched[];
}

export interface Table<Entity, Searched extends keyof Entity = never> {
  name: string;
  /** Does nothing where the id or another unique key is taken. */
  insert(entity: Entity): Statement;
  /** Rewrites an existing row in place, so nothing cascades. */
  overwrite(entity: Entity): Statement;
  /** Searched fields change through `overwrite`, which renews `searchText`. */
  update(id: string, changes: Partial<Omit<Entity, Searched>>): Statement;
  remove(id: string): Statement;
  /** `clauses` follows `FROM <table>`. */
  select(
    db: Database,
    clauses?: string,
    args?: ReadArgument[],
  ): Promise<Entity[]>;
  find(db: Database, id: string): Promise<Entity | null>;
}

/** Maps an entity to a table whose columns are named after its fields. */
export function defineTable<
  Entity extends { id: string },
  Searched extends Field<Entity> = never,
>({
  name,
  schema,
  json = [],
  flags = [],
  searched = [],
}: TableDefinition<Entity, Searched>): Table<Entity, Searched> {
  const fields = Object.keys(schema.shape) as Field<Entity>[];
  const selectList = fields
    .map(field => `${name}."${field}" AS "${field}"`)
    .join(', ');

  function toColumn(field: Field<Entity>, value: unknown): [string, SqlValue] {
    if (json.includes(field)) return [field, JSON.stringify(value)];
    return [field, flags.includes(field) ? Number(value) : (value as SqlValue)];
  }

  function toColumns(entity: Entity): [string, SqlValue][] {
    const columns = fields.map(field => toColumn(field, entity[field]));
    if (searched.length === 0) return columns;
    const text = searched.flatMap(field => entity[field]).join('\n');
    return [...columns, ['searchText', foldForSearch(text)]];
  }

  function toEntity(row: SqlRow): Entity {
    const entity: Record<string, unknown> = { ...row };
    for (const field of json) entity[field] = JSON.parse(String(row[field]));
    for (const field of flags) entity[field] = row[field] === 1;
    return entity as Entity;
  }

  const setColumns = (
    id: string,
    columns: [string, SqlValue][],
  ): Statement => ({
    sql: `UPDATE ${name} SET ${columns.map(([column]) => `"${column}" = ?`).join(', ')} WHERE id = ?`,
    args: [...columns.map(([, value]) => value), id],
  });

  async function select(db: Database, clauses = '', args: ReadArgument[] = []) {
    return (
      await db.read(`SELECT ${selectList} FROM ${name} ${clauses}`, args)
    ).map(toEntity);
  }

  return {
    name,
    insert(entity) {
      const columns = toColumns(entity);
      const names = columns.map(([column]) => `"${column}"`).join(', ');
      return {
        sql: `INSERT OR IGNORE INTO ${name} (${names}) VALUES (${placeholders(columns)})`,
        args: columns.map(([, value]) => value),
      };
    },
    overwrite: entity => setColumns(entity.id, toColumns(entity)),
    update: (id, changes) =>
      setColumns(
        id,
        Object.entries(changes).map(([field, value]) =>
          toColumn(field as Field<Entity>, value),
        ),
      ),
    remove: id => ({ sql: `DELETE FROM ${name} WHERE id = ?`, args: [id] }),
    select,
    find: async (db, id) => (await select(db, 'WHERE id = ?', [id]))[0] ?? null,
  };
}

/** One `?` for each value. Old Android takes at most 999 in a statement. */
export const placeholders = (values: unknown[]) =>
  values.map(() => '?').join(', ');
