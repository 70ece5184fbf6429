import type { Language, Point } from '@temavia/contract';

export interface CityEntry extends Point {
  type: 'city';
  geonameId: number;
  name: string;
  otherNames: string[];
  featureCode: string;
  countryCode: string;
  regionCode: string;
  population: number;
}

interface RegionEntry {
  type: 'region';
  /** Country and region, as in `US.MA`. */
  code: string;
  geonameId: number | null;
  name: string;
}

interface TranslationEntry {
  type: 'translation';
  geonameId: number;
  lang: Language;
  name: string;
  preference: number;
}

export interface PlaceEntry extends Point {
  type: 'place';
  name: string;
  otherNames: string[];
  kind: string;
  rank: number;
}

export type Entry = CityEntry | RegionEntry | TranslationEntry | PlaceEntry;

export interface BadRow {
  type: 'bad';
  file: string;
  line: number;
  problem: string;
}

export type OnProgress = (share: number, activity?: string) => void;

/** One file's worth of the gazetteer. Loading it replaces the source of the same name. */
export interface Source {
  name: string;
  /** Where it came from, which tells a new edition from an unrelated namesake. */
  origin: string;
  read(onProgress: OnProgress): AsyncIterable<Entry | BadRow>;
}

/** A failure whose message tells the operator what to mend. */
export class ImportError extends Error {}
