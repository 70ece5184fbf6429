import {
  bboxSchema,
  dayCountSchema,
  dayIndexSchema,
  dayPlanSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  profileSchema,
} from '@temavia/contract';
import { z } from 'zod';

const id = z.string().min(1).max(64);
const texts = z.array(z.string());
/** A moment in UTC, in a form that sorts as text. */
const instant = z.iso.datetime({ precision: 3 });
/** The wall clock where an item was captured, so travel moves it to no other day. */
const localTime = z.iso.datetime({ local: true, precision: -1 });

export const journeySchema = z.object({
  id,
  city: z.string(),
  region: z.string(),
  country: z.string(),
  countryCode: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  bbox: bboxSchema,
  topic: z.string(),
  days: dayCountSchema,
  startDate: z.iso.date(),
  profile: profileSchema,
  nativeLang: languageSchema,
  carriedQuestions: texts,
  /** As last written. `currentStatus` adds what the calendar says. */
  status: z.enum(['generating', 'partial', 'active', 'completed']),
  routeComplete: z.boolean(),
  reopened: z.boolean(),
  lastOpenedAt: instant,
  createdAt: instant,
  /** The last change to the journey, its days or its stops. */
  updatedAt: instant,
});
export type Journey = z.infer<typeof journeySchema>;
export type JourneyStatus = Journey['status'];

export const daySchema = dayPlanSchema.extend({ id, journeyId: id });
export type Day = z.infer<typeof daySchema>;

export const stopSchema = z.object({
  id,
  journeyId: id,
  dayId: id,
  order: z.int().min(0),
  title: z.string(),
  placeName: z.string(),
  localName: z.string(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  activity: z.string(),
  whyItMatters: z.string(),
  questions: texts,
  addedByLearner: z.boolean(),
  visited: z.boolean(),
  visitedAt: instant.nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export interface JourneyPlan {
  journey: Journey;
  days: Day[];
  /** By day, then in walking order. */
  stops: Stop[];
}

/** A null `journeyId` means Unfiled. */
const recordFields = {
  id,
  journeyId: id.nullable(),
  createdAt: instant,
  localTime,
};

export const reflectionSchema = z.object({
  ...recordFields,
  dayId: id.nullable(),
  stopId: id.nullable(),
  /** Empty for a note. */
  prompt: z.string(),
  /** The stop's place, which a note keeps after the stop is removed. */
  placeName: z.string(),
  body: z.string(),
  /** What was typed past the limit: a draft that is no part of the record. */
  excess: z.string(),
  updatedAt: instant,
});
export type Reflection = z.infer<typeof reflectionSchema>;

export const translationSchema = z.object({
  ...recordFields,
  sourceLang: languageSchema,
  targetLang: languageSchema,
  sourceText: z.string(),
  targetText: z.string(),
  reading: z.string(),
  input: z.enum(['text', 'voice']),
  saved: z.boolean(),
});
export type Translation = z.infer<typeof translationSchema>;

export const photoQuestionSchema = z.object({
  ...recordFields,
  stopId: id.nullable(),
  placeName: z.string(),
  /** Follow-up questions share both files. */
  imagePath: z.string(),
  thumbnailPath: z.string(),
  ocrText: z.string(),
  ocrLang: languageSchema,
  question: z.string(),
  /** Null while a kept photo waits to be asked. */
  answer: z.string().nullable(),
  period: z.string(),
  significance: z.string(),
  answerLang: languageSchema,
});
export type PhotoQuestion = z.infer<typeof photoQuestionSchema>;

export const reportSchema = z.object({
  id,
  journeyId: id,
  lang: languageSchema,
  discoveries: texts,
  evidence: z.array(texts),
  highlights: z.array(z.object({ dayIndex: dayIndexSchema, text: z.string() })),
  connections: texts,
  openQuestions: texts,
  summary: z.string(),
  /** How many items the record held, which may be more than were sent. */
  recordSize: z.int().min(0),
  generatedAt: instant,
});
export type Report = z.infer<typeof reportSchema>;
