import { nowInstant } from '../domain/dates';
import type { Journey } from '../domain/entities';
import { Failure, type FailureReason } from '../domain/failure';
import { newId } from '../domain/ids';
import type { JourneyDraft } from '../domain/journeyDraft';
import {
  journeyChange,
  readJourneyPlan,
  type JourneyPlan,
} from '../storage/journeys';
import { readRecordCounts } from '../storage/record';
import { journeyTable } from '../storage/tables';
import { deleteJourney } from './journeys';
import { receiveRoute } from './receiveRoute';
import type { Runtime } from './runtime';

export const routeJobKey = (journeyId: string) => `route:${journeyId}`;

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
      const held = await readJourneyPlan(db, journeyId);
      if (!held || held.journey.routeComplete) return;
      try {
        await db.write([journeyChange(journeyId, { status: 'generating' })]);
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

async function isWorthKeeping(
  { db }: Runtime,
  journeyId: string,
  failure: FailureReason,
): Promise<boolean> {
  const [plan, record] = await Promise.all([
    readJourneyPlan(db, journeyId),
    readRecordCounts(db, journeyId),
  ]);
  if (!plan) return false;
  const learnerUsedIt =
    record.total > 0 || plan.stops.some(stop => stop.visited);
  return learnerUsedIt || (plan.days.length > 0 && failure !== 'refused');
}

async function generateFirstTime(
  app: Runtime,
  journeyId: string,
  draft: JourneyDraft,
): Promise<void> {
  const outcome = await resumeRoute(app, journeyId);
  if (outcome.ok || !outcome.failure) return;
  if (await isWorthKeeping(app, journeyId, outcome.failure)) return;
  app.transient.setState({
    returnedDraft: { journeyId, draft, failure: outcome.failure },
  });
  await deleteJourney(app, journeyId);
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
