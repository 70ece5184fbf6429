import type { ReadArgument, SqlDriver, SqlRow, Statement } from '../device/sql';
import { Failure, throwStorageFailure } from '../domain/failure';
import { createTurns } from '../domain/turns';
import { MIGRATIONS } from './migrations';

type Write = (statements: Statement[]) => Promise<void>;

export interface Database {
  /** Opens and migrates. A database from a newer app is left untouched. */
  open(): Promise<void>;
  read<Row = SqlRow>(sql: string, args?: ReadArgument[]): Promise<Row[]>;
  /** Commits every statement or none, then tells the listeners. */
  write: Write;
  /**
   * For a write that depends on a read: no other commit falls between them. `work` commits
   * with the `write` that it is given, since `db.write` would wait for it for ever.
   */
  withWriteLock<T>(work: (write: Write) => Promise<T>): Promise<T>;
  onCommit(listener: () => void): void;
}

export function createDatabase(
  driver: SqlDriver,
  migrations = MIGRATIONS,
): Database {
  const listeners: (() => void)[] = [];
  const inTurn = createTurns();

  async function commit(statements: Statement[]) {
    if (statements.length === 0) return;
    await driver.write(statements).catch(throwStorageFailure);
    listeners.forEach(listener => listener());
  }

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

    write: statements => inTurn(() => commit(statements)),

    withWriteLock: work => inTurn(() => work(commit)),

    onCommit: listener => void listeners.push(listener),
  };
  return database;
}
