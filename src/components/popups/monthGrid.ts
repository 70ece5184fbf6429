import moment from 'moment';
import {
  addDays,
  CALENDAR_FORMAT,
  type CalendarDate,
} from '../../domain/dates';

/** The first day of the month that lies `offset` months from the date's. */
export function monthStart(date: CalendarDate, offset = 0): CalendarDate {
  return moment
    .utc(date)
    .startOf('month')
    .add(offset, 'months')
    .format(CALENDAR_FORMAT);
}

/** Always six weeks, so the popup keeps its height from month to month. */
export function monthGrid(
  month: CalendarDate,
  firstWeekday: number,
): CalendarDate[][] {
  const daysBefore = (moment.utc(month).day() - firstWeekday + 7) % 7;
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (__, day) =>
      addDays(month, week * 7 + day - daysBefore),
    ),
  );
}
