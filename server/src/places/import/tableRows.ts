import { cityKey, cityKeysOf, isLatinKey } from '../cities/cityKeys';
import { scriptNames } from '../cities/scriptNames';
import { placeKeysOf } from '../stops/placeKeys';
import type { CityEntry, Entry, PlaceEntry } from './entries';

/** Each table's columns after `source_id`, in the order of a row's values. */
export const COLUMNS = {
  cities:
    'geoname_id, name, script_names, lat, lon, country_code, region_code, population, prominence',
  city_keys: 'geoname_id, key, is_main, spellings, weight',
  regions: 'code, geoname_id, name',
  translations: 'geoname_id, lang, name, key, preference',
  place_keys: 'key, name, alias, lat, lon, rank',
};
export type Table = keyof typeof COLUMNS;
export type Value = string | number | boolean | null;
export type TableRow = [Table, Value[]];

/** Well inside what a PostgreSQL index entry holds. */
const MAX_KEY_LENGTH = 600;

const PROMINENCE_BY_FEATURE = new Map([
  ['PPLC', 0.5], // a country's capital
  ['PPLA', 0.1], // a region's capital
  ['PPLX', -0.5], // a part of another city
]);

/** Most of a city's other Latin names are former ones, or from other languages. */
const otherNamePenalty = (key: string) => (isLatinKey(key) ? 1.5 : 0);

const isUsable = (key: string) => key !== '' && key.length <= MAX_KEY_LENGTH;

function namesByKey(names: string[], keysOf: (name: string) => string[]) {
  const byKey = new Map<string, string[]>();
  for (const name of new Set(names)) {
    for (const key of new Set(keysOf(name).filter(isUsable))) {
      byKey.set(key, [...(byKey.get(key) ?? []), name]);
    }
  }
  return [...byKey];
}

function cityRows(city: CityEntry): TableRow[] {
  const { geonameId, name, otherNames, countryCode, population } = city;
  const prominence =
    Math.log10(population + 100) +
    // A city with names in many languages is one that people travel to.
    0.5 * Math.log10(otherNames.length + 1) +
    (PROMINENCE_BY_FEATURE.get(city.featureCode) ?? 0);
  const keyRows = namesByKey([name, ...otherNames], cityKeysOf).map(
    ([key, names]): TableRow => {
      const isMain = names[0] === name;
      const weight = prominence - (isMain ? 0 : otherNamePenalty(key));
      return ['city_keys', [geonameId, key, isMain, names.join('\t'), weight]];
    },
  );
  const values = [
    geonameId,
    name,
    JSON.stringify(scriptNames(name, otherNames, countryCode)),
    city.lat,
    city.lon,
    countryCode,
    city.regionCode,
    population,
    prominence,
  ];
  return [['cities', values], ...keyRows];
}

function placeRows(place: PlaceEntry): TableRow[] {
  const { name, otherNames, lat, lon, kind, rank } = place;
  const keysOf = (alias: string) => placeKeysOf(alias, kind);
  return namesByKey([name, ...otherNames], keysOf).flatMap(([key, names]) =>
    names.map((alias): TableRow => [
      'place_keys',
      [key, name, alias === name ? null : alias, lat, lon, rank],
    ]),
  );
}

export function tableRows(entry: Entry): TableRow[] {
  switch (entry.type) {
    case 'city':
      return cityRows(entry);
    case 'place':
      return placeRows(entry);
    case 'region':
      return [['regions', [entry.code, entry.geonameId, entry.name]]];
    case 'translation': {
      const { geonameId, lang, name, preference } = entry;
      const key = cityKey(name);
      return isUsable(key)
        ? [['translations', [geonameId, lang, name, key, preference]]]
        : [];
    }
  }
}
