import pg from 'pg';
import { ConfigError } from '../../server/src/config';
import { databaseAddresses } from './address';

const NO_SUCH_DATABASE = '3D000';

const BAD_ADDRESS =
  'DATABASE_URL is not a valid address. In a password, write / as %2F, ? as %3F and # as %23.';
const SET_ADDRESS = `set DATABASE_URL in the environment or in .env:
  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/temavia`;

export const createClient = (connectionString: string) =>
  new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });

/** Class 28 is PostgreSQL's refusal; pg itself objects when it has no password to give. */
const isRefusal = ({ code, message }: NodeJS.ErrnoException) =>
  code?.startsWith('28') || message.startsWith('SASL');

const refusalAdvice = ({ host, port, user }: pg.Client) =>
  `PostgreSQL at ${host}:${port} refused the login of "${user}".
For a login that may create databases, ${SET_ADDRESS}
On Debian or Ubuntu, leave it unset and run once: sudo -u postgres createuser --createdb $USER`;

const unreachableAdvice = (
  { host, port }: pg.Client,
  { message, code }: NodeJS.ErrnoException,
) =>
  `Cannot reach PostgreSQL at ${host}:${port} (${code?.startsWith('E') ? code : message}).
Start it, or ${SET_ADDRESS}`;

/** The first address whose login works, or a `ConfigError` that says what to set. */
export async function findLogin(addresses = databaseAddresses()) {
  let refused: string | undefined;
  let unreachable: string | undefined;

  for (const url of addresses) {
    if (!URL.canParse(url)) throw new ConfigError(BAD_ADDRESS);
    const client = createClient(url);
    const login = { url, database: client.database ?? '' };
    try {
      await client.connect();
      return { ...login, exists: true };
    } catch (thrown) {
      const error = thrown as NodeJS.ErrnoException;
      // PostgreSQL looks for the database only after accepting the login.
      if (error.code === NO_SUCH_DATABASE) return { ...login, exists: false };
      if (isRefusal(error)) refused ??= refusalAdvice(client);
      else unreachable ??= unreachableAdvice(client, error);
    } finally {
      await client.end();
    }
  }
  throw new ConfigError(refused ?? unreachable);
}
