import { daysBetween, type CalendarDate } from './dates';
import type { Journey, JourneyStatus } from './entities';

type StatusFacts = Pick<Journey, 'status' | 'reopened' | 'startDate' | 'days'>;

export function currentStatus(
  journey: StatusFacts,
  today: CalendarDate,
): JourneyStatus {
  if (journey.status === 'generating' || journey.reopened)
    return journey.status;
  const isOver = daysBetween(journey.startDate, today) >= journey.days;
  return isOver ? 'completed' : journey.status;
}

/** True also when the dates have passed with the route unfinished. */
export function canResume(
  journey: Pick<Journey, 'status' | 'routeComplete'>,
): boolean {
  return !journey.routeComplete && journey.status !== 'generating';
}

export type ReportReadiness = 'locked' | 'emptyRecord' | 'ready';

export function reportReadiness(
  facts: { startDate: CalendarDate; visitedStops: number; recordItems: number },
  today: CalendarDate,
): ReportReadiness {
  if (facts.recordItems > 0) return 'ready';
  return facts.visitedStops > 0 || today > facts.startDate
    ? 'emptyRecord'
    : 'locked';
}
