import {
  dayPlanSchema,
  LIMITS,
  passageSchema,
  placeNameSchema,
  textUpTo,
  type Language,
  type Profile,
} from '@temavia/contract';
import { z } from 'zod';

/** What both of a route's tasks are told about the trip. */
export interface Trip {
  city: string;
  region?: string;
  /** In English. */
  country?: string;
  topic: string;
  profile: Profile;
  nativeLang: Language;
  dayCount: number;
  /** Left open by an earlier journey. */
  openQuestions?: string[];
}

/** The reply holds one `SyllabusDay` under each `key` of `daysToPlan`. */
export interface SyllabusInput extends Trip {
  /** Tells namesakes apart. */
  centre: { lat: number; lon: number };
  /** `day` counts from 1. */
  plannedDays: { day: number; theme: string; places: string[] }[];
  daysToPlan: { key: string; day: number; date?: string }[];
}

/** The reply holds one `StopText` under each `key` of `stopsToWrite`. */
export interface StopsInput extends Trip {
  day: number;
  date?: string;
  earlierThemes: string[];
  theme: string;
  objectives: string[];
  /** The whole day, in walking order. */
  places: string[];
  /** `stop` counts from 1 through `places`. */
  stopsToWrite: {
    key: string;
    stop: number;
    name: string;
    localName: string;
  }[];
}

const otherName = textUpTo(LIMITS.placeCharacters);
const fewPassages = z.array(passageSchema).min(1).max(4);

export const syllabusDaySchema = z.object({
  theme: dayPlanSchema.shape.theme,
  objectives: fewPassages,
  places: z
    .array(
      z.object({ name: placeNameSchema, local: otherName, wiki: otherName }),
    )
    .min(3)
    .max(4),
  reflectionPrompts: fewPassages,
});
export type SyllabusDay = z.infer<typeof syllabusDaySchema>;

export const stopTextSchema = z.object({
  title: passageSchema,
  activity: passageSchema,
  whyItMatters: passageSchema,
  questions: fewPassages,
});
export type StopText = z.infer<typeof stopTextSchema>;
