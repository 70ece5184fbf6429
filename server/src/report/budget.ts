import { countCharacters, firstCharacters } from '@temavia/contract';

/**
 * The most characters that any one text may keep for all to fit the budget.
 * Short texts stay whole, and the long ones share what is left equally.
 */
export function evenShare(lengths: number[], budget: number): number {
  let left = budget;
  for (const [index, length] of lengths.toSorted((a, b) => a - b).entries()) {
    const share = Math.floor(left / (lengths.length - index));
    if (length > share) return share;
    left -= length;
  }
  return Infinity;
}

export function shorten(text: string, limit: number): string {
  return countCharacters(text) <= limit
    ? text
    : `${firstCharacters(text, limit - 1)}…`;
}
