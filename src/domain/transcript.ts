import type { Language } from '@temavia/contract';

const PAUSE_MS = 1000;

/**
 * Follows a recogniser's guesses, each of which replaces the last. After a pause iOS may
 * start over with only the new words, so a guess that then shrinks by half is added instead.
 */
export function createTranscript(lang: Language) {
  const separator = lang === 'zh' || lang === 'ja' ? '' : ' ';
  const settled: string[] = [];
  let current = '';
  let grewAt = 0;

  return (guess: string): string => {
    const startsOver =
      Date.now() - grewAt >= PAUSE_MS && guess.length <= current.length / 2;
    if (startsOver) settled.push(current);
    if (startsOver || guess.length > current.length) grewAt = Date.now();
    current = guess;
    return [...settled, current].join(separator);
  };
}
