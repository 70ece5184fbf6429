import { ConfigError } from '../server/src/config';

/** A problem with the setup ends a command with its advice, and no stack trace. */
export function exitWithAdvice(error: unknown): never {
  if (!(error instanceof ConfigError)) throw error;
  console.error(`\n${error.message}\n`);
  process.exit(1);
}
