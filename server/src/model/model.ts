import type { Language, StreamErrorCode } from '@temavia/contract';
import type { z } from 'zod';

export type TaskName =
  'syllabus' | 'stops' | 'translation' | 'photo' | 'report';

export interface ModelCall {
  task: TaskName;
  /** Fixed on the server: never holds a learner's text. */
  instructions: string;
  /** Sent as JSON, so that a learner's text stays data. */
  input: unknown;
  replySchema: z.ZodObject;
  maxOutputTokens: number;
  jpeg?: Uint8Array;
  signal: AbortSignal;
  /** Called with the provider's own count, where it gives one. */
  onUsage?(usage: TokenUsage): void;
}

export interface TokenUsage {
  inputTokens: number;
  outputTokens: number;
}

export interface SpeechCall {
  wav: Uint8Array;
  language: Language;
  signal: AbortSignal;
}

export interface Model {
  /** Yields the reply's JSON text as it is written. */
  write(call: ModelCall): AsyncIterable<string>;
  /** Absent when no speech model is configured. */
  transcribe?(call: SpeechCall): Promise<string>;
}

export class ModelError extends Error {
  constructor(
    readonly code: StreamErrorCode,
    /** For the operator's model check. It is never sent to a caller. */
    readonly providerStatus?: number,
  ) {
    super(`The model call ended as ${code}`);
  }
}

/** The model answered, but not in the shape asked for: worth one more try. */
export class MalformedReply extends ModelError {
  constructor() {
    super('unavailable');
  }
}

export const isRefusal = (error: unknown) =>
  error instanceof ModelError && error.code === 'refused';
