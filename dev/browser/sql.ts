import type { SqlDriver } from '../../src/device/sql';
import type { SqlOperation } from './sqlWorker';

let worker: Worker | undefined;

function ask<T>(operation: SqlOperation, ...args: unknown[]): Promise<T> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      if ('error' in data) reject(new Error(data.error));
      else resolve(data.result);
    };
    worker ??= new Worker(new URL('./sqlWorker.ts', import.meta.url), {
      type: 'module',
    });
    worker.postMessage({ operation, args }, [port2]);
  });
}

/** Real SQLite, in a worker, on the browser's private file system. */
export const browserSql: SqlDriver = {
  open: () => ask('open'),
  read: (sql, args) => ask('read', sql, args),
  write: statements => ask('write', statements),
  destroy: () => ask('destroy'),
};
