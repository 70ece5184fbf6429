import type { CoverStop } from './cover';
import { dayIndexOn, daysBetween, type CalendarDate } from './dates';
import type { Journey } from './entities';
import { currentStatus } from './status';

export interface CardStop extends CoverStop {
  dayIndex: number;
  placeName: string;
}

/** A journey with as much of its route as its card shows. */
export interface LibraryEntry {
  journey: Journey;
  stops: CardStop[];
}

export type Timing =
  | {
      when: 'today';
      dayIndex: number;
      /** The place of today's first unvisited stop. */
      nextPlace: string | null;
      dayDone: boolean;
    }
  | { when: 'coming'; daysLeft: number }
  | { when: 'past' };

export function timingOf(
  { journey, stops }: LibraryEntry,
  today: CalendarDate,
): Timing {
  if (currentStatus(journey, today) === 'completed') return { when: 'past' };
  const dayIndex = dayIndexOn(journey, today);
  if (dayIndex === null) {
    const daysLeft = daysBetween(today, journey.startDate);
    return daysLeft > 0 ? { when: 'coming', daysLeft } : { when: 'past' };
  }
  const todays = stops.filter(stop => stop.dayIndex === dayIndex);
  const next = todays.find(stop => !stop.visited);
  return {
    when: 'today',
    dayIndex,
    nextPlace: next?.placeName ?? null,
    dayDone: !next && todays.length > 0 && journey.routeComplete,
  };
}
