import type { Statement } from '../device/sql';
import {
  dayTable,
  journeyTable,
  photoQuestionTable,
  reflectionTable,
  reportTable,
  stopTable,
} from './tables';

const OWNED_TABLES = [
  reportTable,
  photoQuestionTable,
  reflectionTable,
  stopTable,
  dayTable,
];

/** Spelled out, so that the result is the same where foreign keys are off. */
export function journeyRemoval(journeyId: string): Statement[] {
  const args = [journeyId];
  return [
    {
      sql: 'UPDATE translations SET journeyId = NULL WHERE journeyId = ?',
      args,
    },
    ...OWNED_TABLES.map(table => ({
      sql: `DELETE FROM ${table.name} WHERE journeyId = ?`,
      args,
    })),
    journeyTable.remove(journeyId),
  ];
}
