import { expect, it } from 'vitest';
import { parseConfig } from './config';
import { parseModelConfig } from './model/modelConfig';

const ENV = {
  DATABASE_URL: 'postgres://127.0.0.1/temavia',
  MODEL_BASE_URL: 'http://127.0.0.1:8080/v1',
  MODEL_NAME: 'writer',
};

it('treats a blank setting as unset, and trusts no proxy by default', () => {
  expect(
    parseConfig({ ...ENV, PORT: ' ', AI_CALLS_PER_HOUR: ' 5 ' }),
  ).toMatchObject({
    port: 8787,
    aiCallsPerHour: 5,
    trustedProxyHops: 0,
  });
});

it.each([
  ['DATABASE_URL', '', 'is not set'],
  ['DATABASE_URL', 'localhost', 'must start with postgres://'],
  ['PORT', 'eighty', 'must be a whole number'],
  ['DAILY_TOKEN_BUDGET', '1,000', 'must be a whole number'],
  ['DAILY_TOKEN_BUDGET', '500.000', 'must be a whole number'],
  ['MODEL_SLOTS', '0', 'must be at least 1'],
  ['MODEL_BASE_URL', '', 'is not set'],
  ['MODEL_BASE_URL', 'localhost:8080', 'must be an http or https address'],
  ['MODEL_NAME', '', 'is not set'],
  ['MODEL_EXTRA_BODY', '{store:null}', 'must be a JSON object'],
])('refuses %s=%s', (name, value, problem) => {
  const env = { ...ENV, [name]: value };
  expect(() => [parseConfig(env), parseModelConfig(env)]).toThrow(
    `${name} ${problem}`,
  );
});

it('wants a speech model for a speech address', () => {
  expect(() =>
    parseModelConfig({ ...ENV, SPEECH_BASE_URL: ENV.MODEL_BASE_URL }),
  ).toThrow('SPEECH_MODEL_NAME is not set.');
});
