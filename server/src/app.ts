import { Hono } from 'hono';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import { ApiError } from './http/apiError';
import { replyWithError } from './http/errors';
import { requestLog, type NodeEnv } from './http/requestLog';
import type { ModelGateway } from './model/gateway';
import { photoRoutes } from './routes/photo';
import { reportRoutes } from './routes/report';
import { translateRoutes } from './routes/translate';
import { createUploadGate } from './uploads/uploadGate';

interface Dependencies {
  config: Config;
  pool: pg.Pool;
  gateway: ModelGateway;
  log: Logger;
}

export function createApp({ config, gateway, log }: Dependencies) {
  const admit = createUploadGate(config);

  return new Hono<NodeEnv>()
    .use(requestLog(log))
    .route('/translate', translateRoutes(gateway, admit))
    .route('/photo', photoRoutes(gateway, admit))
    .route('/report', reportRoutes(gateway, admit))
    .notFound(() => {
      throw new ApiError('not_found', 'There is no such endpoint.');
    })
    .onError(replyWithError);
}
