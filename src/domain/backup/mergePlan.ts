import type { Journey, JourneyPlan, Stop } from '../entities';
import { byId } from '../libraryRows';

/** Its days and stops are in no particular order. */
export interface MergedPlan extends JourneyPlan {
  /** The id of each day or stop that gave way, and the id of the one in its place. */
  successors: [string, string][];
}

function mergeJourney(newer: Journey, older: Journey): Journey {
  const routeComplete = newer.routeComplete || older.routeComplete;
  const lastOpened = older.lastOpenedAt > newer.lastOpenedAt ? older : newer;
  return {
    ...newer,
    routeComplete,
    status:
      routeComplete && newer.status === 'partial' ? 'active' : newer.status,
    lastOpenedAt: lastOpened.lastOpenedAt,
  };
}

/** `base` sets the arrangement. `other` adds its ticks, the learner's own stops and what fills a gap. */
function mergeRoute(
  base: JourneyPlan,
  other: JourneyPlan,
): Omit<MergedPlan, 'journey'> {
  const successors = new Map<string, string>();
  const days = [...base.days];
  for (const day of other.days) {
    const held = base.days.find(({ index }) => index === day.index);
    if (!held) days.push(day);
    else if (held.id !== day.id) successors.set(day.id, held.id);
  }

  const stops = byId(base.stops);
  const otherStops = byId(other.stops);
  // Resumed on both phones, the same place has an id from each.
  const namesakes = new Map(
    base.stops
      .filter(stop => !otherStops.has(stop.id))
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map(stop => [stop.placeName, stop.id]),
  );
  const takenSlots = new Set<string>();
  const dayEnds = new Map<string, number>();
  function place(stop: Stop) {
    const { id, dayId, order } = stop;
    stops.set(id, stop);
    takenSlots.add(`${order} ${dayId}`);
    dayEnds.set(dayId, Math.max(dayEnds.get(dayId) ?? 0, order + 1));
  }
  base.stops.forEach(place);

  for (const stop of [...other.stops].sort((a, b) => a.order - b.order)) {
    const twin =
      stops.get(stop.id) ?? stops.get(namesakes.get(stop.placeName) ?? '');
    const dayId = successors.get(stop.dayId) ?? stop.dayId;
    if (twin) {
      successors.set(stop.id, twin.id);
      if (stop.visited && !twin.visited)
        place({ ...twin, visited: true, visitedAt: stop.visitedAt });
    } else if (stop.addedByLearner) {
      place({ ...stop, dayId, order: dayEnds.get(dayId) ?? 0 });
    } else if (
      !base.journey.routeComplete &&
      dayId === stop.dayId &&
      !takenSlots.has(`${stop.order} ${dayId}`)
    ) {
      place(stop);
    }
  }
  return { days, stops: [...stops.values()], successors: [...successors] };
}

/** One journey as both sides have it. A whole route beats an unfinished one; else the later change wins. */
export function mergePlan(
  onPhone: JourneyPlan,
  inBackup: JourneyPlan,
): MergedPlan {
  const [newer, older] =
    inBackup.journey.updatedAt > onPhone.journey.updatedAt
      ? [inBackup, onPhone]
      : [onPhone, inBackup];
  const onlyOlderIsWhole =
    older.journey.routeComplete && !newer.journey.routeComplete;
  return {
    journey: mergeJourney(newer.journey, older.journey),
    ...(onlyOlderIsWhole ? mergeRoute(older, newer) : mergeRoute(newer, older)),
  };
}
