import PQueue from 'p-queue';
import { z } from 'zod';
import { ApiError } from '../http/apiError';
import type { TokenBudget } from '../limits/tokenBudget';
import { metered } from './metered';
import {
  MalformedReply,
  type Model,
  type ModelCall,
  type SpeechCall,
  type TaskName,
} from './model';
import { readReply, type FieldListener } from './readReply';
import { audioTokens, promptTokens } from './tokenEstimate';

/** A call whose schema lists the reply's fields, all but `accepted`. */
export interface Question<
  Schema extends z.ZodObject = z.ZodObject,
> extends Omit<ModelCall, 'onUsage'> {
  replySchema: Schema;
}

/** Gathers the cost of the calls made under one reservation. */
export interface Allowance {
  meters: (() => number)[];
}

/** The one way to the model: every call is queued and counted. */
export interface ModelGateway {
  /** A whole, valid reply. Malformed output is asked for once more. */
  ask<Schema extends z.ZodObject>(
    question: Question<Schema>,
  ): Promise<z.output<Schema>>;
  /** Reserves once for all of `work`'s calls, so that it can always finish. */
  withAllowance(
    expectedTokens: number,
    work: (allowance: Allowance) => Promise<void>,
  ): Promise<void>;
  /** One attempt that reports each field, unvalidated, as it is written. */
  stream(
    question: Question & { allowance: Allowance },
    onField: FieldListener,
  ): Promise<void>;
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

const acceptedSchema = z.boolean();

/** A model bound to a grammar can decline only through a field. */
const declinable = (question: Question): ModelCall => ({
  ...question,
  replySchema: z.object({
    accepted: acceptedSchema,
    ...question.replySchema.shape,
  }),
});

export function createModelGateway(
  model: Model,
  { slots, budget }: { slots: number; budget?: TokenBudget },
): ModelGateway {
  const queue = new PQueue({ concurrency: slots });

  const inTurn = <Result>(
    { task, signal }: Pick<ModelCall, 'task' | 'signal'>,
    work: () => Promise<Result>,
  ) => queue.add(work, { priority: PRIORITY[task], signal });

  const withAllowance: ModelGateway['withAllowance'] = async (tokens, work) => {
    const settle = await budget?.reserve(tokens);
    const meters: Allowance['meters'] = [];
    try {
      await work({ meters });
    } finally {
      await settle?.(meters.reduce((sum, used) => sum + used(), 0));
    }
  };

  const stream: ModelGateway['stream'] = (
    { allowance, ...question },
    onField,
  ) => {
    const { chunks, usedTokens } = metered(model, declinable(question));
    allowance.meters.push(usedTokens);
    return inTurn(question, () => readReply(chunks, onField));
  };

  const askOnce: ModelGateway['ask'] = async question => {
    const fields = new Map<string, unknown>();
    const tokens = promptTokens(question) + question.maxOutputTokens;
    await withAllowance(tokens, allowance =>
      stream({ ...question, allowance }, (key, value) =>
        fields.set(key, value),
      ),
    );
    const reply = question.replySchema.safeParse(Object.fromEntries(fields));
    if (!reply.success) throw new MalformedReply();
    return reply.data;
  };

  return {
    withAllowance,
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
      // Speech is billed by its length, so the estimate stands.
      await budget?.reserve(audioTokens(call.wav));
      return inTurn({ ...call, task: 'translation' }, () => transcribe(call));
    },
  };
}
