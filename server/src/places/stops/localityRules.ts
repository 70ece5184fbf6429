import { isCommonplace, isDistinctive } from './placeKeys';
import { reworded, type Rule } from './reading';
import { cuts, type Locality, type Surroundings } from './surroundings';
import { hasRole, means, type Term } from './terms';
import { PARTS_OF_TOWN } from './vocabulary';
import { impliedType } from './wordRules';

/** Drops the "north of" that is left of "Ninna-ji, north of Kyoto". */
function withoutPartOfTown(words: Term[]): Term[][] {
  const [part, link] = words.slice(-2);
  return part && means(part, PARTS_OF_TOWN) && link?.role === 'small'
    ? [words.slice(0, -2)]
    : [];
}

const isTown = ({ names }: Locality) => names.length > 0;

/** People are loose about the district of a place whose name is all its own. */
export function reach(near: Locality[], words: Term[], around: Surroundings) {
  if (isCommonplace(words)) return near;
  // Without its district, "Théâtre Paris-Villette" is another theatre.
  const districtSlack = around.mentionedIn(words).some(isTown) ? 1 : 2;
  return near.map(locality => ({
    ...locality,
    radiusKm: locality.radiusKm * (isTown(locality) ? 3 : districtSlack),
  }));
}

/** "Sensō-ji Asakusa" is a Sensō-ji that lies in Asakusa. */
export const withoutLocality: Rule = (from, around) =>
  cuts(from.words).flatMap(({ before, run, after }) => {
    const near = around.locate(run);
    if (near.length === 0 || (before.length > 0 && after.length > 0)) return [];
    const keep = (words: Term[], how: 'trimmed' | 'guessed' = 'trimmed') =>
      isDistinctive(words)
        ? [reworded(from, words, how, reach(near, words, around))]
        : [];
    if (after.length === 0) {
      return [before, ...withoutPartOfTown(before)].flatMap(words =>
        keep(words),
      );
    }
    if (near.some(isTown)) return keep(after);
    // What leads may be the place itself, as in "Bunkamura Shibuya".
    const isPlace = hasRole(after, 'type') || impliedType(after, around);
    return isPlace ? keep(after, 'guessed') : [];
  });

const onEitherSide = (words: Term[], names: Term[][]) =>
  names.flatMap(name => [
    [...name, ...words],
    [...words, ...name],
  ]);

/** "Cathédrale de Mayence" is Mainz Cathedral. */
export const withTownRenamed: Rule = (from, { locate }) =>
  cuts(from.words).flatMap(({ before, run, after }) =>
    onEitherSide(
      [...before, ...after],
      locate(run).flatMap(({ names }) => names),
    ).map(words => reworded(from, words, 'respelled')),
  );

/** "Humboldt University" is listed as "Humboldt University of Berlin". */
export const withTownAdded: Rule = (from, { city }) => {
  // "Gion National Museum" must not lose its district and turn into Kyoto's.
  const isInCity = from.near.length === 0 || hasRole(from.words, 'proper');
  const towns = [...from.near, ...(city && isInCity ? [city] : [])];
  return isDistinctive(from.words)
    ? onEitherSide(
        from.words,
        [...new Set(towns)].flatMap(({ names }) => names),
      ).map(words => reworded(from, words, 'trimmed'))
    : [];
};
