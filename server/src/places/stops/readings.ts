import { romanize } from '../romanize';
import {
  reach,
  withoutLocality,
  withTownAdded,
  withTownRenamed,
} from './localityRules';
import { isCommonplace, isDistinctive, splitName } from './placeKeys';
import { asGiven, reworded, type Reading, type Rule } from './reading';
import type { Surroundings } from './surroundings';
import { hasRole, termsOf } from './terms';
import {
  withEndingRespelled,
  withOptionalWord,
  withoutFillers,
  withoutGermanEnding,
} from './wordRules';

/** Each stage reads on from all that came before; rules of one stage do not combine. */
const STAGES: Rule[][] = [
  [withoutFillers],
  [withoutLocality],
  [
    withTownRenamed,
    withTownAdded,
    withEndingRespelled,
    withoutGermanEnding,
    withOptionalWord,
  ],
];

/** Korean type words that follow a name, and are translated rather than sounded out. */
const HANGUL_TYPE = /(박물관|미술관|기념관|대학교|공원|시장|신사|성|역)$/;

function soundedOut(name: string) {
  const [stem = '', type = ''] = name.trim().split(HANGUL_TYPE);
  return `${romanize(stem)} ${type}`;
}

/** The name whole, without its notes, and each note in brackets that is a name itself. */
function partsOf(name: string, around: Surroundings): Reading[] {
  const whole = asGiven(name);
  const parts = [whole];
  const { head, afterComma, bracketed } = splitName(name);
  if (romanize(head) !== head) {
    for (const latin of [romanize(head), soundedOut(head)]) {
      parts.push(reworded(whole, termsOf(latin), 'guessed'));
    }
  }

  const words = termsOf(head);
  const located = [...afterComma, ...bracketed].map(termsOf).map(around.locate);
  // "St Mary's, Hampstead" is no other St Mary's, even where Hampstead is unknown.
  const isLost =
    isCommonplace(words) && afterComma.length > 0 && located[0]?.length === 0;
  if (located.length > 0 && isDistinctive(words) && !isLost) {
    const near = located.find(localities => localities.length > 0);
    parts.push(
      reworded(whole, words, 'trimmed', near && reach(near, words, around)),
    );
  }

  for (const note of bracketed.map(termsOf)) {
    if (hasRole(note, 'proper') && hasRole(note, 'type')) {
      parts.push(reworded(whole, note, 'guessed'));
    }
  }
  return parts;
}

export function readingsOf(name: string, around: Surroundings): Reading[] {
  return STAGES.reduce(
    (readings, rules) =>
      readings.flatMap(from => [
        from,
        ...rules.flatMap(rule => rule(from, around)),
      ]),
    partsOf(name, around),
  );
}
