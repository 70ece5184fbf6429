import { Hono } from 'hono';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import { ApiError } from './http/apiError';
import { replyWithError } from './http/errors';
import { requestLog, type NodeEnv } from './http/requestLog';
import type { ModelGateway } from './model/gateway';

interface Dependencies {
  config: Config;
  pool: pg.Pool;
  gateway: ModelGateway;
  log: Logger;
}

export function createApp({ log }: Dependencies) {
  return new Hono<NodeEnv>()
    .use(requestLog(log))
    .notFound(() => {
      throw new ApiError('not_found', 'There is no such endpoint.');
    })
    .onError(replyWithError);
}
