import type { ReadArgument, SqlDriver, SqlRow, Statement } from '../device/sql';
import { Failure, throwStorageFailure } from '../domain/failure';
import { MIGRATIONS } from './migrations';

export interface Database {
  /** Opens and migrates. A database from a newer app is left untouched. */
  open(): Promise<void>;
  read<Row = SqlRow>(sql: string, args?: ReadArgument[]): Promise<Row[]>;
  /** Commits every statement or none, then tells the listeners. */
  write(statements: Statement[]): Promise<void>;
  onCommit(listener: () => void): void;
}

export function createDatabase(
  driver: SqlDriver,
  migrations = MIGRATIONS,
): Database {
  const listeners: (() => void)[] = [];

  const database: Database = {
    async open() {
      await driver.open().catch(throwStorageFailure);
      const [stored] = await database.read<{ user_version: number }>(
        'PRAGMA user_version',
      );
      const version = stored?.user_version ?? 0;
      if (version > migrations.length) throw new Failure('storageNewer');
      for (const [index, step] of migrations.entries()) {
        if (index < version) continue;
        await database.write(
          [...step, `PRAGMA user_version = ${index + 1}`].map(sql => ({ sql })),
        );
      }
    },

    read: <Row>(sql: string, args: ReadArgument[] = []) =>
      driver.read(sql, args).catch(throwStorageFailure) as Promise<Row[]>,

    async write(statements) {
      if (statements.length === 0) return;
      await driver.write(statements).catch(throwStorageFailure);
      listeners.forEach(listener => listener());
    },

    onCommit: listener => void listeners.push(listener),
  };
  return database;
}
