import type { Locality, Surroundings } from './surroundings';
import { termsOf, type Term } from './terms';

/** A way that a source may have written the name that was asked for. */
export interface Reading {
  words: Term[];
  /** How far it departs from the name. The least departure that finds anything decides. */
  departure: number;
  /** If there are any, a place has to lie near one of them. */
  near: Locality[];
}

/** Gives further readings of a reading. */
export type Rule = (from: Reading, around: Surroundings) => Reading[];

const DEPARTURE = { respelled: 1, trimmed: 2, guessed: 5 };

export const asGiven = (name: string): Reading => ({
  words: termsOf(name),
  departure: 0,
  near: [],
});

export const reworded = (
  from: Reading,
  words: Term[],
  how: keyof typeof DEPARTURE,
  near = from.near,
): Reading => ({ words, departure: from.departure + DEPARTURE[how], near });
