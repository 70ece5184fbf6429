import type { City } from '@temavia/contract';
import type { Journey } from './entities';

/** What the New journey form asks for. */
export interface JourneyDraft extends Pick<
  Journey,
  'topic' | 'days' | 'startDate' | 'profile' | 'carriedQuestions'
> {
  city: City;
}

/** "Massachusetts, United States": what tells a city from its namesakes. */
export function whereabouts(place: {
  region: string;
  country: string;
}): string {
  return [place.region, place.country].filter(Boolean).join(', ');
}
