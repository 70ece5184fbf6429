import type pg from 'pg';
import { ApiError } from '../http/apiError';
import { serverBusy } from './liveLimit';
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

export function createTokenBudget(
  pool: pg.Pool,
  tokensPerDay: number,
): TokenBudget {
  return {
    async reserve(tokens) {
      const day = today();
      const reserved = await pool
        .query(RESERVE, [day, tokens, tokensPerDay])
        .catch(() => Promise.reject(serverBusy()));
      if (reserved.rowCount === 0) {
        throw new ApiError(
          'budget_spent',
          "Today's AI budget is spent.",
          secondsLeftToday(),
        );
      }
      return async usedTokens => {
        // If PostgreSQL is away, the answer is still good and the estimate stands.
        await pool.query(CORRECT, [day, usedTokens - tokens]).catch(() => {});
      };
    },
  };
}
