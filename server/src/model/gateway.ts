import PQueue from 'p-queue';
import { z } from 'zod';
import { ApiError } from '../http/apiError';
import type { TokenBudget } from '../limits/tokenBudget';
import { metered, type TokenCount } from './metered';
import {
  MalformedReply,
  type Model,
  type ModelCall,
  type SpeechCall,
  type TaskName,
} from './model';
import { readReply, type FieldListener } from './readReply';
import { audioTokens } from './tokenEstimate';

/** A call whose schema lists the reply's fields, all but `accepted`. */
export interface Question<
  Schema extends z.ZodObject = z.ZodObject,
> extends Omit<ModelCall, 'onUsage'> {
  replySchema: Schema;
}

/** The one way to the model: every call is queued and counted. */
export interface ModelGateway {
  /** A whole, valid reply. Malformed output is asked for once more. */
  ask<Schema extends z.ZodObject>(
    question: Question<Schema>,
  ): Promise<z.output<Schema>>;
  /** One attempt that reports each field, unvalidated, as it is written. */
  stream(question: Question, onField: FieldListener): Promise<void>;
  transcribe(call: SpeechCall): Promise<string>;
  hasWaitingCalls(): boolean;
}

/** Short calls, with someone standing by for the answer, go first. */
const PRIORITY: Record<TaskName, number> = {
  translation: 4,
  photo: 3,
  report: 2,
  stops: 1,
  syllabus: 1,
};

export function createModelGateway(
  model: Model,
  { slots, budget }: { slots: number; budget?: TokenBudget },
): ModelGateway {
  const queue = new PQueue({ concurrency: slots });

  async function inTurn<Result>(
    { task, signal }: Pick<ModelCall, 'task' | 'signal'>,
    tokens: TokenCount,
    work: () => Promise<Result>,
  ): Promise<Result> {
    signal.throwIfAborted();
    const settle = await budget?.reserve(tokens.expected);
    try {
      return await queue.add(work, { priority: PRIORITY[task], signal });
    } finally {
      await settle?.(tokens.used());
    }
  }

  const stream: ModelGateway['stream'] = (question, onField) => {
    const { chunks, tokens } = metered(model, {
      ...question,
      // A model bound to a grammar can decline only through a field.
      replySchema: z.object({
        accepted: z.boolean(),
        ...question.replySchema.shape,
      }),
    });
    return inTurn(question, tokens, () => readReply(chunks, onField));
  };

  const askOnce: ModelGateway['ask'] = async question => {
    const fields = new Map<string, unknown>();
    await stream(question, (key, value) => fields.set(key, value));
    const reply = question.replySchema.safeParse(Object.fromEntries(fields));
    if (!reply.success) throw new MalformedReply();
    return reply.data;
  };

  return {
    stream,
    hasWaitingCalls: () => queue.size > 0,

    ask: question =>
      askOnce(question).catch(error => {
        if (error instanceof MalformedReply) return askOnce(question);
        throw error;
      }),

    async transcribe(call) {
      const transcribe = model.transcribe?.bind(model);
      if (!transcribe) {
        throw new ApiError(
          'speech_unavailable',
          'This server has no speech model. Send text instead.',
        );
      }
      const expected = audioTokens(call.wav);
      return inTurn(
        { task: 'translation', signal: call.signal },
        { expected, used: () => expected },
        () => transcribe(call),
      );
    },
  };
}
