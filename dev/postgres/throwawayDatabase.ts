import { randomBytes } from 'node:crypto';
import { withDatabaseName } from './address';
import { createDatabase, dropDatabase } from './databases';
import { findLogin } from './login';

/** An empty, unmigrated database on the server that development uses. */
export async function createThrowawayDatabase() {
  const { url: serverUrl } = await findLogin();
  const name = `temavia_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name);
  return {
    url: withDatabaseName(serverUrl, name),
    drop: () => dropDatabase(serverUrl, name),
  };
}
