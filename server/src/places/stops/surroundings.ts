import type { Point } from '@temavia/contract';
import { cityRadiusKm } from '../boxes';
import { cityKey, withoutCitySuffix } from '../cities/cityKeys';
import { countryOf } from '../cities/countries';
import { keysOf, splitName } from './placeKeys';
import type { Nearby, TownHit } from './placeQueries';
import { hasRole, means, termsOf, textOf, type Term } from './terms';
import { GERMAN_SPEAKING } from './vocabulary';

/** A town or district that a stop's name mentions. The stop has to lie near it. */
export interface Locality extends Point {
  radiusKm: number;
  /** How sources may write it within a place's name. Empty for a district. */
  names: Term[][];
}

/** A run of words that may be a locality, with the keys that would confirm it. */
interface Mention {
  text: string;
  asTown: string;
  asDistrict: string[];
}

export interface Surroundings {
  city: Locality | undefined;
  countryCode: string;
  /** The localities in the box that these words name. */
  locate(words: Term[]): Locality[];
  mentionedIn(name: Term[]): Locality[];
}

const DISTRICT_RADIUS_KM = 2.5;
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

export const mentionsIn = (name: string): Mention[] =>
  possibleLocalities(name).map(words => ({
    text: textOf(words),
    asTown: cityKey(withoutCitySuffix(textOf(words))),
    asDistrict: districtKeys(words),
  }));

export function surroundingsOf(
  mentions: Mention[],
  { towns, places }: Nearby,
): Surroundings {
  const own = towns.find(({ key }) => key === null);
  const city = own && asLocality(own);
  const countryCode = own?.countryCode ?? '';
  const country = countryOf(countryCode);

  function localitiesOf({ asTown, asDistrict }: Mention) {
    const named = towns.filter(({ key }) => key === asTown);
    if (city && named.some(({ id }) => id === own.id)) return [city];
    if (named.length > 0) return named.map(asLocality);
    if (city && asTown.length > 2 && country.keys.includes(asTown)) {
      return [{ ...city, names: Object.values(country.names).map(termsOf) }];
    }
    return places
      .filter(({ key }) => asDistrict.includes(key))
      .map(({ lat, lon }) => ({
        lat,
        lon,
        radiusKm: DISTRICT_RADIUS_KM,
        names: [],
      }));
  }

  const known = new Map(
    mentions.map(mention => [mention.text, localitiesOf(mention)]),
  );
  const locate = (words: Term[]) => known.get(textOf(words)) ?? [];
  return {
    city,
    countryCode,
    locate,
    mentionedIn: name => cuts(name).flatMap(({ run }) => locate(run)),
  };
}
