import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const LOCAL_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/temavia';
const ENV_FILE = new URL('../../.env', import.meta.url);

/** The process's environment, over the values in `.env`. */
export function devEnvironment(): NodeJS.ProcessEnv {
  const fromFile = existsSync(ENV_FILE)
    ? parseEnv(readFileSync(ENV_FILE, 'utf8'))
    : {};
  return { ...fromFile, ...process.env };
}

export function devDatabaseUrl(): string {
  return devEnvironment().DATABASE_URL || LOCAL_DATABASE_URL;
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
