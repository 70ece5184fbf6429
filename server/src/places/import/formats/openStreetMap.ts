import { LANGUAGES } from '@temavia/contract';
import { z } from 'zod';
import type { Entry } from '../entries';
import { readOtherNames, readPoint, RowError } from './fields';
import { lineFormat } from './format';

/** Starts each record of a GeoJSON text sequence (RFC 8142). */
const RECORD_SEPARATOR = '\u001e';

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullable(),
  properties: z.record(z.string(), z.unknown()).nullable(),
});

type Tags = Record<string, unknown>;

const NAME_TAG = new RegExp(
  `^((alt|official|short|int)_)?name(:(${LANGUAGES.join('|')})([-_].+)?)?$`,
);

/** These borrow the name of a sight nearby, or are too long to have one point. */
const MISLEADING_TAGS = {
  highway: /^(bus_stop|traffic_signals|motorway.*|trunk.*)$/,
  public_transport: /^(platform|stop_position)$/,
  railway: /^(?!station$|halt$)/,
  amenity: /^(parking.*|bicycle_.*|taxi|fuel|toilets|atm|pharmacy|fast_food)$/,
  tourism: /^(hotel|hostel|motel|guest_house|apartment|information)$/,
  boundary: /^(administrative|political|postal_code)$/,
  route: /./,
};
const SIGHT_TAGS = { tourism: /^(attraction|museum)$/, historic: /./ };

const KIND_TAGS = {
  museum: { tourism: /^museum$/ },
  station: { railway: /^(station|halt)$/, public_transport: /^station$/ },
  area: { place: /^(?!square$)/ },
};

const hasAny = (tags: Tags, wanted: Record<string, RegExp>) =>
  Object.entries(wanted).some(([tag, values]) => {
    const value = tags[tag];
    return typeof value === 'string' && values.test(value);
  });

function namesOf(tags: Tags): string[] {
  const values = [
    'name',
    ...Object.keys(tags).filter(tag => NAME_TAG.test(tag)),
  ]
    .map(tag => tags[tag])
    .filter(value => typeof value === 'string');
  return [
    ...new Set(readOtherNames(values.flatMap(value => value.split(';')))),
  ];
}

function* positions(nested: unknown, depth = 0): Generator<[number, number]> {
  if (!Array.isArray(nested) || nested.length === 0 || depth > 3) {
    throw new RowError('the geometry has no coordinates');
  }
  const [lon, lat] = nested;
  if (typeof lon === 'number' && typeof lat === 'number') yield [lon, lat];
  else for (const part of nested) yield* positions(part, depth + 1);
}

function centreOf(coordinates: unknown[]) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions(coordinates)) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const middle = (from: number, to: number) => ((from + to) / 2).toFixed(6);
  return readPoint(middle(south, north), middle(west, east));
}

function readFeature(text: string) {
  try {
    return featureSchema.parse(JSON.parse(text.replace(RECORD_SEPARATOR, '')));
  } catch {
    throw new RowError('it is not one GeoJSON Feature');
  }
}

function parseFeature(text: string): Entry | null {
  const { geometry, properties: tags } = readFeature(text);
  if (!geometry || !tags) return null;
  if (hasAny(tags, MISLEADING_TAGS) && !hasAny(tags, SIGHT_TAGS)) return null;
  const [name, ...otherNames] = namesOf(tags);
  if (!name) return null;
  const [kind = ''] =
    Object.entries(KIND_TAGS).find(([, wanted]) => hasAny(tags, wanted)) ?? [];
  return {
    type: 'place',
    name,
    otherNames,
    ...centreOf(geometry.coordinates),
    kind,
    rank: tags.wikipedia || tags.wikidata ? 10 : 0,
  };
}

/** What `osmium export -f geojsonseq` writes. */
export const openStreetMap = lineFormat(
  /^.?\{(?!.*"FeatureCollection").*"type": ?"Feature"/,
  parseFeature,
);
