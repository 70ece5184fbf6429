import type { z } from 'zod';
import {
  daySchema,
  journeySchema,
  photoQuestionSchema,
  reflectionSchema,
  reportSchema,
  stopSchema,
  translationSchema,
} from './entities';

export const ROW_SCHEMAS = {
  journeys: journeySchema,
  days: daySchema,
  stops: stopSchema,
  reflections: reflectionSchema,
  translations: translationSchema,
  photoQuestions: photoQuestionSchema,
  reports: reportSchema,
};

/** Every row of every table. */
export type LibraryRows = {
  [Name in keyof typeof ROW_SCHEMAS]: z.infer<(typeof ROW_SCHEMAS)[Name]>[];
};

export const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map(row => [row.id, row]));
