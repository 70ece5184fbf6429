import { LANGUAGES } from '@temavia/contract';
import { initials } from '../../cities/cityKeys';
import type { Entry } from '../entries';
import {
  quote,
  readCount,
  readName,
  readOtherNames,
  readPoint,
  RowError,
} from './fields';
import { lineFormat } from './format';

// The layouts and codes: https://download.geonames.org/export/dump/readme.txt

const SEAT_OF_GOVERNMENT = /^PPL(C|A[2-4]?)$/;
const FORMER_TOWN = /^PPL(H|Q|W|CH)$/;

/** Spots, parks, settlements, hills, waters, woods and streets. */
const PLACE_CLASSES = new Set('SLPTHVR');
/** Hotels and bus stops borrow a sight's name, and a river's point is its mouth. */
const MISLEADING_FEATURE = /^(HTL|BUSTP|PO|STM.*)$/;
const KINDS: [RegExp, string][] = [
  [/^MUS$/, 'museum'],
  [/^(RSTN|RSTP|MTRO|BUSTN)$/, 'station'],
  [/^(PPL.*|AREA|LCTY)$/, 'area'],
];

/** The six languages' scripts. Names in lower case are machine transliterations. */
const TYPED_NAME =
  /^(?!\p{Ll})[\p{sc=Latin}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;

const SIMPLIFIED_CHINESE = /^zh-(CN|Hans)$/;

function splitFields(text: string, ...counts: number[]) {
  const fields = text.split('\t');
  if (!counts.includes(fields.length)) {
    throw new RowError(`it has ${fields.length} columns, not ${counts[0]}`);
  }
  return (index: number) => fields[index] ?? '';
}

/** NYC is a name for New York City; SAN is only San Diego's airport. */
const isAirportCode = (other: string, name: string) =>
  /^[A-Z]{3}$/.test(other) && other.toLowerCase() !== initials(name);

function readCountryCode(text: string): string {
  if (/^([A-Z]{2})?$/.test(text)) return text;
  throw new RowError(`the country code ${quote(text)} is not two capitals`);
}

function parseFeature(text: string): Entry | null {
  const field = splitFields(text, 19);
  const [featureClass, featureCode] = [field(6), field(7)];
  if (!PLACE_CLASSES.has(featureClass)) return null;
  if (MISLEADING_FEATURE.test(featureCode)) return null;

  const name = readName(field(1));
  const otherNames = field(3).split(',');
  const point = readPoint(field(4), field(5));
  if (featureClass === 'P' && !FORMER_TOWN.test(featureCode)) {
    const population = readCount('population', field(14) || '0');
    if (population > 0 || SEAT_OF_GOVERNMENT.test(featureCode)) {
      return {
        type: 'city',
        geonameId: readCount('id', field(0)),
        name,
        otherNames: readOtherNames(
          otherNames.filter(
            other => TYPED_NAME.test(other) && !isAirportCode(other, name),
          ),
        ),
        ...point,
        featureCode,
        countryCode: readCountryCode(field(8)),
        regionCode: field(10).replace(/\W/g, '').slice(0, 20),
        population,
      };
    }
  }
  return {
    type: 'place',
    name,
    otherNames: readOtherNames(otherNames),
    ...point,
    kind: KINDS.find(([codes]) => codes.test(featureCode))?.[1] ?? '',
    rank: 0,
  };
}

function parseRegion(text: string): Entry {
  const field = splitFields(text, 4);
  if (!/^[A-Z]{2}\.\w{1,20}$/.test(field(0))) {
    throw new RowError(`${quote(field(0))} is not a region code like US.MA`);
  }
  return {
    type: 'region',
    code: field(0),
    name: readName(field(1)),
    geonameId: readCount('id', field(3)),
  };
}

function parseAlternateName(text: string): Entry | null {
  const field = splitFields(text, 10, 8);
  const isSimplified = SIMPLIFIED_CHINESE.test(field(2));
  const lang = isSimplified ? 'zh' : LANGUAGES.find(tag => tag === field(2));
  const flag = (index: number) => Number(field(index) === '1');
  const [preferred, short, colloquial, historic] = [
    flag(4),
    flag(5),
    flag(6),
    flag(7),
  ];
  if (!lang || colloquial || historic) return null;
  return {
    type: 'translation',
    geonameId: readCount('id', field(1)),
    lang,
    name: readName(field(3)),
    preference: 4 * Number(isSimplified) + 2 * preferred + short,
  };
}

/** cities500 and its kin, a country's file, or allCountries. */
export const geonamesFeatures = lineFormat(/^\d+(\t[^\t]*){18}$/, parseFeature);

/** admin1CodesASCII. */
export const geonamesRegions = lineFormat(
  /^[A-Z]{2}\.\w+(\t[^\t]*){2}\t\d+$/,
  parseRegion,
);

/** alternateNamesV2. */
export const geonamesAlternateNames = lineFormat(
  /^\d*\t\d+\t[^\t]*\t[^\t]+(\t[01]?){4}(\t[^\t]*\t[^\t]*)?$/,
  parseAlternateName,
);
