import type { RouteRequest } from '@temavia/contract';
import type { RoutePart } from '../api/modelApi';
import type { Statement } from '../device/sql';
import type { JourneyPlan } from '../domain/entities';
import { Failure } from '../domain/failure';
import { newId } from '../domain/ids';
import { whereabouts } from '../domain/journeyDraft';
import { journeyChange } from '../storage/journeys';
import { dayTable, stopTable } from '../storage/tables';
import type { Runtime } from './runtime';

/** From what the journey stores, so that today's settings cannot change a resumed route. */
function routeRequest({ journey, days, stops }: JourneyPlan): RouteRequest {
  return {
    city: journey.city,
    region: whereabouts(journey),
    countryCode: journey.countryCode || undefined,
    bbox: journey.bbox,
    topic: journey.topic,
    days: journey.days,
    profile: journey.profile,
    nativeLang: journey.nativeLang,
    startDate: journey.startDate,
    openQuestions: journey.carriedQuestions,
    held: days.map(({ id, journeyId, ...day }) => ({
      ...day,
      stopOrders: stops
        .filter(stop => stop.dayId === id)
        .map(stop => stop.order),
    })),
  };
}

/** Inserts only append, so a repeated day or stop changes nothing. */
function partInserter({
  journey,
  days,
}: JourneyPlan): (part: RoutePart) => Statement {
  const journeyId = journey.id;
  const dayIds = new Map(days.map(day => [day.index, day.id]));
  return part => {
    if (part.type === 'day') {
      if (part.index >= journey.days) throw new Failure('unavailable');
      const id = dayIds.get(part.index) ?? newId();
      dayIds.set(part.index, id);
      return dayTable.insert({ ...part, id, journeyId });
    }
    const dayId = dayIds.get(part.dayIndex);
    if (!dayId) throw new Failure('unavailable');
    return stopTable.insert({
      ...part,
      id: newId(),
      journeyId,
      dayId,
      addedByLearner: false,
      visited: false,
      visitedAt: null,
    });
  };
}

/** Streams what the plan lacks into the database, and returns once all of it is committed. */
export async function receiveRoute(
  app: Runtime,
  plan: JourneyPlan,
  signal: AbortSignal,
): Promise<void> {
  const insertPart = partInserter(plan);
  const stream = new AbortController();
  const stopStream = () => stream.abort();
  if (signal.aborted) stopStream();
  signal.addEventListener('abort', stopStream);

  let commits = Promise.resolve();
  function commit(part: RoutePart) {
    commits = commits.then(() =>
      app.db.write([insertPart(part), journeyChange(plan.journey.id)]),
    );
    // What cannot be stored is not worth generating.
    commits.catch(stopStream);
  }

  try {
    await app.services.api.streamRoute(
      routeRequest(plan),
      commit,
      stream.signal,
    );
  } finally {
    await commits;
  }
}
