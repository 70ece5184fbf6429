import type { HttpBindings } from '@hono/node-server';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { errorCodeOf } from './errors';

export type NodeEnv = { Bindings: HttpBindings };

/**
 * One line when a response ends. It holds the matched route, never the URL,
 * and an error's code, never its message: both can carry a learner's text.
 */
export function requestLog(log: Logger) {
  return createMiddleware<NodeEnv>(async (c, next) => {
    const start = performance.now();
    const { outgoing } = c.env;
    outgoing.once('close', () => {
      const code = outgoing.writableEnded
        ? c.error && errorCodeOf(c.error)
        : 'disconnected';
      log[code === 'internal' ? 'error' : 'info']({
        route: `${c.req.method} ${routePath(c, -1)}`,
        status: outgoing.headersSent ? outgoing.statusCode : undefined,
        ms: Math.round(performance.now() - start),
        code,
      });
    });
    await next();
  });
}
