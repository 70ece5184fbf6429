import type { ErrorCode } from '@temavia/contract';

/** An error whose code and message are safe to send to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
