import { createMiddleware } from 'hono/factory';

export const replyHeaders = createMiddleware((c, next) => {
  // Android's HTTP cache would keep typed cities on disk, past Erase all.
  c.header('Cache-Control', 'no-store');
  // iOS holds back the start of a stream to guess its type.
  c.header('X-Content-Type-Options', 'nosniff');
  return next();
});
