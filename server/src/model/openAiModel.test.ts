import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import {
  deltaFrame,
  startMockProvider,
  textFrame,
  usageFrame,
} from '../../../dev/provider/mockProvider';
import { createModelGateway } from './gateway';
import { parseModelConfig } from './modelConfig';
import { createOpenAiModel } from './openAiModel';

const GOOD = [textFrame('{"accepted":true,'), textFrame('"words":["水路"]}')];
const REPLY = { words: ['水路'] };

async function setUp(answer, { env = {}, patienceMs }: any = {}) {
  const calls = [];
  const provider = await startMockProvider(call => {
    calls.push(call);
    return typeof answer === 'function' ? answer(call) : answer;
  });
  onTestFinished(provider.close);
  const config = parseModelConfig({
    MODEL_BASE_URL: `${provider.url}/`,
    MODEL_NAME: 'writer',
    ...env,
  });
  const settle = vi.fn();
  const model = createOpenAiModel(config, patienceMs);
  const gateway = createModelGateway(model, {
    slots: 1,
    budget: { reserve: async () => settle },
  });
  const { signal } = new AbortController();
  const question = {
    task: 'translation',
    instructions: 'Translate.',
    input: { text: 'canal' },
    replySchema: z.object({ words: z.array(z.string()).min(1) }),
    maxOutputTokens: 100,
    signal,
  };
  return {
    calls,
    settle,
    sent: () => JSON.parse(calls[0].body),
    transcribe: (language = 'ja') =>
      gateway.transcribe({ wav: Uint8Array.of(1, 2, 3), language, signal }),
    ask: (extra = {}) => gateway.ask({ ...question, ...extra }),
    write: () => model.write(question)[Symbol.asyncIterator](),
  };
}

describe('the request', () => {
  it('holds a strict schema that starts with `accepted`, and no temperature', async () => {
    const { ask, sent, calls } = await setUp(GOOD, {
      env: { MODEL_API_KEY: 'key' },
    });
    await ask();

    expect(calls[0].path).toBe('/v1/chat/completions');
    expect(calls[0].headers.authorization).toBe('Bearer key');
    const { response_format, ...rest } = sent();
    expect(rest).toEqual({
      model: 'writer',
      messages: [
        { role: 'system', content: 'Translate.' },
        { role: 'user', content: '{"text":"canal"}' },
      ],
      max_completion_tokens: 2100,
      store: false,
      stream: true,
      stream_options: { include_usage: true },
    });
    expect(response_format.json_schema).toMatchObject({
      strict: true,
      schema: {
        required: ['accepted', 'words'],
        additionalProperties: false,
        properties: { words: { minItems: 1 } },
      },
    });
  });

  it('lists the required keys even of an empty object', async () => {
    const { ask, sent } = await setUp([textFrame('{"days":{}}')]);
    await ask({ replySchema: z.object({ days: z.object({}) }) });
    const { schema } = sent().response_format.json_schema;
    expect(schema.properties.days.required).toEqual([]);
  });

  it('sends no key when there is none', async () => {
    const { ask, calls } = await setUp(GOOD);
    await ask();
    expect(calls[0].headers.authorization).toBeUndefined();
  });

  it('lets the extra body add and remove fields', async () => {
    const { ask, sent } = await setUp(GOOD, {
      env: { MODEL_EXTRA_BODY: '{"store":null,"reasoning_effort":"low"}' },
    });
    await ask();
    expect(sent()).not.toHaveProperty('store');
    expect(sent().reasoning_effort).toBe('low');
  });

  it('sends a photo as bytes to the vision model', async () => {
    const { ask, sent } = await setUp(GOOD, {
      env: { VISION_MODEL_NAME: 'seer' },
    });
    await ask({ jpeg: Uint8Array.of(0xff, 0xd8, 0xff) });
    expect(sent().model).toBe('seer');
    expect(sent().messages[1].content[0].image_url.url).toBe(
      'data:image/jpeg;base64,/9j/',
    );
  });
});

