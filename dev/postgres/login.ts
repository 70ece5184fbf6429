import pg from 'pg';
import { ConfigError } from '../../server/src/config';
import { databaseAddresses } from './address';

const NO_SUCH_DATABASE = '3D000';

const SET_ADDRESS = `set DATABASE_URL in the environment or in .env:
  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/temavia`;

export const createClient = (connectionString: string) =>
  new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });

/** Class 28 is PostgreSQL's refusal; pg itself objects when it has no password to give. */
const isRefusal = ({ code, message }: NodeJS.ErrnoException) =>
  code?.startsWith('28') || message.startsWith('SASL');

/** The first address whose login works, or a `ConfigError` that says what to set. */
export async function findLogin(addresses = databaseAddresses()) {
  let refused: string | undefined;
  let unreachable: string | undefined;

  for (const url of addresses) {
    if (!URL.canParse(url)) {
      throw new ConfigError(
        'DATABASE_URL is not a valid address. In a password, write / as %2F, ? as %3F and # as %23.',
      );
    }
    const client = createClient(url);
    const { host, port, user, database = '' } = client;
    try {
      await client.connect();
      return { url, database, exists: true };
    } catch (thrown) {
      const error = thrown as NodeJS.ErrnoException;
      // PostgreSQL looks for the database only after accepting the login.
      if (error.code === NO_SUCH_DATABASE)
        return { url, database, exists: false };
      if (isRefusal(error)) {
        refused ??= `PostgreSQL at ${host}:${port} refused the login of "${user}".
For a login that may create databases, ${SET_ADDRESS}
On Debian or Ubuntu, leave it unset and run once: sudo -u postgres createuser --createdb $USER`;
      } else {
        unreachable ??= `Cannot reach PostgreSQL at ${host}:${port} (${error.syscall || !error.message ? error.code : error.message}).
Start it, or ${SET_ADDRESS}`;
      }
    } finally {
      await client.end();
    }
  }
  throw new ConfigError(refused ?? unreachable);
}
