import type { Profile } from '@temavia/contract';
import type { StopText } from '../../../server/src/tasks/stops';
import type { SyllabusDay } from '../../../server/src/tasks/syllabus';
import type { SiteKind } from '../cities/sampleCity';

type DayOutline = Omit<SyllabusDay, 'places'>;

/** A day's text. `stops[n]` belongs to site `n` of that day's district. */
export interface Lesson extends DayOutline {
  stops: StopText[];
}

/**
 * `topic` comes quoted. Any name must fit, so none follows a French
 * preposition or precedes a Korean particle that changes with its last sound.
 */
interface Names {
  city: string;
  topic: string;
}

/** The stops of each day. */
export type FieldMethods = (names: Names) => StopText[][];

/** Alternative weeks, each of seven days. */
export type Outlines = (names: Names) => DayOutline[][];

export interface Hints {
  /** How to begin at such a place, and what it offers whatever the topic. */
  kinds: Record<SiteKind, { openings: string[]; value: string }>;
  /** One for each day. */
  tips: Record<Profile, string[]>;
}