describe('the answer', () => {
  it.each(
    Object.entries({
      'chunks without choices': [
        {},
        { choices: [] },
        { choices: [{}] },
        ...GOOD,
      ],
      'reasoning beside the text': [
        deltaFrame({ reasoning_content: '{"words":["no"]}' }),
        deltaFrame({ reasoning: 'Hm.', content: null }),
        ...GOOD,
      ],
      'reasoning in the text': [
        textFrame('<think>{"a":'),
        textFrame('</think>'),
        ...GOOD,
      ],
      'a code fence': [textFrame('```json\n'), ...GOOD, textFrame('\n```')],
      'an error after the object closed': [
        ...GOOD,
        { error: { message: 'late' } },
      ],
    }),
  )('is read through %s', async (_, frames) => {
    const { ask, calls } = await setUp(frames);
    expect(await ask()).toEqual(REPLY);
    expect(calls).toHaveLength(1);
  });

  const failure = (status: number, code?: string) => ({
    status,
    body: { error: { code, message: 'their words' } },
  });

  it.each([
    ['a refusal field', 'refused', 1, [deltaFrame({ refusal: 'their words' })]],
    [
      'a filtered finish',
      'refused',
      1,
      [GOOD[0], deltaFrame({}, 'content_filter: SAFETY')],
    ],
    [
      'a filter after a whole object',
      'refused',
      1,
      [...GOOD, deltaFrame({}, 'content_filter')],
    ],
    ['400 content_filter', 'refused', 1, failure(400, 'content_filter')],
    [
      '400 content_policy_violation',
      'refused',
      1,
      failure(400, 'content_policy_violation'),
    ],
    ['prose', 'refused', 1, [textFrame('I cannot help with that.')]],
    [
      'accepted: false',
      'refused',
      1,
      [textFrame('{"accepted":false,"words":[]}')],
    ],
    ['another 400', 'unavailable', 1, failure(400)],
    ['a redirect', 'unavailable', 1, failure(308)],
    ['401', 'unavailable', 1, failure(401)],
    ['500', 'unavailable', 1, failure(500)],
    ['429', 'busy', 1, failure(429)],
    ['503', 'busy', 1, failure(503)],
    ['504', 'timeout', 1, failure(504)],
    ['an error frame', 'unavailable', 1, [GOOD[0], failure(500).body]],
    ['a reset connection', 'unavailable', 1, () => Promise.reject()],
    ['an early end', 'unavailable', 2, [GOOD[0]]],
    ['the token cap', 'unavailable', 2, [GOOD[0], deltaFrame({}, 'length')]],
    ['no text', 'unavailable', 2, []],
    ['a web page', 'unavailable', 2, { status: 200, body: '<p>Sign in</p>' }],
  ])(
    'of %s ends as %s after %i call(s)',
    async (_, code, callCount, answer) => {
      const { ask, calls } = await setUp(answer);
      const error = await ask().catch(error => error);
      expect(error.code).toBe(code);
      expect(error.message).not.toContain('their words');
      expect(calls).toHaveLength(callCount);
    },
  );

  it('is passed on as soon as an object in it closes', async () => {
    const { write } = await setUp(async function* ({ closed }) {
      yield* ['{"day1":', '{', '}'].map(textFrame);
      await once(closed, 'abort');
    });
    const reply = write();
    expect((await reply.next()).value).toBe('{"day1":{}');
    await reply.return();
  });

  it('keeps the text that came before a failure', async () => {
    const { write } = await setUp([GOOD[0], failure(500).body, GOOD[1]]);
    const reply = write();
    expect((await reply.next()).value).toBe('{"accepted":true,');
    await expect(reply.next()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it("is charged at the provider's own count", async () => {
    const { ask, settle } = await setUp([...GOOD, usageFrame(700, 42)]);
    await ask();
    expect(settle).toHaveBeenCalledExactlyOnceWith(742);
  });

  it.each(
    Object.entries({
      'no headers come': () => new Promise(() => {}),
      async *'the text stalls'({ closed }) {
        yield GOOD[0];
        await once(closed, 'abort');
      },
      async *'only blanks and empty chunks come'() {
        for (;;) yield* await sleep(10, [textFrame('\n'), { choices: [] }]);
      },
    }),
  )('times out when %s', async (_, answer) => {
    const { ask } = await setUp(answer, { patienceMs: 200 });
    await expect(ask()).rejects.toMatchObject({ code: 'timeout' });
  });

  it('is awaited for as long as the model keeps reasoning', async () => {
    const { ask } = await setUp(
      async function* () {
        for (let n = 0; n < 35; n++) {
          yield await sleep(100, deltaFrame({ reasoning_content: 'Hm.' }));
        }
        yield* GOOD;
      },
      { patienceMs: 3000 },
    );
    expect(await ask()).toEqual(REPLY);
  });

  it('is dropped at the provider when the caller aborts', async () => {
    const caller = new AbortController();
    const { ask, calls } = await setUp(async function* ({ closed }) {
      yield GOOD[0];
      caller.abort(new Error('left'));
      await once(closed, 'abort');
    });
    await expect(ask({ signal: caller.signal })).rejects.toThrow('left');
    await expect
      .poll(() => calls[0].closed.aborted, { timeout: 20_000 })
      .toBe(true);
  });
});

describe('transcription', () => {
  const env = { SPEECH_MODEL_NAME: 'listener', MODEL_API_KEY: 'key' };

  it('sends a named WAV file and asks for Simplified Chinese', async () => {
    const { transcribe, calls } = await setUp(
      { status: 200, body: { text: ' 你好 ' } },
      { env },
    );
    expect(await transcribe('zh')).toBe('你好');

    const [{ path, headers, body }] = calls;
    const form = await new Response(body, { headers }).formData();
    expect(path).toBe('/v1/audio/transcriptions');
    expect(headers.authorization).toBe('Bearer key');
    expect(form.get('file')).toMatchObject({ name: 'speech.wav', size: 3 });
    expect(form.get('model')).toBe('listener');
    expect(form.get('language')).toBe('zh');
    expect(form.get('prompt')).toContain('简体');
  });

  it("keeps the text model's key from another speech host", async () => {
    let authorization = 'not called';
    const speech = await startMockProvider(({ headers }) => {
      authorization = headers.authorization;
      return { status: 200, body: { text: 'はい' } };
    });
    onTestFinished(speech.close);
    const { transcribe } = await setUp([], {
      env: { ...env, SPEECH_BASE_URL: speech.url },
    });
    expect(await transcribe()).toBe('はい');
    expect(authorization).toBeUndefined();
  });

  it.each([
    ['unavailable', { status: 404, body: {} }, { env }],
    ['unavailable', { status: 200, body: '<p>Sign in</p>' }, { env }],
    ['timeout', () => new Promise(() => {}), { env, patienceMs: 200 }],
    ['speech_unavailable', [], {}],
  ])('ends as %s (%#)', async (code, answer, options) => {
    const { transcribe } = await setUp(answer, options);
    await expect(transcribe()).rejects.toMatchObject({ code });
  });
});
