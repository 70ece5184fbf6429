import { exitWithAdvice } from '../exitWithAdvice';
import { createThrowawayDatabase } from './throwawayDatabase';

// Runs before `npm test`, so that a missing PostgreSQL is one message rather than one for each test file.
const database = await createThrowawayDatabase().catch(exitWithAdvice);
await database.drop();
