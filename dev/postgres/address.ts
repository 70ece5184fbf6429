import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseConfig } from '../../server/src/config';

const ENV_FILE = new URL('../../.env', import.meta.url);

/** As Docker, Homebrew and Debian install it. With no user, pg takes the system's. */
const LOCAL_LOGINS = [
  'postgres://postgres:postgres@127.0.0.1:5432/temavia',
  'postgres://127.0.0.1:5432/temavia',
  'postgres:///temavia?host=/var/run/postgresql',
];

/** The process's environment, over the values in `.env`. */
export function devEnvironment(): NodeJS.ProcessEnv {
  const fromFile = existsSync(ENV_FILE)
    ? parseEnv(new TextDecoder().decode(readFileSync(ENV_FILE)))
    : {};
  return { ...fromFile, ...process.env };
}

export function databaseAddresses({ DATABASE_URL } = devEnvironment()) {
  return DATABASE_URL?.trim()
    ? [parseConfig({ DATABASE_URL }).databaseUrl]
    : LOCAL_LOGINS;
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
