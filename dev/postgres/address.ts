import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseEnv } from 'node:util';
import { parseConfig } from '../../server/src/config';

const ENV_FILE = new URL('../../.env', import.meta.url);

/** The process's environment, over the values in `.env`. */
export function devEnvironment(): NodeJS.ProcessEnv {
  const fromFile = existsSync(ENV_FILE)
    ? parseEnv(new TextDecoder().decode(readFileSync(ENV_FILE)))
    : {};
  return { ...fromFile, ...process.env };
}

/** `DATABASE_URL` alone if it is set; otherwise the logins of Docker's, Homebrew's and Debian's PostgreSQL. */
export function databaseAddresses(
  { DATABASE_URL } = devEnvironment(),
): string[] {
  if (DATABASE_URL?.trim()) return [parseConfig({ DATABASE_URL }).databaseUrl];

  const user = encodeURIComponent(userInfo().username);
  return [
    'postgres://postgres:postgres@127.0.0.1:5432/temavia',
    `postgres://${user}@127.0.0.1:5432/temavia`,
    `postgres:///temavia?host=/var/run/postgresql&user=${user}`,
  ];
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
