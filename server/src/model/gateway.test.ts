import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import {
  createGate,
  scriptedModel,
  untilAborted,
} from '../__tests__/scriptedModel';
import { createModelGateway } from './gateway';
import { ModelError } from './model';

const question = (extra = {}): any => ({
  task: 'translation',
  instructions: 'Translate.',
  input: {},
  replySchema: z.object({ text: z.string() }),
  maxOutputTokens: 1000,
  signal: new AbortController().signal,
  ...extra,
});

function setUp(script) {
  const model = scriptedModel(script);
  const settle = vi.fn();
  const budget = { reserve: async () => settle };
  return {
    model,
    settle,
    gateway: createModelGateway(model, { slots: 1, budget }),
  };
}

it('asks once more after a reply of the wrong shape', async () => {
  const { gateway, model } = setUp((_, n) => ({ text: n === 0 ? 7 : 'Kanal' }));
  expect(await gateway.ask(question())).toEqual({ text: 'Kanal' });
  expect(model.calls).toHaveLength(2);
});

it.each([
  ['A **bold** and *soft* word', 'A bold and soft word'],
  ['これは**重要**です', 'これは重要です'],
  ['## Heading\nText ', 'Heading\nText'],
  ['nul\u0000 and \ud800half', 'nul and half'],
  ['2*3*4 and 2 * 3 * 4', '2*3*4 and 2 * 3 * 4'],
  ['Bürger*innen und Forscher*innen', 'Bürger*innen und Forscher*innen'],
  ['# 5 is C#, snake_case_name 𠮷田', '# 5 is C#, snake_case_name 𠮷田'],
])('turns %j into plain text', async (text, plain) => {
  const { gateway } = setUp(() => ({ text }));
  expect(await gateway.ask(question())).toEqual({ text: plain });
});

it('gives a free slot to the shortest kind of call first', async () => {
  const gate = createGate();
  const { gateway, model } = setUp(() =>
    gate.opened.then(() => ({ text: '' })),
  );
  const asked = ['syllabus', 'stops', 'report', 'photo', 'translation'].map(
    task => gateway.ask(question({ task })),
  );
  await vi.waitUntil(gateway.hasWaitingCalls);
  gate.open();
  await Promise.all(asked);
  expect(model.calls.map(call => call.task).join(' ')).toBe(
    'syllabus translation photo report stops',
  );
});

it('charges the prompt of an abandoned call, and nothing for one that never started', async () => {
  const { gateway, model, settle } = setUp(call => untilAborted(call.signal));
  const [running, waiting] = [new AbortController(), new AbortController()];
  const first = gateway.ask(question({ signal: running.signal }));
  const second = gateway.ask(question({ signal: waiting.signal }));
  await vi.waitUntil(gateway.hasWaitingCalls);

  waiting.abort();
  await expect(second).rejects.toThrow();
  running.abort();
  await expect(first).rejects.toThrow();
  expect(model.calls).toHaveLength(1);
  expect(settle.mock.calls).toEqual([[0], [4]]);
});

it('charges nothing when the provider turns a call away', async () => {
  const { gateway, settle } = setUp(() =>
    Promise.reject(new ModelError('busy', 429)),
  );
  await expect(gateway.ask(question())).rejects.toMatchObject({ code: 'busy' });
  expect(settle.mock.calls).toEqual([[0]]);
});
