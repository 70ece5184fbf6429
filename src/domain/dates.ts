import moment from 'moment';
import type { Journey } from './entities';

/** `YYYY-MM-DD`, in no time zone. */
export type CalendarDate = string;
export type TripDates = Pick<Journey, 'startDate' | 'days'>;

export const CALENDAR_FORMAT = 'YYYY-MM-DD';

export const nowInstant = () => new Date().toISOString();

export const deviceToday = (): CalendarDate => moment().format(CALENDAR_FORMAT);

export const msUntilMidnight = () =>
  moment().add(1, 'day').startOf('day').diff(moment());

/** The two times that a new record item stores. */
export function captureTimes() {
  return {
    createdAt: nowInstant(),
    localTime: moment().format('YYYY-MM-DDTHH:mm'),
  };
}

export const dateOf = (localTime: string): CalendarDate =>
  localTime.slice(0, 10);

// Arithmetic runs in UTC, where no clock change repeats or skips a day.
export function addDays(date: CalendarDate, days: number): CalendarDate {
  return moment.utc(date).add(days, 'days').format(CALENDAR_FORMAT);
}

const MS_PER_DAY = 86_400_000;

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export const lastDate = (trip: TripDates) =>
  addDays(trip.startDate, trip.days - 1);

/** The trip's day on that date, or null before and after the trip. */
export function dayIndexOn(trip: TripDates, date: CalendarDate): number | null {
  const index = daysBetween(trip.startDate, date);
  return index >= 0 && index < trip.days ? index : null;
}
