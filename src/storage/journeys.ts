import type { Statement } from '../device/sql';
import { nowInstant } from '../domain/dates';
import type { Journey, JourneyPlan } from '../domain/entities';
import type { Database } from './database';
import { dayTable, journeyTable, stopTable } from './tables';

export async function readJourneyPlan(
  db: Database,
  journeyId: string,
): Promise<JourneyPlan | null> {
  // Asked together, so that no commit falls between them.
  const [journey, days, stops] = await Promise.all([
    journeyTable.find(db, journeyId),
    dayTable.select(db, 'WHERE journeyId = ? ORDER BY "index"', [journeyId]),
    stopTable.select(
      db,
      'JOIN days ON days.id = stops.dayId WHERE days.journeyId = ? ORDER BY days."index", stops."order"',
      [journeyId],
    ),
  ]);
  return journey && { journey, days, stops };
}

const HEADLINE_FIELDS = [
  'id',
  'city',
  'topic',
  'countryCode',
  'startDate',
  'days',
  'status',
  'reopened',
] as const;
export type JourneyHeadline = Pick<Journey, (typeof HEADLINE_FIELDS)[number]>;

/** Enough of every journey to pick one, the most recently opened first. */
export function readJourneyHeadlines(db: Database): Promise<JourneyHeadline[]> {
  return db.read(
    `SELECT ${HEADLINE_FIELDS.join(', ')} FROM journeys ORDER BY lastOpenedAt DESC`,
  );
}

/** Goes with every write to a journey, its days or its stops. */
export function journeyChange(
  journeyId: string,
  changes: Parameters<typeof journeyTable.update>[1] = {},
): Statement {
  return journeyTable.update(journeyId, {
    ...changes,
    updatedAt: nowInstant(),
  });
}
