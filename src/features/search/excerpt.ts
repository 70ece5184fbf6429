import { letterWidth } from '../../domain/letterWidth';
import { foldForSearch } from '../../domain/searchText';

export interface Piece {
  text: string;
  marked: boolean;
}

/** A character with the accents, voicing marks or Hangul parts that fold together with it. */
const LETTER =
  /[\s\S][\u0300-\u036f\u3099-\u309a\u1160-\u11ff\uff9e-\uff9f]*/gu;

/** In the width of a Latin letter. A match further in than `uncut` gets `lead` before it. */
const WIDTH = { uncut: 32, lead: 20 };
const MOST_LETTERS = 200;

// On a phone each fold is a call into the platform, and an alphabet is small.
const foldedLetters = new Map<string, string>();

function foldLetter(letter: string): string {
  const folded = foldedLetters.get(letter) ?? foldForSearch(letter);
  foldedLetters.set(letter, folded);
  return folded;
}

/** For each word in turn, the first and last letter of every place where it stands. */
function findWords(letters: string[], words: string[]): [number, number][] {
  const folds = letters.map(foldLetter);
  const folded = folds.join('');
  const letterAt = folds.flatMap((fold, index) =>
    Array<number>(fold.length).fill(index),
  );
  const places: [number, number][] = [];
  for (const word of words) {
    let at = folded.indexOf(word);
    for (; at >= 0; at = folded.indexOf(word, at + word.length))
      places.push([letterAt[at] ?? 0, letterAt[at + word.length - 1] ?? 0]);
  }
  return places;
}

function stepBack(letters: string[], from: number, width: number): number {
  let index = from;
  for (let left = width; index > 0 && left > 0; index--)
    left -= letterWidth(letters[index - 1] ?? '');
  return index;
}

function startBefore(letters: string[], match: number): number {
  if (stepBack(letters, match, WIDTH.uncut) === 0) return 0;
  const start = stepBack(letters, match, WIDTH.lead);
  const space = letters.indexOf(' ', start - 1);
  return space >= 0 && space < match ? space + 1 : start;
}

/** The text from shortly before the first of `words` that it holds, with every match marked. */
export function excerpt(text: string, words: string[]): Piece[] {
  const letters = text.trim().replace(/\s+/g, ' ').match(LETTER) ?? [];
  const places = findWords(letters, words);
  const marks = letters.map(() => false);
  for (const [first, last] of places) marks.fill(true, first, last + 1);

  const start = startBefore(letters, places[0]?.[0] ?? 0);
  const end = start + MOST_LETTERS;
  const pieces: Piece[] = [];
  function add(letter: string, marked = false) {
    const last = pieces.at(-1);
    if (last?.marked === marked) last.text += letter;
    else pieces.push({ text: letter, marked });
  }

  if (start > 0) add('…');
  letters
    .slice(start, end)
    .forEach((letter, index) => add(letter, marks[start + index]));
  if (end < letters.length) add('…');
  return pieces;
}
