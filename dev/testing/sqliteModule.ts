import { Platform } from 'react-native';
import initSqlJs, { type Database } from 'sql.js';
import type { SqlValue } from '../../src/device/sql';

type Execute = { sql: string; params: SqlValue[] };
type Succeed = (results?: unknown) => void;

const BINDS_BY_TYPE_ON_ANDROID = /^\s*(insert|update|delete)\s/i;

function run(db: Database, { sql, params }: Execute) {
  const asText =
    Platform.OS === 'android' && !BINDS_BY_TYPE_ON_ANDROID.test(sql);
  const statement = db.prepare(
    sql,
    asText ? params.map(param => String(param ?? '')) : params,
  );
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return { rows };
  } finally {
    statement.free();
  }
}

/** The native half of the patched SQLite library, played on SQLite in memory. */
export function createSqliteModule() {
  let db: Database;
  return {
    async open(_: unknown, succeed: Succeed) {
      db = new (await initSqlJs()).Database();
      succeed();
    },
    close: (_: unknown, succeed: Succeed) => succeed(db.close()),
    delete: (_: unknown, succeed: Succeed) => succeed(),
    backgroundExecuteSqlBatch(
      { executes }: { executes: Execute[] },
      succeed: Succeed,
    ) {
      let failure: object | undefined;
      const results = executes.map(execute => {
        try {
          return failure ?? { type: 'success', result: run(db, execute) };
        } catch (error) {
          failure = { type: 'error', result: { message: String(error) } };
          return failure;
        }
      });
      queueMicrotask(() => succeed(results));
    },
  };
}
