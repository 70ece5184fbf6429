import { foldedWords } from '../fold';
import {
  COMPOUND_ENDINGS,
  DESCRIBING_WORDS,
  FILLER_WORDS,
  SMALL_WORDS,
  TRANSLATED_NAMES,
  TYPE_WORDS,
} from './vocabulary';

/** One word or set phrase of a place's name. */
export interface Term {
  /** As written, folded. */
  text: string;
  role: 'proper' | 'type' | 'describing' | 'filler' | 'small';
  /** What it may stand for in a key. One sense may be two meanings, as 美術館 is. */
  senses: string[][];
}

const EAST_ASIAN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}]/u;
const LONGEST_PHRASE = 3;
const SHORTEST_STEM = 3;

const terms = new Map<string, Term>();
/** Patterns for the words that stand inside a name written without spaces. */
const unspaced: string[] = [];

function learn(lines: string, role: Term['role']) {
  for (const line of lines.trim().split('\n')) {
    const spellings = line.split(', ');
    const [meaning = ''] = spellings;
    for (const spelling of spellings) {
      const text = foldedWords(spelling).join(' ');
      const term = terms.get(text) ?? { text, role, senses: [] };
      terms.set(text, term);
      if (EAST_ASIAN.test(text)) {
        term.senses = [[...term.senses.flat(), meaning]];
        // A single character is a type only at a name's end: 城 is not one in 城南宮.
        unspaced.push(spelling.length === 1 ? `${text}$` : text);
      } else {
        term.senses.push([meaning]);
      }
    }
  }
}

learn(TYPE_WORDS, 'type');
learn(DESCRIBING_WORDS, 'describing');
learn(TRANSLATED_NAMES, 'proper');
learn(FILLER_WORDS, 'filler');
learn(SMALL_WORDS.replaceAll(' ', '\n'), 'small');

const HANGUL_VOWEL = '[\\u1161-\\u1175]';
const UNSPACED_TERM = new RegExp(
  `(${unspaced.sort((a, b) => b.length - a.length).join('|')})(?!${HANGUL_VOWEL})`,
);
const COMPOUND = new RegExp(
  `^(.{${SHORTEST_STEM},}?)(${foldedWords(COMPOUND_ENDINGS).join('|')})$`,
);

function splitWord(word: string): string[] {
  if (terms.has(word)) return [word];
  if (EAST_ASIAN.test(word)) return word.split(UNSPACED_TERM).filter(Boolean);
  return COMPOUND.exec(word)?.slice(1) ?? [word];
}

export const properTerm = (text: string): Term => ({
  text,
  role: 'proper',
  senses: [[text]],
});

function leadingTerm(words: string[]): Term {
  for (let length = words.length; length > 0; length--) {
    const term = terms.get(words.slice(0, length).join(' '));
    if (term) return term;
  }
  return properTerm(words[0] ?? '');
}

/** The end of Chion-in or Kōko-en, which is no small word of English or French. */
const HYPHENATED_ENDING = /(?<=\p{L})[-‐](in|en|den)(?![-‐\p{L}])/iu;

function termsOfPhrase(phrase: string): Term[] {
  const words = foldedWords(phrase).flatMap(splitWord);
  const found: Term[] = [];
  for (let at = 0; at < words.length;) {
    const term = leadingTerm(words.slice(at, at + LONGEST_PHRASE));
    found.push(term);
    at += term.text.split(' ').length;
  }
  return found;
}

export const termsOf = (name: string): Term[] =>
  name
    .split(HYPHENATED_ENDING)
    .flatMap((part, index) =>
      index % 2 === 0 ? termsOfPhrase(part) : properTerm(part.toLowerCase()),
    );

export const textOf = (name: Term[]) => name.map(({ text }) => text).join(' ');

export const hasRole = (name: Term[], role: Term['role']) =>
  name.some(term => term.role === role);

export const withoutRole = (name: Term[], role: Term['role']) =>
  name.filter(term => term.role !== role);

export const means = (term: Term, meanings: string[]) =>
  term.senses.some(sense => sense.every(part => meanings.includes(part)));

export const says = (name: Term[], meanings: string[]) =>
  name.some(term => means(term, meanings));
