import { distanceKm, type Bbox, type PlaceMatch } from '@temavia/contract';
import type pg from 'pg';
import { boxAround } from '../boxes';
import { choosePlace, type Evidence } from './choosePlace';
import { keysOf } from './placeKeys';
import { placesNamed, type PlaceHit } from './placeQueries';
import { asGiven, type Reading } from './reading';
import { readingsOf } from './readings';
import { surroundingsOf } from './surroundings';
import { termsOf, textOf, type Term } from './terms';

const PLACE_HALF_SIDE_KM = 0.25;
/** More words make a sentence, whose readings would run into thousands. */
const MAX_WORDS_TO_REWORD = 20;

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

export async function findPlace(
  pool: pg.Pool,
  givenNames: string[],
  bbox: Bbox,
): Promise<PlaceMatch | null> {
  const names = [...new Set(givenNames)];
  let evidence = await gatherEvidence(
    pool,
    bbox,
    names.map(name => [asGiven(name)]),
  );
  if (evidence.length === 0) {
    const short = names.filter(
      name => termsOf(name).length <= MAX_WORDS_TO_REWORD,
    );
    const around = await surroundingsOf(pool, bbox, short);
    evidence = await gatherEvidence(
      pool,
      bbox,
      short.map(name => readingsOf(name, around)),
    );
  }
  const place = choosePlace(evidence);
  if (!place) return null;
  const { name, lat, lon } = place;
  return { name, lat, lon, bbox: boxAround(place, PLACE_HALF_SIDE_KM) };
}
