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
    db.exec('PRAGMA foreign_keys = ON');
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
  data,
  ports: [reply],
}: MessageEvent<{ operation: SqlOperation; args: unknown[] }>) => {
  try {
    const operations = await ready;
    reply?.postMessage({
      result: await Reflect.apply(operations[data.operation], null, data.args),
    });
  } catch (error) {
    reply?.postMessage({ error: String(error) });
  }
};
