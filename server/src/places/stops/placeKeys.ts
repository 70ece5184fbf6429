import { umlautSpellings } from '../fold';
import { hasRole, says, termsOf, withoutRole, type Term } from './terms';

const MAX_SENSES = 4;

/** The Solomon R. Guggenheim Museum is known as the Guggenheim Museum. */
const AFTER_INITIAL = /(?<=^\p{L}+ \p{Lu}\. )\p{L}+ .+/u;

/**
 * A key is a name's proper words run together, then its common words
 * translated and sorted: "Château de Nijō" and "Nijo Castle" are `nijo castle`.
 */
export function keysOf(name: Term[]): string[] {
  let proper = '';
  let readings: string[][] = [[]];
  for (const { role, senses } of withoutRole(name, 'small')) {
    if (role === 'proper') {
      proper += senses[0];
    } else {
      readings = readings
        .flatMap(reading => senses.map(sense => [...reading, ...sense]))
        .slice(0, MAX_SENSES);
    }
  }
  // Nihombashi and Nihonbashi are two romanisations of one name.
  proper = proper.replace(/m(?=[bp])/g, 'n');
  return readings.map(meanings =>
    [proper, ...[...new Set(meanings)].sort()].join(' '),
  );
}

/** "Cathedral" could be any; "Natural History Museum" and "Louvre" are names. */
export const isDistinctive = (name: Term[]) =>
  hasRole(name, 'proper') ||
  (hasRole(name, 'type') && withoutRole(name, 'small').length > 1);

/** A name that the next town or parish may have too: "Art Museum", "St Mary's". */
export const isCommonplace = (name: Term[]) =>
  !hasRole(name, 'proper') || says(name, ['saint']);

/** "Bamboo Forest (Kyoto), Japan" is a head and the two notes after it. */
export function splitName(name: string) {
  const text = name.normalize('NFKC');
  const BRACKETED = /[([]([^()[\]]*)[)\]]/g;
  const outside = text.replace(BRACKETED, ' ');
  const [head = '', ...afterComma] = outside.split(/[,、:]|\s[-–—/]\s/);
  const bracketed = [...text.matchAll(BRACKETED)].map(([, note = '']) => note);
  return { head, afterComma, bracketed };
}

/** Where a source gives the type as a kind, and not in the name. */
function withKind(name: Term[], kind: string): Term[][] {
  // A station is often named after the sight or district that it serves.
  if (kind === 'station') return [[...name, ...termsOf(kind)]];
  return kind === 'museum' ? [name, [...name, ...termsOf(kind)]] : [name];
}

/** Every key under which a place of this name is stored. */
export function placeKeysOf(name: string, kind: string): string[] {
  return umlautSpellings(name)
    .flatMap(spelling => {
      const whole = termsOf(spelling);
      const { head } = splitName(spelling);
      const short = head === spelling ? whole : termsOf(head);
      const bySurname = head.match(AFTER_INITIAL)?.map(termsOf) ?? [];
      const forms = [short, withoutRole(short, 'filler'), ...bySurname].filter(
        form => form.length < whole.length && isDistinctive(form),
      );
      return [whole, ...forms];
    })
    .flatMap(form => withKind(form, kind))
    .flatMap(keysOf);
}
