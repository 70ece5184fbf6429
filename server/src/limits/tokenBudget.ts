import type pg from 'pg';
import { ApiError } from '../http/apiError';
import { secondsLeftToday, today } from './utcDay';

/** Replaces a reservation with the number of tokens really used. */
type Settle = (usedTokens: number) => Promise<void>;

export interface TokenBudget {
  reserve(tokens: number): Promise<Settle>;
}

const RESERVE = `
  INSERT INTO token_spend AS spend (day, tokens)
  SELECT $1, $2::bigint WHERE $2::bigint <= $3::bigint
  ON CONFLICT (day) DO UPDATE SET tokens = spend.tokens + excluded.tokens
  WHERE spend.tokens + excluded.tokens <= $3::bigint`;

const CORRECT = 'UPDATE token_spend SET tokens = tokens + $2 WHERE day = $1';

/**
 * While PostgreSQL is away, calls go uncounted so that running routes finish.
 * That is bounded: the rate limit admits no new request meanwhile.
 */
export function createTokenBudget(
  pool: pg.Pool,
  tokensPerDay: number,
): TokenBudget {
  const tryQuery = (sql: string, values: unknown[]) =>
    pool.query(sql, values).catch(() => null);

  return {
    async reserve(tokens) {
      const day = today();
      const reserved = await tryQuery(RESERVE, [day, tokens, tokensPerDay]);
      if (reserved?.rowCount === 0) {
        throw new ApiError(
          'budget_spent',
          "Today's AI budget is spent.",
          secondsLeftToday(),
        );
      }
      return async usedTokens => {
        if (reserved) await tryQuery(CORRECT, [day, usedTokens - tokens]);
      };
    },
  };
}
