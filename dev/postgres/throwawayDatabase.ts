import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { devDatabaseUrl, withDatabaseName } from './address';

/** Databases are made and dropped from a connection to another one. */
export async function runMaintenance(databaseUrl: string, sql: string) {
  const client = new pg.Client({
    connectionString: withDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** An empty, unmigrated database on the server that `DATABASE_URL` names. */
export async function createThrowawayDatabase() {
  const serverUrl = devDatabaseUrl();
  const name = `temavia_test_${randomBytes(6).toString('hex')}`;
  await runMaintenance(
    serverUrl,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return {
    url: withDatabaseName(serverUrl, name),
    drop: () => runMaintenance(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
