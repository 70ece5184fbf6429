import { z } from 'zod';

/** Counts code points after trimming, so the app and the server agree. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function firstCharacters(text: string, count: number): string {
  return text.length <= count
    ? text
    : Array.from(text).slice(0, count).join('');
}

export function textUpTo(limit: number) {
  return z
    .string()
    .trim()
    .refine(
      // A code point is at most two units, so huge input is refused uncounted.
      text => text.length <= limit * 2 && countCharacters(text) <= limit,
      `must be at most ${limit} characters`,
    );
}

export function requiredText(limit: number) {
  return textUpTo(limit).refine(text => text !== '', 'must not be empty');
}
