import type { PhotoQuestion, Reflection, Translation } from './entities';

export type RecordItem =
  | ({ kind: 'reflection' } & Reflection)
  | ({ kind: 'translation' } & Translation)
  | ({ kind: 'photo' } & PhotoQuestion);

export type RecordKind = RecordItem['kind'];

export interface RecordCounts {
  notes: number;
  translations: number;
  /** The starred ones among `translations`. */
  phrases: number;
  photos: number;
  total: number;
}

export function oldestFirst(
  a: { createdAt: string },
  b: { createdAt: string },
): number {
  return Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt);
}

/** What the editor opens: a stored entry, a day's prompt, a stop's note or a new free note. */
export type ReflectionTarget =
  | { reflectionId: string }
  | { dayId: string; prompt: string }
  | { stopId: string }
  | { journeyId: string | null };
