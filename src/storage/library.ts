import type { CalendarDate } from '../domain/dates';
import type { CardStop, LibraryEntry } from '../domain/library';
import type { Database } from './database';
import { readRecordCounts } from './record';
import { journeyTable } from './tables';

export interface Library {
  entries: LibraryEntry[];
  /** Of all journeys, read or not. */
  journeyCount: number;
  unfiledCount: number;
}

const IS_OVER = `julianday(?1) - julianday(startDate) >= days`;
// `currentStatus` in SQL, so that only the first journeys leave the database.
const IS_COMPLETED = `(status = 'completed'
  OR (status <> 'generating' AND reopened = 0 AND ${IS_OVER}))`;

const FIRST_JOURNEYS = `ORDER BY
  CASE WHEN ${IS_COMPLETED} THEN 3 WHEN ${IS_OVER} THEN 2 ELSE startDate > ?1 END,
  CASE WHEN NOT ${IS_COMPLETED} AND startDate > ?1 THEN startDate END,
  startDate DESC, createdAt DESC, id
  LIMIT ?2`;

type StopRow = Omit<CardStop, 'visited'> & {
  journeyId: string;
  visited: number;
};

/** The first journeys: today's, coming (soonest first), reopened, completed (latest first). */
export async function readLibrary(
  db: Database,
  today: CalendarDate,
  limit: number,
): Promise<Library> {
  const args = [today, limit];
  const [journeys, stopRows, [all], unfiled] = await Promise.all([
    journeyTable.select(db, FIRST_JOURNEYS, args),
    db.read<StopRow>(
      `SELECT days.journeyId AS journeyId, days."index" AS dayIndex, lat, lon, visited, placeName
      FROM days JOIN stops ON stops.dayId = days.id
      WHERE days.journeyId IN (SELECT id FROM journeys ${FIRST_JOURNEYS})
      ORDER BY days."index", stops."order"`,
      args,
    ),
    db.read<{ count: number }>('SELECT COUNT(*) AS count FROM journeys'),
    readRecordCounts(db, null),
  ]);

  const entries = new Map<string, LibraryEntry>(
    journeys.map(journey => [journey.id, { journey, stops: [] }]),
  );
  for (const { journeyId, visited, ...stop } of stopRows)
    entries.get(journeyId)?.stops.push({ ...stop, visited: visited === 1 });

  return {
    entries: [...entries.values()],
    journeyCount: all?.count ?? 0,
    unfiledCount: unfiled.total,
  };
}
