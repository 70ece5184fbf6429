import { lastDate, type CalendarDate } from '../domain/dates';
import { journeyChange } from '../storage/journeys';
import { journeyTable } from '../storage/tables';
import type { Runtime } from './runtime';

/** Days store no date of their own, so stops, ticks and notes all move along. */
export async function moveStartDate(
  { db, today }: Runtime,
  journeyId: string,
  startDate: CalendarDate,
): Promise<void> {
  const journey = await journeyTable.find(db, journeyId);
  if (!journey) return;
  // With days ahead of it again, a reopened journey will complete by itself.
  const reopened =
    journey.reopened && today.getState() > lastDate({ ...journey, startDate });
  await db.write([journeyChange(journeyId, { startDate, reopened })]);
}
