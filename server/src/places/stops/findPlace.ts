import { distanceKm, type Bbox, type PlaceMatch } from '@temavia/contract';
import type pg from 'pg';
import { boxAround } from '../boxes';
import { choosePlace, type Evidence } from './choosePlace';
import { keysOf } from './placeKeys';
import {
  placesAndTownsNamed,
  placesNamed,
  type PlaceHit,
} from './placeQueries';
import { asGiven, type Reading } from './reading';
import { readingsOf } from './readings';
import { mentionsIn, surroundingsOf, type Surroundings } from './surroundings';
import { termsOf, textOf, type Term } from './terms';

interface Probe {
  key: string;
  reading: Reading;
  nameIndex: number;
}

const PLACE_HALF_SIDE_KM = 0.25;

/** More words make a sentence, whose readings would run into thousands. */
const isShort = (name: string) => termsOf(name).length <= 20;

const letters = (words: Term[]) => textOf(words).replaceAll(' ', '');

const isNearEnough = (hit: PlaceHit, { near }: Reading) =>
  near.length === 0 ||
  near.some(locality => distanceKm(locality, hit) <= locality.radiusKm);

const probesFor = (names: string[], read: (name: string) => Reading[]) =>
  names.flatMap((name, nameIndex) =>
    read(name).flatMap(reading =>
      keysOf(reading.words).map((key): Probe => ({ key, reading, nameIndex })),
    ),
  );

function weigh(probes: Probe[], hits: PlaceHit[], around: Surroundings) {
  // The city's own name is no stop, whatever else in the box bears it.
  const isTheCity = ({ words }: Reading) =>
    around.locate(words).some(locality => locality === around.city);
  return probes.flatMap(({ key, reading, nameIndex }) =>
    hits
      .filter(
        hit =>
          hit.key === key && isNearEnough(hit, reading) && !isTheCity(reading),
      )
      .map((hit): Evidence => ({
        hit,
        nameIndex,
        departure: reading.departure,
        isLiteral: letters(termsOf(hit.spelling)) === letters(reading.words),
      })),
  );
}

/** One query finds the names as given and the localities in them. Most stops need no second. */
async function evidenceFor(pool: pg.Pool, names: string[], bbox: Bbox) {
  const given = probesFor(names, name => [asGiven(name)]);
  const short = names.filter(isShort);
  const mentions = short.flatMap(mentionsIn);
  const nearby = await placesAndTownsNamed(pool, bbox, {
    places: [
      ...given.map(({ key }) => key),
      ...mentions.flatMap(({ asDistrict }) => asDistrict),
    ],
    towns: mentions.map(({ asTown }) => asTown),
  });
  const around = surroundingsOf(mentions, nearby);
  const evidence = weigh(given, nearby.places, around);
  if (evidence.length > 0) return evidence;

  const reworded = probesFor(short, name => readingsOf(name, around));
  const keys = reworded.map(({ key }) => key);
  return weigh(reworded, await placesNamed(pool, bbox, keys), around);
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
