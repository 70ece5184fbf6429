import { createHmac, randomBytes } from 'node:crypto';
import type pg from 'pg';
import { today } from './utcDay';

/** Stands for an address until the end of the day, in every process alike. */
type Pseudonym = (address: string) => Promise<string>;

const FIRST_SALT_WINS = `
  INSERT INTO daily_salt (day, salt) VALUES ($1, $2)
  ON CONFLICT (day) DO UPDATE SET day = excluded.day
  RETURNING salt`;

export function createPseudonym(pool: pg.Pool): Pseudonym {
  let current: { day: string; salt: Buffer } | undefined;

  return async address => {
    const day = today();
    if (current?.day !== day) {
      const { rows } = await pool.query(FIRST_SALT_WINS, [
        day,
        randomBytes(32),
      ]);
      current = { day, salt: rows[0].salt };
    }
    return createHmac('sha256', current.salt)
      .update(address)
      .digest('base64url');
  };
}

/** Once its salt is gone, nobody can tell which address a counter was for. */
export async function forgetPastCallers(pool: pg.Pool): Promise<void> {
  await pool.query('DELETE FROM daily_salt WHERE day < $1', [today()]);
  await pool.query('DELETE FROM rate_counters WHERE expire < $1', [Date.now()]);
}
