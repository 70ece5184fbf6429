import { exitWithAdvice } from './exitWithAdvice';
import { devEnvironment } from './postgres/address';
import { ensureDatabase } from './postgres/databases';

// Imported ahead of an operator's command, which reads only the environment,
// so that it meets the settings and the database of `npm run dev`.
Object.assign(process.env, devEnvironment(), {
  DATABASE_URL: await ensureDatabase().catch(exitWithAdvice),
});
