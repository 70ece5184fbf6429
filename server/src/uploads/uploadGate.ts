import { LIMITS } from '@temavia/contract';
import { Semaphore, withTimeout } from 'async-mutex';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../http/apiError';

/** Makes the middleware that admits and reads a body of at most `maxBytes`. */
export type UploadGate = (maxBytes: number) => MiddlewareHandler;

interface UploadLimits {
  /** Counted in photos of the largest size. Smaller bodies take less room. */
  maxLiveUploads: number;
  waitMs?: number;
  receiveMs?: number;
}

const BYTES_PER_UNIT = 50_000;
const RETRY_AFTER_SECONDS = 5;

const unitsOf = (bytes: number) => Math.round(bytes / BYTES_PER_UNIT);

const tooLarge = (maxBytes: number) =>
  new ApiError('too_large', `body: must be at most ${maxBytes} bytes`);

/** Leaves the body in Hono's cache, where validators find it. */
async function receive(c: Context, maxBytes: number, withinMs: number) {
  const limited = bodyLimit({
    maxSize: maxBytes,
    onError: () => Promise.reject(tooLarge(maxBytes)),
  });
  let timer: NodeJS.Timeout | undefined;
  const deadline = new Promise((_, reject) => {
    const late = () => new ApiError('timeout', 'The upload took too long.');
    timer = setTimeout(() => reject(late()), withinMs);
  });

  try {
    const read = limited(c, async () => void (await c.req.arrayBuffer()));
    await Promise.race([read, deadline]);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', 'body: ended before it was complete');
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Bounds the memory that request bodies take. A body waits unread until there
 * is room for it, and keeps its room until it has been answered.
 */
export function createUploadGate({
  maxLiveUploads,
  waitMs = 20_000,
  receiveMs = 25_000,
}: UploadLimits): UploadGate {
  const capacity = maxLiveUploads * unitsOf(LIMITS.imageBytes);
  const room = withTimeout(
    new Semaphore(capacity),
    waitMs,
    new ApiError(
      'busy',
      'Too many uploads are in progress. Try again shortly.',
      RETRY_AFTER_SECONDS,
    ),
  );

  return maxBytes => async (c, next) => {
    const bytes = Number(c.req.header('Content-Length') ?? maxBytes);
    if (bytes > maxBytes) throw tooLarge(maxBytes);

    const handle = () => receive(c, maxBytes, receiveMs).then(next);
    // Typed text never waits behind photos.
    if (bytes < BYTES_PER_UNIT) return handle();
    return room.runExclusive(handle, Math.min(unitsOf(bytes), capacity));
  };
}
