import type { JourneyPlan, Report } from '../domain/entities';
import type { RecordCounts } from '../domain/record';
import type { Database } from './database';
import { readJourneyPlan } from './journeys';
import { readRecordCounts } from './record';
import { readReport } from './reports';

/** Everything that a journey holds, with its record only counted. */
export interface JourneyOverview extends JourneyPlan {
  record: RecordCounts;
  report: Report | null;
}

export async function readJourneyOverview(
  db: Database,
  journeyId: string,
): Promise<JourneyOverview | null> {
  const [plan, record, report] = await Promise.all([
    readJourneyPlan(db, journeyId),
    readRecordCounts(db, journeyId),
    readReport(db, journeyId),
  ]);
  return plan && { ...plan, record, report };
}
