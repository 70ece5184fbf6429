import type { Profile } from '@temavia/contract';
import type { StopText } from '../../../server/src/tasks/stops';
import type { SyllabusDay } from '../../../server/src/tasks/syllabus';
import type { SiteKind } from '../cities/sampleCity';

/** A day's text. `stops[n]` belongs to site `n` of that day's district. */
export interface Lesson extends Omit<SyllabusDay, 'places'> {
  stops: StopText[];
}

/**
 * `topic` comes quoted. Any name must fit, so none follows a French
 * preposition or precedes a Korean particle that changes with its last sound.
 */
export type Course = (names: { city: string; topic: string }) => Lesson[];

export interface Hints {
  /** How to begin at such a place, and what it offers whatever the topic. */
  kinds: Record<SiteKind, { openings: string[]; value: string }>;
  /** One for each day. */
  tips: Record<Profile, string[]>;
}
