import { ConfigError, parseConfig } from './config';
import { parseModelConfig } from './model/modelConfig';
import { createOpenAiModel } from './model/openAiModel';
import { startServer } from './startServer';

/** Reports every bad setting in one go, rather than one with each start. */
function settingsProblems(): string[] {
  return [parseConfig, parseModelConfig].flatMap(parse => {
    try {
      parse(process.env);
      return [];
    } catch (error) {
      if (error instanceof ConfigError) return [error.message];
      throw error;
    }
  });
}

function refuseToStart(...reasons: string[]): never {
  console.error(['The server cannot start.', ...reasons].join('\n'));
  process.exit(1);
}

const problems = settingsProblems();
if (problems.length > 0) refuseToStart(...problems);

const server = await startServer({
  config: parseConfig(process.env),
  model: createOpenAiModel(parseModelConfig(process.env)),
}).catch((error: NodeJS.ErrnoException) =>
  refuseToStart(
    error.message || String(error.code),
    error.syscall === 'listen' ? 'Check HOST and PORT.' : 'Check DATABASE_URL.',
  ),
);

// npm passes a terminal's signal on, so the same one can arrive twice.
await new Promise(stop => process.on('SIGTERM', stop).on('SIGINT', stop));
await server.close();
