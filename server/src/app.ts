import { Hono } from 'hono';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import { ApiError } from './http/apiError';
import { replyWithError } from './http/errors';
import { replyHeaders } from './http/replyHeaders';
import { requestLog, type NodeEnv } from './http/requestLog';
import { liveLimit } from './limits/liveLimit';
import { createRateLimits } from './limits/rateLimit';
import type { ModelGateway } from './model/gateway';
import type { Gazetteer } from './places/gazetteer';
import { geocodeRoutes } from './routes/geocode';
import { healthRoutes } from './routes/health';
import { photoRoutes } from './routes/photo';
import { reportRoutes } from './routes/report';
import { routeRoutes } from './routes/route';
import { translateRoutes } from './routes/translate';
import { createUploadGate } from './uploads/uploadGate';

interface Dependencies {
  config: Config;
  pool: pg.Pool;
  gateway: ModelGateway;
  gazetteer: Gazetteer;
  log: Logger;
}

export function createApp({
  config,
  pool,
  gateway,
  gazetteer,
  log,
}: Dependencies) {
  const admit = createUploadGate(config);
  const rateLimit = createRateLimits(pool, config.trustedProxyHops);
  const aiCalls = rateLimit({
    name: 'ai',
    calls: config.aiCallsPerHour,
    perSeconds: 3600,
  });
  const geocodeCalls = rateLimit({
    name: 'geocode',
    calls: config.geocodeCallsPerMinute,
    perSeconds: 60,
  });

  return new Hono<NodeEnv>()
    .use(requestLog(log), replyHeaders)
    .post('/route', liveLimit(config.maxLiveRoutes))
    .on('POST', ['/route', '/translate', '/photo', '/report'], aiCalls)
    .get('/geocode', geocodeCalls)
    .route('/route', routeRoutes(gateway, gazetteer, admit))
    .route('/translate', translateRoutes(gateway, admit))
    .route('/photo', photoRoutes(gateway, admit))
    .route('/report', reportRoutes(gateway, admit))
    .route('/geocode', geocodeRoutes(gazetteer))
    .route('/health', healthRoutes(gazetteer))
    .notFound(() => {
      throw new ApiError('not_found', 'There is no such endpoint.');
    })
    .onError(replyWithError);
}
