import type pg from 'pg';

/**
 * A parameter whose value the planner cannot see, so that it keeps one plan.
 * Planning these queries afresh takes longer than running them.
 */
export const opaque = (parameter: string) => `(SELECT ${parameter})`;

export const keyIsIn = (parameter: string) =>
  `key = ANY(${opaque(`${parameter}::text[]`)}::text[])`;

export function preparedQuery<
  Row extends pg.QueryResultRow,
  Values extends unknown[],
>(name: string, text: string) {
  return async (pool: pg.Pool, ...values: Values): Promise<Row[]> => {
    const { rows } = await pool.query<Row, unknown[]>({ name, text, values });
    return rows;
  };
}
