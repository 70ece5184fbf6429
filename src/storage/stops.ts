import type { Statement } from '../device/sql';
import { photoQuestionTable, reflectionTable, stopTable } from './tables';

/** Gives a day these stops in this order. Their notes follow them. */
export function dayArrangement(dayId: string, stopIds: string[]): Statement[] {
  return [
    // A day's orders are unique at every step, so the old ones first move out of the way.
    {
      sql: 'UPDATE stops SET "order" = -1 - "order" WHERE dayId = ?',
      args: [dayId],
    },
    ...stopIds.map((id, order) => stopTable.update(id, { dayId, order })),
    {
      sql: 'UPDATE reflections SET dayId = ? WHERE dayId <> ? AND stopId IN (SELECT id FROM stops WHERE dayId = ?)',
      args: [dayId, dayId, dayId],
    },
  ];
}

/** The stop's notes and photos stay in the record, also where foreign keys are off. */
export function stopRemoval(stopId: string): Statement[] {
  return [
    ...[reflectionTable, photoQuestionTable].map(table => ({
      sql: `UPDATE ${table.name} SET stopId = NULL WHERE stopId = ?`,
      args: [stopId],
    })),
    stopTable.remove(stopId),
  ];
}
