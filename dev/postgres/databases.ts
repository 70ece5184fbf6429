import pg from 'pg';
import { ConfigError } from '../../server/src/config';
import { withDatabaseName } from './address';
import { createClient, findLogin } from './login';

const NOT_PERMITTED = '42501';

/** Databases are made and dropped from a connection to another one. */
async function runMaintenance(serverUrl: string, sql: string) {
  const client = createClient(withDatabaseName(serverUrl, 'postgres'));
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === NOT_PERMITTED) {
      const role = pg.escapeIdentifier(client.user ?? '');
      throw new ConfigError(`The PostgreSQL login ${role} may not create databases.
Set DATABASE_URL to one that may, or run as a superuser: ALTER ROLE ${role} CREATEDB;`);
    }
    throw error;
  } finally {
    await client.end();
  }
}

export const createDatabase = (serverUrl: string, name: string) =>
  runMaintenance(
    serverUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );

export const dropDatabase = (serverUrl: string, name: string) =>
  runMaintenance(
    serverUrl,
    `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`,
  );

/** The address of the development database, which is created if it is missing. */
export async function ensureDatabase(addresses?: string[]): Promise<string> {
  const { url, database, exists } = await findLogin(addresses);
  if (!exists) await createDatabase(url, database);
  return url;
}
