import type { Bbox, CityMatch, Language, PlaceMatch } from '@temavia/contract';

export interface Gazetteer {
  findCity(query: string, lang: Language): Promise<CityMatch | null>;
  /** `names` are different names of one place. Most of those that match have to agree. */
  findPlace(names: string[], bbox: Bbox): Promise<PlaceMatch | null>;
  counts(): Promise<{ cities: number; places: number }>;
}
