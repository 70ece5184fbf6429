import { isPinned } from '@temavia/contract';
import { amsterdam } from './amsterdam';
import { berlin } from './berlin';
import { kyoto } from './kyoto';
import { paris } from './paris';
import { seoul } from './seoul';
import { shanghai } from './shanghai';

/** Real places. Their names and coordinates are model-written. */
export const SAMPLE_CITIES = [kyoto, paris, berlin, seoul, shanghai, amsterdam];

export const PINNED_SITES = SAMPLE_CITIES.flatMap(city => city.districts)
  .flatMap(district => district.sites)
  .filter(isPinned);
