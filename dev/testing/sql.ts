import initSqlJs, { type Database } from 'sql.js';
import type { SqlDriver, SqlRow } from '../../src/device/sql';

const BEYOND_OLD_ANDROID =
  /\bON\s+CONFLICT\s*(\(|DO\b)|\bRETURNING\b|\bfts5\b|\bjson_\w+\s*\(|\bOVER\s*\(|\bFILTER\s*\(|\bIIF\s*\(|\bNULLS\s+(FIRST|LAST)\b|\b(TRUE|FALSE)\b|\b(DROP|RENAME)\s+COLUMN\b|\bOR\s+REPLACE\b/i;

function guardDialect(sql: string, args: unknown[] = []): void {
  if (BEYOND_OLD_ANDROID.test(sql) || args.length > 999) {
    throw new Error(`Not safe on old Android's SQLite: ${sql}`);
  }
}

const engine = initSqlJs();

/** SQLite in memory that keeps to what an old Android phone accepts, and binds as it does. */
export function createTestSql({
  foreignKeys = true,
  file,
}: { foreignKeys?: boolean; file?: Uint8Array } = {}) {
  let db: Database | null = null;

  function opened(): Database {
    if (!db) throw new Error('The database is not open');
    return db;
  }

  const driver: SqlDriver & {
    beforeStatement: (sql: string) => void;
    asFile(): Uint8Array;
  } = {
    /** Replace it with one that throws, to fail a write partway. */
    beforeStatement() {},

    asFile: () => opened().run('PRAGMA page_size = 1024; VACUUM').export(),

    async open() {
      db ??= new (await engine).Database(file);
      db.run(`PRAGMA foreign_keys = ${Number(foreignKeys)}`);
    },

    async read(sql, args) {
      guardDialect(sql, args);
      const statement = opened().prepare(sql, args.map(String));
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
      statement.free();
      return rows;
    },

    async write(statements) {
      const connection = opened().run('BEGIN');
      try {
        for (const { sql, args } of statements) {
          guardDialect(sql, args);
          driver.beforeStatement(sql);
          connection.run(sql, args);
        }
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },

    async destroy() {
      db?.close();
      db = null;
      file = undefined;
    },
  };
  return driver;
}
