import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../../dev/postgres/throwawayDatabase';
import {
  startMockProvider,
  textFrame,
  usageFrame,
} from '../../../dev/provider/mockProvider';

const COMMAND = fileURLToPath(new URL('command.ts', import.meta.url));

const run = env =>
  new Promise<any>(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', COMMAND],
      { env },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );

it('names the settings that it lacks', async () => {
  const { code, stderr } = await run({});
  expect(code).toBe(1);
  expect(stderr).toContain('MODEL_BASE_URL is not set.');
});

it('checks the configured provider, and fails if any check does', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const reply = { translation: 'Wer hat diese Brücke gebaut?', reading: '' };
  const provider = await startMockProvider(({ body }) =>
    String(body).includes('from English into German')
      ? [textFrame(JSON.stringify(reply)), usageFrame(412, 17)]
      : { status: 401, body: { error: { message: 'Bad key sk-secret' } } },
  );
  onTestFinished(provider.close);

  const { code, stdout, stderr } = await run({
    DATABASE_URL: database.url,
    MODEL_BASE_URL: provider.url,
    MODEL_NAME: 'writer',
    MODEL_API_KEY: 'sk-secret',
  });
  expect(stdout).toContain('run places:import');
  expect(stdout).toMatch(/Translation: en to de .* 1 +412 +17 +ok/);
  expect(stdout).toMatch(/Route: Kyoto.* FAILED: unavailable \(HTTP 401\)/);
  expect(stdout).toContain('Valid replies: 1 of 14');
  expect(stdout + stderr).not.toContain('sk-secret');
  expect(code).toBe(1);
});
