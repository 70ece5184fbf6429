import type { CityMatch, Language } from '@temavia/contract';
import type pg from 'pg';
import { foldedWords } from '../fold';
import { romanize } from '../romanize';
import { cityKey, isLatinKey, withoutCitySuffix } from './cityKeys';
import { citiesNamed, citiesStartingWith, type CityHit } from './cityQueries';
import { describeCity } from './describeCity';
import { nearSpellings } from './nearSpellings';
import { qualifierFit, splitQuery } from './qualifiers';

type Candidate = CityHit & { exact: boolean };

const SUGGESTIONS = 8;

// Weights are logarithms: a whole name counts as a hundred times the population.
const EXACT_BONUS = 2;
const FIRST_WORDS_BONUS = 1;
const HOME_BONUS = 0.5;

/** A learner more often means a namesake where their own language is spoken. CA.10 is Quebec. */
const HOMELANDS: Record<Language, string[]> = {
  en: ['US', 'GB', 'CA', 'AU', 'NZ', 'IE'],
  zh: ['CN', 'TW', 'HK', 'MO', 'SG'],
  ja: ['JP'],
  ko: ['KR'],
  fr: ['FR', 'BE', 'CH', 'LU', 'MC', 'CA.10'],
  de: ['DE', 'AT', 'CH', 'LI', 'LU'],
};

const asSuggestion = (hit: CityHit): Candidate => ({ ...hit, exact: false });

const spaced = (name: string) => `${foldedWords(name).join(' ')} `;

/** Keys run words together; this minds the gaps. */
const opensWith = ({ spellings }: CityHit, words: string) =>
  spellings.split('\t').some(name => spaced(name).startsWith(words));

async function byName(pool: pg.Pool, query: string): Promise<Candidate[]> {
  const keys = [cityKey(query), cityKey(withoutCitySuffix(query))] as const;
  const hits = await citiesStartingWith(pool, ...keys);
  return hits.map(hit => ({ ...hit, exact: keys.includes(hit.key) }));
}

async function byQualifiedName(pool: pg.Pool, query: string) {
  const splits = splitQuery(query);
  const keys = splits.map(({ key }) => key);
  const hits = keys.length > 0 ? await citiesNamed(pool, keys) : [];
  const readings = splits.flatMap(({ key, qualifier, isMarked }) =>
    hits
      .filter(hit => hit.key === key)
      .map(hit => ({ hit, isMarked, fit: qualifierFit(hit, qualifier) })),
  );
  return {
    fitting: readings
      .filter(({ fit }) => fit !== 'none')
      .map(({ hit, fit }) => ({ ...hit, exact: fit === 'whole' })),
    /** "Kyoto, Kansai": the name is known, but not what follows it. */
    unconfirmed: readings
      .filter(({ isMarked }) => isMarked)
      .map(({ hit }) => asSuggestion(hit)),
  };
}

async function byLikeness(pool: pg.Pool, query: string) {
  const name = query.replace(/[,(].*/s, '');
  const [key, latinKey] = [cityKey(name), cityKey(romanize(name))];
  const hits = await (latinKey === key
    ? nearSpellings(pool, key)
    : citiesNamed(pool, [latinKey]));
  return hits.map(asSuggestion);
}

async function candidatesFor(pool: pg.Pool, query: string) {
  const named = await byName(pool, query);
  if (named.some(({ exact }) => exact)) return named;

  const { fitting, unconfirmed } = await byQualifiedName(pool, query);
  const typed = spaced(query).trimEnd();
  if (fitting.length > 0 || named.some(city => opensWith(city, typed))) {
    return [...named, ...fitting];
  }
  const guesses =
    unconfirmed.length > 0 ? unconfirmed : await byLikeness(pool, query);
  return [...named, ...guesses];
}

function shortlist(candidates: Candidate[], query: string, lang: Language) {
  const words = spaced(query);
  const nameBonus = (city: Candidate) =>
    city.exact ? EXACT_BONUS : opensWith(city, words) ? FIRST_WORDS_BONUS : 0;
  // At home a city goes by its main name, or by one in the home script.
  const homeBonus = ({ countryCode, regionCode, isMain, key }: Candidate) =>
    [countryCode, `${countryCode}.${regionCode}`].some(code =>
      HOMELANDS[lang].includes(code),
    ) &&
    (isMain || !isLatinKey(key))
      ? HOME_BONUS
      : 0;
  const ranked = candidates
    .map(city => ({
      city,
      score: city.weight + nameBonus(city) + homeBonus(city),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ city }) => city)
    .filter(
      (city, at, all) => all.findIndex(({ id }) => id === city.id) === at,
    );
  // A village typed in full stays on the list, however many cities start so.
  const firstExact = ranked.findIndex(({ exact }) => exact);
  const last = Math.max(SUGGESTIONS - 1, firstExact);
  return ranked.filter((_, at) => at < SUGGESTIONS - 1 || at === last);
}

export async function findCity(
  pool: pg.Pool,
  query: string,
  lang: Language,
): Promise<CityMatch | null> {
  if (cityKey(query) === '') return null;
  const candidates = await candidatesFor(pool, query);
  const [best, ...alternatives] = shortlist(candidates, query, lang).map(city =>
    describeCity(city, query, lang),
  );
  return best ? { ...best, alternatives } : null;
}
