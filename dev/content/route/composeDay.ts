import { distanceKm, type PlannedPlace } from '@temavia/contract';
import type { StopText } from '../../../server/src/tasks/stops';
import type { Trip } from '../../../server/src/tasks/trip';
import { ANY_CITY_DISTRICTS } from '../cities/anyCity';
import { kyoto } from '../cities/kyoto';
import { SAMPLE_CITIES } from '../cities/sampleCities';
import type { SampleCity, Site } from '../cities/sampleCity';
import { paragraph, quoted } from '../localized';
import { ANY_TOPIC } from './anyTopic';
import { HINTS } from './hints';
import { KYOTO_PLANNING } from './kyotoPlanning';
import type { Lesson } from './lesson';
import { OUTLINES } from './outlines';

interface ComposedDay extends Omit<Lesson, 'stops'> {
  stops: { place: PlannedPlace; englishName: string; text: StopText }[];
}

const SAME_CITY_KM = 6;
const URBAN_PLANNING =
  /(urban|city|town) (planning|design)|urbanism|stadtplanung|städtebau|城市规划|都市計画|まちづくり|도시 ?계획/i;

function nth<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new Error(`The samples have no entry ${index}`);
  return item;
}

// Any factor spreads trips; this one also tells the sample library's apart.
const HASH_FACTOR = 3_769;

const hashOf = (text: string) =>
  [...text].reduce(
    (hash, character) =>
      (hash * HASH_FACTOR + character.charCodeAt(0)) % 65_521,
    0,
  );

const districtsOf = (city?: SampleCity) =>
  city?.districts ?? ANY_CITY_DISTRICTS;

/** The day's field method, fitted to the kind of each place. */
function anyTopicLesson(trip: Trip, index: number, city?: SampleCity): Lesson {
  const { nativeLang } = trip;
  const districts = districtsOf(city);
  const { names, sites } = nth(districts, index);
  const earlierSites = districts.slice(0, index).flatMap(day => day.sites);
  const subject = { city: trip.city, topic: quoted(trip.topic, nativeLang) };
  const methods = nth(ANY_TOPIC[nativeLang](subject), index);
  const weeks = OUTLINES[nativeLang](subject);
  const week = nth(weeks, hashOf(trip.city + trip.topic) % weeks.length);
  const outline = nth(week, index);

  return {
    ...outline,
    theme: `${outline.theme} · ${names[nativeLang]}`,
    stops: sites.map(({ kind }, order) => {
      const stop = nth(methods, order);
      const { openings, value } = HINTS[nativeLang].kinds[kind];
      const visits = earlierSites.filter(site => site.kind === kind).length;
      const opening = openings[visits % openings.length];
      return {
        ...stop,
        activity: paragraph([opening, stop.activity], nativeLang),
        whyItMatters: paragraph(
          [visits === 0 && value, stop.whyItMatters],
          nativeLang,
        ),
      };
    }),
  };
}

function placeOf(site: Site, trip: Trip, city?: SampleCity): PlannedPlace {
  const { names, localName = names.en, lat, lon } = site;
  const neighbour =
    city ??
    SAMPLE_CITIES.find(({ countryCode }) => countryCode === trip.countryCode);
  const otherName = city ? localName : '';
  return {
    name: names[trip.nativeLang],
    localName: neighbour?.language ? names[neighbour.language] : otherName,
    lat,
    lon,
  };
}

/** The same trip always gives the same day, so a resumed route fits what is held. */
export function composeDay(trip: Trip, index: number): ComposedDay {
  const { nativeLang, profile, dayCount, openQuestions = [] } = trip;
  const city = SAMPLE_CITIES.find(
    sample => distanceKm(sample, trip.centre) < SAME_CITY_KM,
  );
  const bespoke =
    city === kyoto && URBAN_PLANNING.test(trip.topic)
      ? KYOTO_PLANNING[nativeLang][index]
      : undefined;
  const lesson = bespoke ?? anyTopicLesson(trip, index, city);
  const carried = openQuestions.filter((_, n) => n % dayCount === index);
  const tip = HINTS[nativeLang].tips[profile][index];

  return {
    ...lesson,
    reflectionPrompts: [...lesson.reflectionPrompts, ...carried.slice(0, 2)],
    stops: nth(districtsOf(city), index).sites.map((site, order) => {
      const text = nth(lesson.stops, order);
      const activity = paragraph(
        [text.activity, order === 0 && tip],
        nativeLang,
      );
      return {
        place: placeOf(site, trip, city),
        englishName: city ? site.names.en : '',
        text: { ...text, activity },
      };
    }),
  };
}

/** By name, since the server reorders places; by position for a day that another model planned. */
export function textFor(
  stops: ComposedDay['stops'],
  name: string,
  order: number,
): StopText {
  const named = stops.find(({ place }) => place.name === name);
  return (named ?? nth(stops, order % stops.length)).text;
}
