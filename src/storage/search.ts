import type { ReadArgument } from '../device/sql';
import type { Journey, Stop } from '../domain/entities';
import type { RecordItem } from '../domain/record';
import { partHanRuns, searchWords } from '../domain/searchText';
import type { Database } from './database';
import { filedUnder } from './record';
import { placeholders } from './table';
import {
  journeyTable,
  photoQuestionTable,
  reflectionTable,
  stopTable,
  translationTable,
} from './tables';

export type Found =
  RecordItem | ({ kind: 'journey' } & Journey) | ({ kind: 'stop' } & Stop);
export type FoundKind = Found['kind'];

export interface SearchRequest {
  query: string;
  /** One journey's record, or Unfiled. Without it, the whole library. */
  within?: { journeyId: string | null };
  /** How often the learner has asked for more of a kind. */
  extraPages?: Partial<Record<FoundKind, number>>;
}

export interface SearchResults {
  words: string[];
  /** Only the kinds that matched, the latest first in each. */
  groups: { kind: FoundKind; found: Found[]; hasMore: boolean }[];
  /** The journeys that the stops and record items belong to. */
  journeys: Journey[];
}

const PAGE = { first: 5, further: 25 };
const IDS_PER_READ = 500;

const SOURCES = [
  { kind: 'journey', table: journeyTable, order: 'startDate DESC' },
  { kind: 'reflection', table: reflectionTable, order: 'createdAt DESC' },
  { kind: 'translation', table: translationTable, order: 'createdAt DESC' },
  { kind: 'photo', table: photoQuestionTable, order: 'createdAt DESC' },
  {
    kind: 'stop',
    table: stopTable,
    order: '(SELECT startDate FROM journeys WHERE id = journeyId) DESC, rowid',
  },
] as const;

interface Condition {
  where: string;
  args: ReadArgument[];
}

const joined = (operator: string, parts: Condition[]): Condition => ({
  where: `(${parts.map(part => part.where).join(` ${operator} `)})`,
  args: parts.flatMap(part => part.args),
});

// Unlike LIKE, instr has no wildcards; unlike FTS, it needs no word breaks and no new SQLite.
const has = (word: string): Condition => ({
  where: 'instr(searchText, ?)',
  args: [word],
});

const journeyHas = (word: string): Condition => ({
  where: `journeyId IN (SELECT id FROM journeys WHERE ${has(word).where})`,
  args: [word],
});

/** An item holds at least one word itself. Its journey's city or topic may hold the others. */
function matching(kind: FoundKind, words: string[]): Condition {
  if (kind === 'journey' || words.length === 1)
    return joined('AND', words.map(has));
  // A long word is usually a rare one, and rules most rows out before the others are tried.
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  return joined('AND', [
    ...longestFirst.map(word => joined('OR', [journeyHas(word), has(word)])),
    joined('OR', words.map(has)),
  ]);
}

async function readGroup(
  db: Database,
  { kind, table, order }: (typeof SOURCES)[number],
  words: string[],
  { within, extraPages }: SearchRequest,
) {
  const { where, args } = joined('AND', [
    ...(within ? [filedUnder(within.journeyId)] : []),
    matching(kind, words),
  ]);
  const limit = PAGE.first + PAGE.further * (extraPages?.[kind] ?? 0);
  // Sorting row ids, not rows, keeps a word that matches everything cheap.
  const rows = await table.select(
    db,
    `WHERE rowid IN (
      SELECT rowid FROM ${table.name} WHERE ${where} ORDER BY ${order} LIMIT ?
    ) ORDER BY ${order}`,
    [...args, limit + 1],
  );
  return {
    kind,
    found: rows.slice(0, limit).map(row => ({ kind, ...row }) as Found),
    hasMore: rows.length > limit,
  };
}

async function readJourneysOf(db: Database, found: Found[]) {
  const ids = [
    ...new Set(
      found.flatMap(item => (item.kind !== 'journey' && item.journeyId) || []),
    ),
  ];
  const journeys: Journey[] = [];
  while (ids.length > 0) {
    const some = ids.splice(0, IDS_PER_READ);
    const clauses = `WHERE id IN (${placeholders(some)})`;
    journeys.push(...(await journeyTable.select(db, clauses, some)));
  }
  return journeys;
}

export async function search(
  db: Database,
  request: SearchRequest,
): Promise<SearchResults> {
  const words = searchWords(request.query);
  if (words.length === 0) return { words, groups: [], journeys: [] };

  const sources = SOURCES.filter(
    ({ kind }) => !request.within || (kind !== 'journey' && kind !== 'stop'),
  );
  const groups = (
    await Promise.all(
      sources.map(source => readGroup(db, source, words, request)),
    )
  ).filter(group => group.found.length > 0);

  const parted = partHanRuns(request.query);
  if (groups.length === 0 && parted !== request.query)
    return search(db, { ...request, query: parted });

  const found = groups.flatMap(group => group.found);
  return { words, groups, journeys: await readJourneysOf(db, found) };
}
