import type { JourneyPlan, Report } from '../domain/entities';
import type { RecordItem } from '../domain/record';
import type { Database } from './database';
import { readJourneyPlan } from './journeys';
import { readRecord } from './record';
import { readReport } from './reports';

/** All that one journey holds. */
export interface Study extends JourneyPlan {
  record: RecordItem[];
  report: Report | null;
}

export async function readStudy(
  db: Database,
  journeyId: string,
): Promise<Study | null> {
  const [plan, record, report] = await Promise.all([
    readJourneyPlan(db, journeyId),
    readRecord(db, journeyId),
    readReport(db, journeyId),
  ]);
  return plan && { ...plan, record, report };
}
