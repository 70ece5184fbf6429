import { finished } from 'node:stream';
import { createMiddleware } from 'hono/factory';
import { ApiError } from '../http/apiError';
import type { NodeEnv } from '../http/requestLog';

const RETRY_SECONDS = 10;

export const serverBusy = () =>
  new ApiError('busy', 'The server is busy. Try again shortly.', RETRY_SECONDS);

/** Caps the responses that this process has open, streamed ones included. */
export function liveLimit(most: number) {
  let live = 0;
  return createMiddleware<NodeEnv>(async (c, next) => {
    if (live >= most) throw serverBusy();
    live += 1;
    finished(c.env.outgoing, () => (live -= 1));
    await next();
  });
}
