import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import SQLite, {
  type Connection,
  type ResultSet,
} from 'react-native-sqlite-storage';
import type { ReadArgument, SqlDriver, Statement } from '../sql';
import { removeIfPresent } from './files';

const DATABASE = { name: 'temavia.db', location: 'default' } as const;

const databaseFolder = () =>
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase`
    : DocumentDirectoryPath.replace(/files$/, 'databases');

let connection: Connection | null = null;

// The library's promise mode resolves before the database is open, so we use its callbacks.
function call<T>(
  start: (
    db: Connection,
    resolve: (value: T) => void,
    reject: (error: unknown) => void,
  ) => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    if (connection) start(connection, resolve, reject);
    else reject(new Error('The database is not open'));
  });
}

async function read(sql: string, args: ReadArgument[]) {
  const result = await call<ResultSet>((db, resolve, reject) =>
    db.executeSql(sql, args, resolve, reject),
  );
  return result.rows.raw();
}

function write(statements: Statement[]): Promise<void> {
  // After a full disk the rollback fails too, and `sqlBatch` would report only that.
  let cause: unknown;
  return call((db, resolve, reject) =>
    db.transaction(
      batch => {
        for (const { sql, args = [] } of statements)
          batch.executeSql(sql, args, null, error => void (cause ??= error));
      },
      error => reject(cause ?? error),
      resolve,
    ),
  );
}

const whateverTheOutcome = (start: (settle: () => void) => void) =>
  new Promise<void>(resolve => start(() => resolve()));

export const nativeSql: SqlDriver = {
  async open() {
    connection = await new Promise((resolve, reject) =>
      SQLite.openDatabase({ ...DATABASE }, resolve, reject),
    );
    await read('PRAGMA foreign_keys = ON', []);
  },

  read,
  write,

  async destroy() {
    const db = connection;
    connection = null;
    if (db) {
      // The library will not close during a transaction, and would run those still queued
      // on the next database of this name. This read is the last in its queue.
      await whateverTheOutcome(end => db.executeSql('SELECT 1', [], end, end));
      await whateverTheOutcome(end => db.close(end, end));
    }
    // Its answer proves nothing: both platforms fail when the file is already gone, and
    // iOS succeeds when it could not delete, and leaves the journal. The files decide.
    await whateverTheOutcome(end => SQLite.deleteDatabase(DATABASE, end, end));
    for (const suffix of ['', '-journal', '-wal', '-shm'])
      await removeIfPresent(`${databaseFolder()}/${DATABASE.name}${suffix}`);
  },
};
