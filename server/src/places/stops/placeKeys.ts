import { foldedWords, umlautSpellings } from '../fold';

export function placeKeysOf(name: string): string[] {
  return umlautSpellings(name).map(spelling => foldedWords(spelling).join(''));
}
