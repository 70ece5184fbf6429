import sqlite3InitModule, { type Database } from '@sqlite.org/sqlite-wasm';
import type { ReadArgument, Statement } from '../../src/device/sql';

const FILE = '/temavia.db';

const openPool = sqlite3InitModule().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({}),
);
let db: Database | null = null;

function opened(): Database {
  if (!db) throw new Error('The database is not open');
  return db;
}

const operationsOn = (pool: Awaited<typeof openPool>) => ({
  open() {
    db ??= new pool.OpfsSAHPoolDb(FILE);
    // One tab holds the files anyway, and locking anew costs each statement several file calls.
    db.exec('PRAGMA foreign_keys = ON; PRAGMA locking_mode = EXCLUSIVE');
  },
  read: (sql: string, args: ReadArgument[]) =>
    opened().selectObjects(sql, args.length ? args : undefined),
  write(statements: Statement[]) {
    opened().transaction(transaction => {
      for (const { sql, args } of statements)
        transaction.exec({ sql, bind: args?.length ? args : undefined });
    });
  },
  async destroy() {
    db?.close();
    db = null;
    await pool.wipeFiles();
  },
});

export type SqlOperation = keyof ReturnType<typeof operationsOn>;

const ready = openPool.then(operationsOn);

self.onmessage = async ({
  data: { id, operation, args },
}: MessageEvent<{ id: number; operation: SqlOperation; args: unknown[] }>) => {
  try {
    const operations = await ready;
    self.postMessage({
      id,
      result: await Reflect.apply(operations[operation], null, args),
    });
  } catch (error) {
    self.postMessage({ id, error: String(error) });
  }
};
