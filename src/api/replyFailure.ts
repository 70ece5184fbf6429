import {
  errorReplySchema,
  refusalReplySchema,
  type ErrorCode,
} from '@temavia/contract';
import { Failure, type FailureReason } from '../domain/failure';

const REASON_BY_CODE: Record<ErrorCode, FailureReason> = {
  invalid_request: 'invalid',
  no_speech: 'noSpeech',
  not_found: 'unavailable',
  too_large: 'tooLarge',
  rate_limited: 'rateLimited',
  internal: 'unavailable',
  unavailable: 'unavailable',
  busy: 'busy',
  budget_spent: 'budgetSpent',
  speech_unavailable: 'speechUnavailable',
  places_unavailable: 'unavailable',
  timeout: 'timeout',
};

/** What a proxy in front of our server may answer in its own words. */
const REASON_BY_STATUS: Record<number, FailureReason> = {
  413: 'tooLarge',
  429: 'rateLimited',
  500: 'unavailable',
  502: 'unavailable',
  503: 'busy',
  504: 'timeout',
};

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Explains any reply other than the one that was asked for. */
export function replyFailure(status: number, body: string): Failure {
  const json = parseJson(body);
  if (refusalReplySchema.safeParse(json).success) return new Failure('refused');
  const error = errorReplySchema.safeParse(json);
  if (error.success) return new Failure(REASON_BY_CODE[error.data.code]);
  // What is not JSON at all never came from our server: a Wi-Fi login page, say.
  return new Failure(
    REASON_BY_STATUS[status] ??
      (json === undefined ? 'offline' : 'unavailable'),
  );
}
