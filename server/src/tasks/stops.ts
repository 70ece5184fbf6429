import { passageSchema } from '@temavia/contract';
import { z } from 'zod';
import { fewPassages, type Trip } from './trip';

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

export const stopTextSchema = z.object({
  title: passageSchema,
  activity: passageSchema,
  whyItMatters: passageSchema,
  questions: fewPassages,
});
export type StopText = z.infer<typeof stopTextSchema>;
