export type FailureReason =
  | 'offline'
  | 'timeout'
  | 'refused'
  | 'busy'
  | 'rateLimited'
  | 'budgetSpent'
  | 'unavailable'
  | 'invalid'
  | 'tooLarge'
  | 'noSpeech'
  | 'speechUnavailable'
  | 'storageFull'
  | 'storageFailed'
  | 'storageNewer'
  | 'eraseUnfinished'
  | 'unexpected';

/** An error that the app can explain to the learner. */
export class Failure extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly cause?: unknown,
  ) {
    super(cause instanceof Error ? `${reason}: ${cause.message}` : reason);
  }
}

export function failureReason(error: unknown): FailureReason {
  return error instanceof Failure ? error.reason : 'unexpected';
}

const DISK_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space|not enough space|out of space|NSCocoaErrorDomain:640|quota/i;

/** For `.catch` on a database or file operation. */
export function throwStorageFailure(error: unknown): never {
  if (error instanceof Failure) throw error;
  const { code = '', message = error } = Object(error) as Record<
    string,
    unknown
  >;
  throw new Failure(
    DISK_FULL.test(`${code} ${message}`) ? 'storageFull' : 'storageFailed',
    error,
  );
}
