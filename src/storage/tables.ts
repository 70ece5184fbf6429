import {
  daySchema,
  journeySchema,
  photoQuestionSchema,
  reflectionSchema,
  reportSchema,
  stopSchema,
  translationSchema,
} from '../domain/entities';
import { defineTable } from './table';

export const journeyTable = defineTable({
  name: 'journeys',
  schema: journeySchema,
  json: ['bbox', 'carriedQuestions'],
  flags: ['routeComplete', 'reopened'],
  searched: ['city', 'region', 'country', 'topic'],
});

export const dayTable = defineTable({
  name: 'days',
  schema: daySchema,
  json: ['objectives', 'reflectionPrompts', 'places'],
});

export const stopTable = defineTable({
  name: 'stops',
  schema: stopSchema,
  json: ['questions'],
  flags: ['addedByLearner', 'visited'],
  searched: [
    'title',
    'placeName',
    'localName',
    'activity',
    'whyItMatters',
    'questions',
  ],
});

export const reflectionTable = defineTable({
  name: 'reflections',
  schema: reflectionSchema,
  searched: ['prompt', 'placeName', 'body'],
});

export const translationTable = defineTable({
  name: 'translations',
  schema: translationSchema,
  flags: ['saved'],
  searched: ['sourceText', 'targetText', 'reading'],
});

export const photoQuestionTable = defineTable({
  name: 'photoQuestions',
  schema: photoQuestionSchema,
  searched: [
    'question',
    'placeName',
    'ocrText',
    'answer',
    'period',
    'significance',
  ],
});

export const reportTable = defineTable({
  name: 'reports',
  schema: reportSchema,
  json: [
    'discoveries',
    'evidence',
    'highlights',
    'connections',
    'openQuestions',
  ],
});

/** Every table, parents before their children. */
export const TABLES = {
  journeys: journeyTable,
  days: dayTable,
  stops: stopTable,
  reflections: reflectionTable,
  translations: translationTable,
  photoQuestions: photoQuestionTable,
  reports: reportTable,
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
