import type { Language } from '@temavia/contract';
import type { Journey } from '../../domain/entities';
import { formatTripDates } from '../../i18n/formatDate';
import { joinFacts } from '../../i18n/joinFacts';
import type { JourneyOverview } from '../../storage/journeyOverview';

export interface Side extends JourneyOverview {
  name: string;
}

export interface Pair {
  sides: [Side, Side];
  /** Where two columns would be too narrow to read, one side goes above the other. */
  stacked: boolean;
}

/** Each side goes by its city, and by whatever else it takes to tell the two apart. */
export function nameSides(
  left: JourneyOverview,
  right: JourneyOverview,
  uiLang: Language,
): Pair['sides'] {
  const share = (fact: keyof Journey) =>
    left.journey[fact] === right.journey[fact];

  function named(overview: JourneyOverview): Side {
    const { journey } = overview;
    const detail = share('topic')
      ? formatTripDates(journey, uiLang)
      : journey.topic;
    return {
      ...overview,
      name: joinFacts(journey.city, share('city') && detail),
    };
  }

  return [named(left), named(right)];
}
