import {
  LIMITS,
  passageSchema,
  placeNameSchema,
  textUpTo,
} from '@temavia/contract';
import { z } from 'zod';
import { fewPassages, type Trip } from './trip';

/** The reply holds one `SyllabusDay` under each `key` of `daysToPlan`. */
export interface SyllabusInput extends Trip {
  /** Tells namesakes apart. */
  centre: { lat: number; lon: number };
  /** `day` counts from 1. */
  plannedDays: { day: number; theme: string; places: string[] }[];
  daysToPlan: { key: string; day: number; date?: string }[];
}

const otherName = textUpTo(LIMITS.placeCharacters);

export const syllabusDaySchema = z.object({
  theme: passageSchema,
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
