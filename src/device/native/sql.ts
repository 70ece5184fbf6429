import { LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import SQLite, {
  type Connection,
  type ResultSet,
} from 'react-native-sqlite-storage';
import type { ReadArgument, SqlDriver } from '../sql';
import { removeIfPresent } from './files';

const DATABASE = { name: 'temavia.db', location: 'default' } as const;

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

export const nativeSql: SqlDriver = {
  async open() {
    connection = await new Promise((resolve, reject) =>
      SQLite.openDatabase({ ...DATABASE }, resolve, reject),
    );
    await read('PRAGMA foreign_keys = ON', []);
  },

  read,

  write: statements =>
    call((db, resolve, reject) =>
      db.sqlBatch(
        statements.map(({ sql, args = [] }) => [sql, args]),
        resolve,
        reject,
      ),
    ),

  async destroy() {
    if (connection)
      await call<void>((db, resolve, reject) => db.close(resolve, reject));
    connection = null;
    await new Promise<void>((resolve, reject) =>
      SQLite.deleteDatabase(DATABASE, resolve, reject),
    );
    if (Platform.OS === 'ios') {
      // Android deletes these with the database; iOS leaves them.
      for (const suffix of ['-journal', '-wal', '-shm']) {
        await removeIfPresent(
          `${LibraryDirectoryPath}/LocalDatabase/${DATABASE.name}${suffix}`,
        );
      }
    }
  },
};
