import type { JourneyPlan, Report } from '../domain/entities';
import type { RecordCounts } from '../domain/record';
import type { Database } from './database';
import { readJourneyPlan } from './journeys';
import { readRecordCounts } from './record';
import { reportTable } from './tables';

/** Everything that a journey holds, with its record only counted. */
export interface JourneyOverview extends JourneyPlan {
  record: RecordCounts;
  report: Report | null;
}

export async function readJourneyOverview(
  db: Database,
  journeyId: string,
): Promise<JourneyOverview | null> {
  const [plan, record, [report = null]] = await Promise.all([
    readJourneyPlan(db, journeyId),
    readRecordCounts(db, journeyId),
    reportTable.select(db, 'WHERE journeyId = ?', [journeyId]),
  ]);
  return plan && { ...plan, record, report };
}
