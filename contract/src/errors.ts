import { z } from 'zod';

/** Every error that the server sends, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  no_speech: 400,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 502,
  busy: 503,
  budget_spent: 503,
  speech_unavailable: 503,
  places_unavailable: 503,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const REFUSAL_STATUS = 422;
export const refusalReplySchema = z.object({ refused: z.literal(true) });
