import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { COLUMNS, type Table, type TableRow, type Value } from './tableRows';

const BATCH_CHARACTERS = 500_000;

function copyField(value: Value): string {
  if (value === null) return '\\N';
  return typeof value === 'string'
    ? value.replace(/[\\\t\n\r]/g, '\\$&')
    : String(value);
}

/** Sends rows in batches, one in flight while the next is read, so memory stays flat. */
export function createRowWriter(client: pg.Client, sourceId: number) {
  let batch = new Map<Table, string>();
  let characters = 0;
  let inFlight = Promise.resolve();

  async function copy(texts: Map<Table, string>) {
    for (const [table, text] of texts) {
      const sql = `COPY ${table} (source_id, ${COLUMNS[table]}) FROM STDIN`;
      await pipeline([text], client.query(copyFrom(sql)));
    }
  }

  async function sendBatch() {
    await inFlight;
    inFlight = copy(batch);
    // Its failure is thrown where it is next awaited.
    inFlight.catch(() => {});
    batch = new Map();
    characters = 0;
  }

  return {
    async write(rows: TableRow[]) {
      for (const [table, values] of rows) {
        const line = `${sourceId}\t${values.map(copyField).join('\t')}\n`;
        batch.set(table, (batch.get(table) ?? '') + line);
        characters += line.length;
      }
      if (characters >= BATCH_CHARACTERS) await sendBatch();
    },
    async finish() {
      await sendBatch();
      await inFlight;
    },
  };
}
