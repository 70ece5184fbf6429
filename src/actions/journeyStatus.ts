import { lastDate } from '../domain/dates';
import { journeyChange } from '../storage/journeys';
import { journeyTable } from '../storage/tables';
import { routeJobKey } from './generation';
import type { Runtime } from './runtime';

export async function markCompleted(
  app: Runtime,
  journeyId: string,
): Promise<void> {
  // A route that is still arriving would write its own status last.
  await app.jobs.cancel(routeJobKey(journeyId));
  await app.db.write([
    journeyChange(journeyId, { status: 'completed', reopened: false }),
  ]);
}

export function reopenJourney(
  { db, today }: Runtime,
  journeyId: string,
): Promise<void> {
  return db.withWriteLock(async write => {
    const journey = await journeyTable.find(db, journeyId);
    if (!journey || journey.status === 'generating') return;
    await write([
      journeyChange(journeyId, {
        status: journey.routeComplete ? 'active' : 'partial',
        // Reopened before its last day, a journey still completes by itself.
        reopened: today.getState() > lastDate(journey),
      }),
    ]);
  });
}
