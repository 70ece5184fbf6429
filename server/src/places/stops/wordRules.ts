import { isDistinctive } from './placeKeys';
import { reworded, type Rule } from './reading';
import type { Surroundings } from './surroundings';
import {
  hasRole,
  means,
  properTerm,
  says,
  termsOf,
  withoutRole,
  type Term,
} from './terms';
import { GERMAN_SPEAKING, OWNERS, TYPE_ENDINGS } from './vocabulary';

const without = (words: Term[], meaning: string) =>
  words.filter(word => !means(word, [meaning]));

const toggled = (words: Term[], meaning: string) =>
  says(words, [meaning])
    ? without(words, meaning)
    : [...words, ...termsOf(meaning)];

const endingsIn = ({ countryCode }: Surroundings) =>
  Object.entries(TYPE_ENDINGS[countryCode] ?? {});

/** The type that a romanised name's ending stands for: temple, for Ryōan-ji. */
export function impliedType(words: Term[], around: Surroundings) {
  const last = words.findLast(({ role }) => role === 'proper');
  return endingsIn(around).find(([, endings]) =>
    endings.some(ending => last && `-${last.text}`.endsWith(ending)),
  )?.[0];
}

/** "Gion District" is Gion, but "Gion Building" is not. */
export const withoutFillers: Rule = from => {
  const words = withoutRole(from.words, 'filler');
  const isSamePlace = hasRole(words, 'type') || !says(from.words, ['building']);
  return words.length < from.words.length && isDistinctive(words) && isSamePlace
    ? [reworded(from, words, 'trimmed')]
    : [];
};

/** Kinkaku-ji, Kinkakuji Temple and Kinkaku Temple, from any one of them. */
export const withEndingRespelled: Rule = (from, around) => {
  const { words } = from;
  if (!hasRole(words, 'proper')) return [];
  const implied = impliedType(words, around);
  return endingsIn(around)
    .flatMap(([type, hyphenated]) => {
      const endings = hyphenated.map(ending => ending.replace('-', ''));
      if (type === implied) {
        const stem = words.filter(({ text }) => !endings.includes(text));
        return [toggled(words, type), [...stem, ...termsOf(type)]];
      }
      return says(words, [type])
        ? endings.map(ending => [...without(words, type), properTerm(ending)])
        : [];
    })
    .map(respelled => reworded(from, respelled, 'respelled'));
};

/** "Brandenburger Tor" is the Brandenburg Gate. */
export const withoutGermanEnding: Rule = (from, { countryCode }) => {
  const [first, ...rest] = withoutRole(from.words, 'small');
  const stem = first?.role === 'proper' && /^(.{5,})er$/.exec(first.text)?.[1];
  return stem && hasRole(rest, 'type') && GERMAN_SPEAKING.includes(countryCode)
    ? [reworded(from, [properTerm(stem), ...rest], 'respelled')]
    : [];
};

/** Words that people leave out: the (National) Picasso (Art) (Museum). */
export const withOptionalWord: Rule = (from, { mentionedIn }) => {
  const { words } = from;
  if (!hasRole(words, 'proper')) return [];
  const unsaidOwners = says(words, OWNERS) ? [] : OWNERS;
  let optional: string[] = [];
  if (mentionedIn(words).length > 0) {
    // A town's national museum is not its other museum, so "national" has to stay.
    if (says(words, ['municipal'])) optional = ['municipal'];
    else if (hasRole(words, 'describing')) optional = unsaidOwners;
  } else if (says(words, ['museum', 'gallery', 'theatre'])) {
    optional = [...OWNERS, 'art', 'memorial'];
  } else if (!hasRole(words, 'type')) {
    optional = ['museum'];
  }
  return optional.map(meaning =>
    reworded(from, toggled(words, meaning), 'guessed'),
  );
};
