import type { SqlDriver } from '../../src/device/sql';
import type { SqlOperation } from './sqlWorker';

let worker: Worker | undefined;
let lastId = 0;
const waiting = new Map<
  number,
  (reply: { result: never; error?: string }) => void
>();

function startWorker() {
  const started = new Worker(new URL('./sqlWorker.ts', import.meta.url), {
    type: 'module',
  });
  started.onmessage = ({ data }) => {
    waiting.get(data.id)?.(data);
    waiting.delete(data.id);
  };
  return started;
}

function ask<T>(operation: SqlOperation, ...args: unknown[]): Promise<T> {
  return new Promise((resolve, reject) => {
    const id = ++lastId;
    waiting.set(id, ({ result, error }) =>
      error ? reject(new Error(error)) : resolve(result),
    );
    (worker ??= startWorker()).postMessage({ id, operation, args });
  });
}

/** Real SQLite, in a worker, on the browser's private file system. */
export const browserSql: SqlDriver = {
  open: () => ask('open'),
  read: (sql, args) => ask('read', sql, args),
  write: statements => ask('write', statements),
  destroy: () => ask('destroy'),
};
