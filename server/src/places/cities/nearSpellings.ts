import { distance } from 'fastest-levenshtein';
import type pg from 'pg';
import { citiesNamed, largeCityKeys, type CityHit } from './cityQueries';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Shorter names lie one slip apart by chance; other scripts are not typed by the letter. */
const CORRECTABLE = /^[a-z]{5,24}$/;
const LONG_NAME = 8;
const TRUSTED_LETTERS = 3;

/** Every spelling with one letter dropped, added, changed or swapped. */
function oneSlipFrom(key: string): string[] {
  return Array.from({ length: key.length + 1 }, (_, at) => {
    const [start, rest] = [key.slice(0, at), key.slice(at)];
    return [
      start + rest.slice(1),
      start + rest.slice(1, 2) + rest.slice(0, 1) + rest.slice(2),
      // People rarely get the first letter wrong.
      ...(at === 0 ? [] : LETTERS).flatMap(letter => [
        start + letter + rest,
        start + letter + rest.slice(1),
      ]),
    ];
  }).flat();
}

/** Cities one slip away, or else large cities spelled by ear ("Edinborough"). */
export async function nearSpellings(
  pool: pg.Pool,
  key: string,
): Promise<CityHit[]> {
  if (!CORRECTABLE.test(key)) return [];
  const slips = await citiesNamed(pool, oneSlipFrom(key));
  // A slip away from a name that few use is a coincidence.
  const likely = slips.filter(hit => hit.isMain || hit.weight >= 5);
  if (likely.length > 0 || key.length < LONG_NAME) return likely;

  const alike = await largeCityKeys(pool, key.slice(0, TRUSTED_LETTERS));
  return citiesNamed(
    pool,
    alike
      .map(row => row.key)
      .filter(other => distance(key, other) <= 0.28 * key.length),
  );
}
