import { nowInstant } from '../domain/dates';
import type { Journey, JourneyPlan } from '../domain/entities';
import { Failure, type FailureReason } from '../domain/failure';
import { newId } from '../domain/ids';
import type { JourneyDraft } from '../domain/journeyDraft';
import { journeyRemoval } from '../storage/journeyRemoval';
import { journeyChange, readJourneyPlan } from '../storage/journeys';
import { readRecordCounts } from '../storage/record';
import { journeyTable } from '../storage/tables';
import type { JobStatus } from './jobs';
import { receiveRoute } from './receiveRoute';
import type { Runtime } from './runtime';

export const routeJobKey = (journeyId: string) => `route:${journeyId}`;

/**
 * A full disk cannot even store that a route has stopped, so its job has the last word.
 * After a success, "generating" is only a read that is about to be renewed.
 */
export function liveJourney(journey: Journey, job?: JobStatus): Journey {
  const hasStopped =
    journey.status === 'generating' && !job?.running && !job?.succeeded;
  return hasStopped ? { ...journey, status: 'partial' } : journey;
}

function isWhole({ journey, days, stops }: JourneyPlan): boolean {
  const plannedStops = days.reduce(
    (count, day) => count + day.places.length,
    0,
  );
  return days.length === journey.days && stops.length >= plannedStops;
}

/** Generates whatever the journey's route still lacks. */
export function resumeRoute(app: Runtime, journeyId: string) {
  const { db } = app;
  return app.jobs.run(
    { key: routeJobKey(journeyId), journeyId, needsConnection: true },
    async signal => {
      const held = await db.withWriteLock(async write => {
        const plan = await readJourneyPlan(db, journeyId);
        if (!plan || plan.journey.routeComplete) return null;
        await write([journeyChange(journeyId, { status: 'generating' })]);
        return plan;
      });
      if (!held) return;
      try {
        await receiveRoute(app, held, signal);
        const plan = await readJourneyPlan(db, journeyId);
        if (!plan || !isWhole(plan)) throw new Failure('unavailable');
        await db.write([
          journeyChange(journeyId, { status: 'active', routeComplete: true }),
        ]);
      } catch (error) {
        await db.write([journeyChange(journeyId, { status: 'partial' })]);
        throw error;
      }
    },
  );
}

async function shouldTakeBack(
  { db, jobs }: Runtime,
  journeyId: string,
  failure: FailureReason,
): Promise<boolean> {
  const [plan, record] = await Promise.all([
    readJourneyPlan(db, journeyId),
    readRecordCounts(db, journeyId),
  ]);
  const resumed = jobs.statuses.getState()[routeJobKey(journeyId)]?.running;
  if (!plan || resumed) return false;
  const learnerUsedIt =
    record.total > 0 || plan.stops.some(stop => stop.visited);
  return !learnerUsedIt && (plan.days.length === 0 || failure === 'refused');
}

async function generateFirstTime(
  app: Runtime,
  journeyId: string,
  draft: JourneyDraft,
): Promise<void> {
  const outcome = await resumeRoute(app, journeyId);
  if (outcome.ok || !outcome.failure) return;
  const { failure } = outcome;
  await app.db.withWriteLock(async write => {
    if (!(await shouldTakeBack(app, journeyId, failure))) return;
    app.transient.setState({ returnedDraft: { journeyId, draft, failure } });
    await write(journeyRemoval(journeyId));
  });
}

/** Creates the journey and returns while its route is still on the way. */
export async function startJourney(app: Runtime, draft: JourneyDraft) {
  const { city, ...choices } = draft;
  const now = nowInstant();
  const journey: Journey = {
    ...city,
    ...choices,
    id: newId(),
    city: city.name,
    nativeLang: app.settings.getState().nativeLang,
    status: 'generating',
    routeComplete: false,
    reopened: false,
    lastOpenedAt: now,
    createdAt: now,
    updatedAt: now,
  };
  await app.db.write([journeyTable.insert(journey)]);
  app.transient.setState({ returnedDraft: null });
  // If even the clean-up cannot be written, the journey stays and offers Resume.
  const finished = generateFirstTime(app, journey.id, draft).catch(() => {});
  return { journeyId: journey.id, finished };
}
