import { placeNameSchema } from '@temavia/contract';
import type { Statement } from '../device/sql';
import { nowInstant } from '../domain/dates';
import type { Day, Stop } from '../domain/entities';
import { newId } from '../domain/ids';
import { journeyChange, readJourneyPlan } from '../storage/journeys';
import { dayArrangement, stopRemoval } from '../storage/stops';
import { journeyTable, stopTable } from '../storage/tables';
import type { Runtime } from './runtime';

export type StopRef = Pick<Stop, 'id' | 'journeyId'>;

export function setVisited(
  { db }: Runtime,
  { id, journeyId }: StopRef,
  visited: boolean,
): Promise<void> {
  return db.write([
    stopTable.update(id, { visited, visitedAt: visited ? nowInstant() : null }),
    journeyChange(journeyId),
  ]);
}

/**
 * Edits take turns, since each renumbers what it has read. An unfinished route is left
 * alone: Resume relies on its stops' orders.
 */
function editStops(
  { db }: Runtime,
  journeyId: string,
  edit: (days: { id: string; stopIds: string[] }[]) => Statement[],
): Promise<void> {
  return db.withWriteLock(async write => {
    const plan = await readJourneyPlan(db, journeyId);
    if (!plan?.journey.routeComplete) return;
    const changes = edit(
      plan.days.map(({ id }) => ({
        id,
        stopIds: plan.stops
          .filter(stop => stop.dayId === id)
          .map(stop => stop.id),
      })),
    );
    if (changes.length > 0) await write([...changes, journeyChange(journeyId)]);
  });
}

const without = (ids: string[], id: string) =>
  ids.filter(other => other !== id);

/** One place up or down. Past either end of its day, the stop joins the neighbouring day. */
export function moveStop(
  app: Runtime,
  { id, journeyId }: StopRef,
  step: -1 | 1,
): Promise<void> {
  return editStops(app, journeyId, days => {
    const day = days.find(({ stopIds }) => stopIds.includes(id));
    if (!day) return [];
    const others = without(day.stopIds, id);
    const position = day.stopIds.indexOf(id) + step;
    if (position >= 0 && position <= others.length) {
      others.splice(position, 0, id);
      return dayArrangement(day.id, others);
    }
    const neighbour = days[days.indexOf(day) + step];
    if (!neighbour) return [];
    return [
      ...dayArrangement(
        neighbour.id,
        step > 0 ? [id, ...neighbour.stopIds] : [...neighbour.stopIds, id],
      ),
      ...dayArrangement(day.id, others),
    ];
  });
}

export function removeStop(
  app: Runtime,
  { id, journeyId }: StopRef,
): Promise<void> {
  return editStops(app, journeyId, days => {
    const day = days.find(({ stopIds }) => stopIds.includes(id));
    if (!day) return [];
    return [
      ...stopRemoval(id),
      ...dayArrangement(day.id, without(day.stopIds, id)),
    ];
  });
}

/** Ends the day with the learner's own stop. It is stored at once; `pinStop` finds its pin. */
export async function addOwnStop(
  app: Runtime,
  { id: dayId, journeyId }: Pick<Day, 'id' | 'journeyId'>,
  typedName: string,
): Promise<StopRef> {
  const name = placeNameSchema.parse(typedName).replace(/\s+/g, ' ');
  const added = { id: newId(), journeyId };
  await editStops(app, journeyId, days => {
    const day = days.find(({ id }) => id === dayId);
    if (!day) return [];
    return [
      ...dayArrangement(dayId, day.stopIds),
      stopTable.insert({
        ...added,
        dayId,
        order: day.stopIds.length,
        title: name,
        placeName: name,
        localName: '',
        lat: null,
        lon: null,
        activity: '',
        whyItMatters: '',
        questions: [],
        addedByLearner: true,
        visited: false,
        visitedAt: null,
      }),
    ];
  });
  return added;
}

export const pinJobKey = (stopId: string) => `pin:${stopId}`;

/** Asks the gazetteer for the stop's name. The outcome's value says whether it knew it. */
export function pinStop(app: Runtime, { id, journeyId }: StopRef) {
  const { db, services } = app;
  return app.jobs.run(
    { key: pinJobKey(id), journeyId, needsConnection: true },
    async signal => {
      const [journey, stop] = await Promise.all([
        journeyTable.find(db, journeyId),
        stopTable.find(db, id),
      ]);
      if (!journey || !stop) return false;
      const match = await services.api.findPlace(
        stop.placeName,
        journey.bbox,
        signal,
      );
      if (!match || signal.aborted) return false;
      await db.write([
        stopTable.update(id, { lat: match.lat, lon: match.lon }),
        journeyChange(journeyId),
      ]);
      return true;
    },
  );
}
