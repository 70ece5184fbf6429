import type { CityMatch, Language } from '@temavia/contract';
import type pg from 'pg';
import { cityKey, withoutCitySuffix } from './cityKeys';
import { citiesStartingWith } from './cityQueries';
import { describeCity } from './describeCity';

export async function findCity(
  pool: pg.Pool,
  query: string,
  lang: Language,
): Promise<CityMatch | null> {
  const key = cityKey(query);
  if (key === '') return null;
  const wholeKey = cityKey(withoutCitySuffix(query));
  const hits = await citiesStartingWith(pool, key, wholeKey);
  const [best, ...alternatives] = hits
    .map(hit => {
      const exact = hit.key === key || hit.key === wholeKey;
      const score = hit.prominence + (exact ? 1.5 : 0) + (hit.isMain ? 1 : 0);
      return { ...hit, exact, score };
    })
    .sort((a, b) => b.score - a.score)
    .filter((hit, at, all) => all.findIndex(({ id }) => id === hit.id) === at)
    .slice(0, 8)
    .map(hit => describeCity(hit, query, lang));
  return best ? { ...best, alternatives } : null;
}
