import { ConfigError, parseConfig } from '../config';
import { createPool } from '../database';
import { parseModelConfig } from '../model/modelConfig';
import { createOpenAiModel } from '../model/openAiModel';
import { createPostgresGazetteer } from '../places/postgresGazetteer';
import { hasPassed, HEADING, outcomeLine, summary } from './printout';
import { runChecks, type Outcome } from './runChecks';

async function checkModel(): Promise<boolean> {
  const modelConfig = parseModelConfig(process.env);
  const { databaseUrl, modelSlots } = parseConfig(process.env);
  console.log(
    `Checking ${modelConfig.name}, with ${modelConfig.visionName} for photos.`,
  );

  const pool = createPool(databaseUrl);
  try {
    const gazetteer = createPostgresGazetteer(pool);
    const counts = await gazetteer.counts().catch(() => null);
    const hasPlaces = Boolean(counts?.places);
    if (!hasPlaces) {
      console.log(
        'No places were found, so stops cannot be confirmed. Check DATABASE_URL and run places:import.',
      );
    }

    console.log(`\n${HEADING}`);
    const outcomes: Outcome[] = [];
    for await (const outcome of runChecks(createOpenAiModel(modelConfig), {
      slots: modelSlots,
      gazetteer: hasPlaces ? gazetteer : { findPlace: async () => null },
    })) {
      outcomes.push(outcome);
      console.log(outcomeLine(outcome));
    }
    console.log(summary(outcomes, hasPlaces));
    return outcomes.every(hasPassed);
  } finally {
    await pool.end();
  }
}

try {
  process.exitCode = (await checkModel()) ? 0 : 1;
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(`The model check cannot start.\n${error.message}`);
  process.exitCode = 1;
}
