import type { Language, MaybePoint, Point } from '@temavia/contract';
import { localized, type Localized } from '../localized';

export type SiteKind =
  | 'museum'
  | 'library'
  | 'campus'
  | 'worship'
  | 'landmark'
  | 'street'
  | 'market'
  | 'park'
  | 'waterside'
  | 'workshop'
  | 'station';

export interface Site extends MaybePoint {
  kind: SiteKind;
  names: Localized;
  /** For a city without a `language`, where it differs from the English name. */
  localName?: string;
}

/** One day's walk. No kind occurs twice in it. */
export interface District {
  names: Localized;
  sites: Site[];
}

export interface SampleCity extends Point {
  names: Localized;
  region: string;
  country: Localized;
  countryCode: string;
  /** Absent where the local language is not one of the six. */
  language?: Language;
  districts: District[];
}

export function site(
  kind: SiteKind,
  lat: number | null,
  lon: number | null,
  names: string,
  localName?: string,
): Site {
  return { kind, lat, lon, names: localized(names), localName };
}

export function district(names: string, sites: Site[]): District {
  return { names: localized(names), sites };
}

export function allNames({ names, localName = names.en }: Site): string[] {
  return [...new Set([...Object.values(names), localName])];
}
