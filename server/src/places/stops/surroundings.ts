import type { Bbox, Point } from '@temavia/contract';
import type pg from 'pg';
import { cityRadiusKm, widened } from '../boxes';
import { cityKey, withoutCitySuffix } from '../cities/cityKeys';
import { countryOf } from '../cities/countries';
import { keysOf, splitName } from './placeKeys';
import { placesNamed, townsNamed, type TownHit } from './placeQueries';
import { hasRole, means, termsOf, textOf, type Term } from './terms';
import { GERMAN_SPEAKING } from './vocabulary';

/** A town or district that a stop's name mentions. The stop has to lie near it. */
export interface Locality extends Point {
  radiusKm: number;
  /** How sources may write it within a place's name. Empty for a district. */
  names: Term[][];
}

export interface Surroundings {
  city: Locality | undefined;
  countryCode: string;
  /** The localities in the box that these words name. */
  locate(words: Term[]): Locality[];
  mentionedIn(name: Term[]): Locality[];
}

const DISTRICT_RADIUS_KM = 2.5;
/** A town whose centre lies just outside the box still reaches into it. */
const OUTSKIRTS_KM = 10;
const LONGEST_LOCALITY = 4;
/** Places wide enough for other places to lie in. */
const WIDE_TYPES = ['mount', 'island', 'park'];

/** Each short run that starts or ends on a proper word, with what stands around it. */
export function cuts(words: Term[]) {
  return words.flatMap((first, start) =>
    words.slice(start, start + LONGEST_LOCALITY).flatMap((last, offset) => {
      if (!hasRole([first, last], 'proper') || last.role === 'small') return [];
      const end = start + offset + 1;
      return {
        before: words.slice(0, start),
        run: words.slice(start, end),
        after: words.slice(end),
      };
    }),
  );
}

/** The runs of words in a name that could be a town or a district. */
function possibleLocalities(name: string): Term[][] {
  const { head, afterComma, bracketed } = splitName(name);
  return [head, ...afterComma, ...bracketed]
    .flatMap(part => cuts(termsOf(part)))
    .map(({ run }) => run);
}

/** A district is known by its own row, or by its station's. */
const districtKeys = (words: Term[]) =>
  hasRole(words, 'proper') &&
  words.every(word => word.role !== 'type' || means(word, WIDE_TYPES))
    ? [words, [...words, ...termsOf('station')]].flatMap(keysOf)
    : [];

function asLocality(town: TownHit): Locality {
  const { name, translations, scriptNames, lat, lon, countryCode } = town;
  const names = [name, ...translations, ...Object.values(scriptNames)]
    .map(withoutCitySuffix)
    .flatMap(form =>
      GERMAN_SPEAKING.includes(countryCode) && /[a-z]$/.test(form)
        ? [form, `${form}er`]
        : form,
    );
  const radiusKm = cityRadiusKm(town.population) / 2;
  return { lat, lon, radiusKm, names: [...new Set(names)].map(termsOf) };
}

/** Looks up at once the box's city and every locality that these names may mention. */
export async function surroundingsOf(
  pool: pg.Pool,
  bbox: Bbox,
  names: string[],
): Promise<Surroundings> {
  const runs = names.flatMap(possibleLocalities).map(words => ({
    text: textOf(words),
    asTown: cityKey(withoutCitySuffix(textOf(words))),
    asDistrict: districtKeys(words),
  }));
  const [towns, districts] = await Promise.all([
    townsNamed(
      pool,
      runs.map(run => run.asTown),
      widened(bbox, OUTSKIRTS_KM),
    ),
    placesNamed(
      pool,
      runs.flatMap(run => run.asDistrict),
      bbox,
    ),
  ]);
  const own = towns.find(({ key }) => key === null);
  const city = own && asLocality(own);
  const countryCode = own?.countryCode ?? '';
  const country = countryOf(countryCode);

  function localitiesOf({ asTown, asDistrict }: (typeof runs)[number]) {
    const named = towns.filter(({ key }) => key === asTown);
    if (city && named.some(({ id }) => id === own.id)) return [city];
    if (named.length > 0) return named.map(asLocality);
    if (city && asTown.length > 2 && country.keys.includes(asTown)) {
      return [{ ...city, names: Object.values(country.names).map(termsOf) }];
    }
    return districts
      .filter(({ key }) => asDistrict.includes(key))
      .map(({ lat, lon }) => ({
        lat,
        lon,
        radiusKm: DISTRICT_RADIUS_KM,
        names: [],
      }));
  }

  const known = new Map(runs.map(run => [run.text, localitiesOf(run)]));
  const locate = (words: Term[]) => known.get(textOf(words)) ?? [];
  return {
    city,
    countryCode,
    locate,
    mentionedIn: name => cuts(name).flatMap(({ run }) => locate(run)),
  };
}
