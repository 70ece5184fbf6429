import { passageSchema, type Language, type Profile } from '@temavia/contract';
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

export const fewPassages = z.array(passageSchema).min(1).max(4);
