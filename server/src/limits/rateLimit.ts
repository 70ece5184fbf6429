import { getConnInfo } from '@hono/node-server/conninfo';
import { createMiddleware } from 'hono/factory';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/apiError';
import { callerAddress } from './callerAddress';
import { serverBusy } from './liveLimit';
import { createPseudonym } from './pseudonyms';

interface Allowance {
  name: string;
  calls: number;
  perSeconds: number;
}

/** Makes per-address limits that all processes on one database share. */
export function createRateLimits(pool: pg.Pool, trustedProxyHops: number) {
  const pseudonym = createPseudonym(pool);

  return ({ name, calls, perSeconds }: Allowance) => {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_counters',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: calls,
      duration: perSeconds,
      // A caller over the limit is turned away without asking the database.
      inMemoryBlockOnConsumed: calls + 1,
    });

    return createMiddleware(async (c, next) => {
      const address = callerAddress(
        getConnInfo(c).remote.address ?? '',
        c.req.header('X-Forwarded-For'),
        trustedProxyHops,
      );
      try {
        await limiter.consume(await pseudonym(address));
      } catch (rejection) {
        // What cannot be counted is not let in: the limits guard a paid key.
        if (!(rejection instanceof RateLimiterRes)) throw serverBusy();
        throw new ApiError(
          'rate_limited',
          'Too many requests from this network.',
          Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        );
      }
      await next();
    });
  };
}
