import { createParser } from 'eventsource-parser';
import { APIError } from 'openai';
import { z } from 'zod';
import { isRefusal, ModelError, type ModelCall } from './model';

/** Compatible servers leave out much that OpenAI's own types promise. */
interface Frame {
  choices?: {
    finish_reason?: string | null;
    delta?: Partial<
      Record<
        'content' | 'refusal' | 'reasoning' | 'reasoning_content',
        string | null
      >
    >;
  }[];
  usage?: object | null;
  error?: object;
}

const usageSchema = z
  .object({
    prompt_tokens: z.int().positive(),
    completion_tokens: z.int().nonnegative(),
  })
  .transform(usage => ({
    inputTokens: usage.prompt_tokens,
    outputTokens: usage.completion_tokens,
  }));

function readFrame(data: string, onUsage: ModelCall['onUsage']) {
  const { choices, usage, error }: Frame = JSON.parse(data);
  if (error) throw new APIError(undefined, error, undefined, undefined);

  const { delta, finish_reason } = choices?.[0] ?? {};
  if (delta?.refusal || finish_reason?.startsWith('content_filter')) {
    throw new ModelError('refused');
  }
  const counted = usage && usageSchema.safeParse(usage).data;
  if (counted) onUsage?.(counted);
  return delta;
}

/**
 * Yields what each read from the network adds to a streamed reply, so a busy
 * process takes many frames at a time. The `openai` library's own reader copies
 * and awaits every frame several times, and falls behind at 100 routes.
 */
export async function* readChatStream(
  { body }: Response,
  onUsage: ModelCall['onUsage'],
) {
  const decoder = new TextDecoder();
  const frames: string[] = [];
  const parser = createParser({
    onEvent({ data }) {
      if (data !== '' && data !== '[DONE]') frames.push(data);
    },
  });

  for await (const bytes of body ?? []) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    const added = { text: '', reasoning: '' };
    try {
      for (const data of frames.splice(0)) {
        const delta = readFrame(data, onUsage);
        added.text += delta?.content ?? '';
        added.reasoning += delta?.reasoning ?? delta?.reasoning_content ?? '';
      }
    } catch (error) {
      // Text before a failure is still good, but text before a refusal is not.
      if (!isRefusal(error)) yield added;
      throw error;
    }
    yield added;
  }
}
