import { distanceKm, isPinned, type PlannedPlace } from '@temavia/contract';
import type { Day, JourneyPlan, Reflection, Stop } from './entities';

/** A numbered place on the route. It is known before its stop has been written. */
export interface Slot {
  /** Counts through the whole journey, so no two pins share one. */
  number: number;
  place: PlannedPlace;
  stop: Stop | null;
  /** Null for a day's first place, and where either of the two has no pin. */
  kmFromPrevious: number | null;
  note: string | null;
}

export interface OutlineDay {
  index: number;
  /** Null until the day has arrived. */
  plan: Day | null;
  slots: Slot[];
  prompts: { prompt: string; answer: string | null }[];
}

export type Writing = Pick<Reflection, 'dayId' | 'stopId' | 'prompt' | 'body'>;

type Entry = Pick<Slot, 'place' | 'stop'>;

function written(stop: Stop): Entry {
  const { placeName: name, localName, lat, lon } = stop;
  return { stop, place: { name, localName, lat, lon } };
}

function entriesOf(day: Day, allStops: Stop[], isWhole: boolean): Entry[] {
  const stops = allStops.filter(stop => stop.dayId === day.id);
  // A whole route may have been edited, so its planned places no longer count.
  if (isWhole) return stops.map(written);
  return day.places.map((place, order) => {
    const stop = stops.find(arrived => arrived.order === order);
    return stop ? written(stop) : { place, stop: null };
  });
}

/** Every day of the journey, with what has arrived of it and what the learner wrote there. */
export function outlineRoute(
  { journey, days, stops }: JourneyPlan,
  writings: Writing[],
): OutlineDay[] {
  const bodyWhere = (matches: (writing: Writing) => boolean) =>
    writings.find(matches)?.body.trim() ?? null;
  let lastNumber = 0;

  return Array.from({ length: journey.days }, (_, index) => {
    const plan = days.find(day => day.index === index);
    if (!plan) return { index, plan: null, slots: [], prompts: [] };

    const entries = entriesOf(plan, stops, journey.routeComplete);
    const slots = entries.map(({ place, stop }, position): Slot => {
      const previous = entries[position - 1]?.place;
      return {
        number: ++lastNumber,
        place,
        stop,
        kmFromPrevious:
          previous && isPinned(previous) && isPinned(place)
            ? distanceKm(previous, place)
            : null,
        note: stop && bodyWhere(({ stopId }) => stopId === stop.id),
      };
    });
    const prompts = plan.reflectionPrompts.map(prompt => ({
      prompt,
      answer: bodyWhere(
        writing => writing.dayId === plan.id && writing.prompt === prompt,
      ),
    }));
    return { index, plan, slots, prompts };
  });
}

export function routeTally(days: OutlineDay[]) {
  const slots = days.flatMap(day => day.slots);
  return {
    plannedDays: days.filter(day => day.plan).length,
    plannedStops: slots.length,
    stops: slots.filter(slot => slot.stop).length,
    visitedStops: slots.filter(slot => slot.stop?.visited).length,
  };
}

/** A day's heading, or one of its slots. */
export interface RouteSpot {
  dayIndex: number;
  position?: number;
}

export function findSpot(
  days: OutlineDay[],
  matches: (slot: Slot) => boolean,
): RouteSpot | null {
  for (const { index, slots } of days) {
    const position = slots.findIndex(matches);
    if (position >= 0) return { dayIndex: index, position };
  }
  return null;
}

/** Where the learner was: the stop asked for, else today, else the first unvisited stop. */
export function openingSpot(
  days: OutlineDay[],
  todayIndex: number | null,
  stopId?: string,
): RouteSpot {
  const asked = stopId && findSpot(days, ({ stop }) => stop?.id === stopId);
  if (asked) return asked;
  if (todayIndex !== null && days[todayIndex]?.plan)
    return { dayIndex: todayIndex };
  const next = findSpot(days, ({ stop }) => !stop?.visited);
  // A day that has not been started opens on its objectives.
  return next?.position ? next : { dayIndex: next?.dayIndex ?? 0 };
}
