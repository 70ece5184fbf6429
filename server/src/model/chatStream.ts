import { pipeline, Transform, type Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';
import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import { isRefusal, ModelError, type ModelCall } from './model';
import { failureIn } from './provider';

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

interface Listeners extends Pick<ModelCall, 'onUsage'> {
  /** The model wrote or reasoned something other than blanks. */
  onLife(): void;
}

const PIECE_CHARACTERS = 80;

function textIn(data: string, { onUsage, onLife }: Listeners): string {
  const frame: Frame = JSON.parse(data);
  if (frame.error) throw failureIn(frame);

  const { delta, finish_reason } = frame.choices?.[0] ?? {};
  if (delta?.refusal || finish_reason?.startsWith('content_filter')) {
    throw new ModelError('refused');
  }
  const counted = frame.usage && usageSchema.safeParse(frame.usage).data;
  if (counted) onUsage?.(counted);

  const text = delta?.content ?? '';
  const reasoning = delta?.reasoning ?? delta?.reasoning_content;
  if (text.trim() || reasoning?.trim()) onLife();
  return text;
}

/**
 * Yields a streamed reply's text. Passing each token on by itself costs more
 * than reading it, so tokens gather until one of them may close an object.
 */
export async function* readChatStream(body: Readable, listeners: Listeners) {
  const decoder = new StringDecoder('utf8');
  let gathered = '';
  const parser = createParser({
    onEvent({ data }) {
      if (data !== '' && data !== '[DONE]') gathered += textIn(data, listeners);
    },
  });

  // Held outside the stream, which drops its buffer when it fails.
  const pieces: string[] = [];
  const rest = () => [...pieces, gathered].filter(Boolean);
  const reader = new Transform({
    readableObjectMode: true,
    transform(bytes, _encoding, done) {
      try {
        parser.feed(decoder.write(bytes));
      } catch (error) {
        return done(error as Error);
      }
      if (gathered.length >= PIECE_CHARACTERS || gathered.includes('}')) {
        pieces.push(gathered);
        gathered = '';
        this.push(pieces);
      }
      done();
    },
  });

  try {
    for await (const due of pipeline(body, reader, () => {})) {
      yield* (due as string[]).splice(0);
    }
  } catch (error) {
    // Text before a failure is still good, but text before a refusal is not.
    if (!isRefusal(error)) yield* rest();
    throw error;
  }
  yield* rest();
}
