import type { Statement } from '../device/sql';
import type { JourneyPlan, Report } from '../domain/entities';
import type { RecordItem } from '../domain/record';
import type { Database } from './database';
import { readJourneyPlan } from './journeys';
import { readRecord } from './record';
import { reportTable } from './tables';

/** All that one journey holds. */
export interface Study extends JourneyPlan {
  record: RecordItem[];
  report: Report | null;
}

export async function readStudy(
  db: Database,
  journeyId: string,
): Promise<Study | null> {
  const [plan, record, [report = null]] = await Promise.all([
    readJourneyPlan(db, journeyId),
    readRecord(db, journeyId),
    reportTable.select(db, 'WHERE journeyId = ?', [journeyId]),
  ]);
  return plan && { ...plan, record, report };
}

/** Replaces whichever report the journey has by now: a restore may have brought another. */
export const reportReplacement = (report: Report): Statement[] => [
  { sql: 'DELETE FROM reports WHERE journeyId = ?', args: [report.journeyId] },
  reportTable.insert(report),
];
