import type { Statement } from '../device/sql';
import type { Report } from '../domain/entities';
import type { Database } from './database';
import { reportTable } from './tables';

export async function readReport(
  db: Database,
  journeyId: string,
): Promise<Report | null> {
  const [report] = await reportTable.select(db, 'WHERE journeyId = ?', [
    journeyId,
  ]);
  return report ?? null;
}

/** Replaces whichever report the journey has by now: a restore may have brought another. */
export const reportReplacement = (report: Report): Statement[] => [
  { sql: 'DELETE FROM reports WHERE journeyId = ?', args: [report.journeyId] },
  reportTable.insert(report),
];
