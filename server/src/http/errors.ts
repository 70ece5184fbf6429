import {
  ERROR_STATUS,
  REFUSAL_STATUS,
  type ErrorCode,
  type ErrorReply,
} from '@temavia/contract';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ModelError } from '../model/model';
import { ApiError } from './apiError';

const MODEL_MESSAGES = {
  busy: 'The model is busy. Try again shortly.',
  timeout: 'The model took too long to answer.',
  unavailable: 'The model gave no usable answer.',
};

function publicError(error: unknown): ApiError | 'refused' {
  if (error instanceof ApiError) return error;
  if (error instanceof ModelError) {
    return error.code === 'refused'
      ? error.code
      : new ApiError(error.code, MODEL_MESSAGES[error.code]);
  }
  // Hono's validator throws this for broken JSON and broken multipart.
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError(
      'invalid_request',
      'body: is not the JSON or form data that Content-Type announces',
    );
  }
  return new ApiError('internal', 'The server failed to handle the request.');
}

export function errorCodeOf(error: unknown): ErrorCode | 'refused' {
  const known = publicError(error);
  return known === 'refused' ? known : known.code;
}

export function replyWithError(error: unknown, c: Context): Response {
  const known = publicError(error);
  if (known === 'refused') return c.json({ refused: true }, REFUSAL_STATUS);

  const { code, message, retryAfterSeconds } = known;
  if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
  return c.json({ code, message } satisfies ErrorReply, ERROR_STATUS[code]);
}
