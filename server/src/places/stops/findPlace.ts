import { distanceKm, type Bbox, type PlaceMatch } from '@temavia/contract';
import type pg from 'pg';
import { boxAround } from '../boxes';
import { choosePlace, type Evidence } from './choosePlace';
import { keysOf } from './placeKeys';
import { placesNamed, type PlaceHit } from './placeQueries';
import { asGiven, type Reading } from './reading';
import { readingsOf } from './readings';
import { surroundingsOf } from './surroundings';
import { hasRole, termsOf, textOf, type Term } from './terms';

const PLACE_HALF_SIDE_KM = 0.25;

/** More words make a sentence, whose readings would run into thousands. */
const isShort = (name: string) => termsOf(name).length <= 20;

const letters = (words: Term[]) => textOf(words).replaceAll(' ', '');

const isNearEnough = (hit: PlaceHit, { near }: Reading) =>
  near.length === 0 ||
  near.some(locality => distanceKm(locality, hit) <= locality.radiusKm);

async function gatherEvidence(
  pool: pg.Pool,
  bbox: Bbox,
  readingsByName: Reading[][],
): Promise<Evidence[]> {
  const probes = readingsByName.flatMap((readings, nameIndex) =>
    readings.flatMap(reading =>
      keysOf(reading.words).map(key => ({ key, reading, nameIndex })),
    ),
  );
  const hits = await placesNamed(
    pool,
    probes.map(({ key }) => key),
    bbox,
  );
  return hits.flatMap(hit => {
    const spelled = letters(termsOf(hit.spelling));
    return probes
      .filter(
        ({ key, reading }) => key === hit.key && isNearEnough(hit, reading),
      )
      .map(({ reading, nameIndex }) => ({
        hit,
        nameIndex,
        departure: reading.departure,
        isLiteral: spelled === letters(reading.words),
      }));
  });
}

async function evidenceFor(pool: pg.Pool, names: string[], bbox: Bbox) {
  // Most stops are found as given. A name without a type may be the city's own,
  // which only the surroundings can tell.
  const given = names.map(asGiven);
  if (given.every(({ words }) => hasRole(words, 'type'))) {
    const evidence = await gatherEvidence(
      pool,
      bbox,
      given.map(reading => [reading]),
    );
    if (evidence.length > 0) return evidence;
  }
  const around = await surroundingsOf(pool, bbox, names.filter(isShort));
  return gatherEvidence(
    pool,
    bbox,
    names.map(name =>
      isShort(name) ? readingsOf(name, around) : [asGiven(name)],
    ),
  );
}

export async function findPlace(
  pool: pg.Pool,
  names: string[],
  bbox: Bbox,
): Promise<PlaceMatch | null> {
  const place = choosePlace(await evidenceFor(pool, [...new Set(names)], bbox));
  if (!place) return null;
  const { name, lat, lon } = place;
  return { name, lat, lon, bbox: boxAround(place, PLACE_HALF_SIDE_KM) };
}
