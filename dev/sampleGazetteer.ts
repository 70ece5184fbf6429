import type {
  Bbox,
  City,
  CityMatch,
  Language,
  PlaceMatch,
} from '@temavia/contract';
import { boxAround } from '../server/src/places/boxes';
import { PINNED_SITES, SAMPLE_CITIES } from './content/cities/sampleCities';
import { allNames } from './content/cities/sampleCity';
import { searchKey } from './content/searchKey';

const CITY_HALF_SIDE_KM = 17;
const PLACE_HALF_SIDE_KM = 0.2;

/** Matches the beginning of a sample city's name in any of the six languages. */
export function findSampleCity(
  query: string,
  lang: Language,
): CityMatch | null {
  const key = searchKey(query);
  const [best, ...alternatives] = SAMPLE_CITIES.flatMap((city): City[] => {
    const { names, country, region, countryCode, lat, lon } = city;
    const keys = Object.values(names).map(searchKey);
    if (!key || !keys.some(known => known.startsWith(key))) return [];
    return [
      {
        name: names[lang],
        region,
        country: country[lang],
        countryCode,
        lat,
        lon,
        bbox: boxAround(city, CITY_HALF_SIDE_KM),
        exact: keys.includes(key),
      },
    ];
  });
  return best ? { ...best, alternatives } : null;
}

export function findSamplePlace(
  query: string,
  [west, south, east, north]: Bbox,
): PlaceMatch | null {
  const site = PINNED_SITES.filter(
    ({ lat, lon }) =>
      lat >= south && lat <= north && lon >= west && lon <= east,
  ).find(inside => allNames(inside).map(searchKey).includes(searchKey(query)));
  if (!site) return null;
  const { names, lat, lon } = site;
  return {
    name: names.en,
    lat,
    lon,
    bbox: boxAround(site, PLACE_HALF_SIDE_KM),
  };
}
