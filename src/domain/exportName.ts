import { firstCharacters } from '@temavia/contract';

// File systems take 255 bytes, and a character is up to four.
const LONGEST_STEM = 60;

/** All but digits, letters and the world's scripts; also invisible and direction marks. */
const UNSAFE = /[^0-9A-Za-z\u00c0-\u1fff\u3005-\ufdff]+/g;

export function exportName({
  city,
  topic,
}: {
  city: string;
  topic: string;
}): string {
  const stem = `Temavia ${city} ${topic}`
    .normalize('NFKC')
    .replace(UNSAFE, '-');
  return `${firstCharacters(stem, LONGEST_STEM).replace(/-$/, '')}.md`;
}
