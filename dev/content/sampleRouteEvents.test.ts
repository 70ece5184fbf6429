import {
  distanceKm,
  isPinned,
  LANGUAGES,
  PROFILES,
  routeEventSchema,
} from '@temavia/contract';
import { describe, expect, test } from 'vitest';
import { boxAround } from '../../server/src/places/boxes';
import { TOPICS } from '../samples/fieldwork';
import { amsterdam } from './cities/amsterdam';
import { berlin } from './cities/berlin';
import { kyoto } from './cities/kyoto';
import { paris } from './cities/paris';
import { SAMPLE_CITIES } from './cities/sampleCities';
import { localized } from './localized';
import { sampleRouteEvents } from './sampleRouteEvents';

const sapporo = {
  names: localized('Sapporo'),
  countryCode: 'JP',
  lat: 43.07,
  lon: 141.35,
};
const parisTexas = {
  names: localized('Paris'),
  countryCode: 'US',
  lat: 33.66,
  lon: -95.56,
};

const SIGN_OF = {
  en: /\bthe\b/,
  zh: /的/,
  ja: /ましょう/,
  ko: /세요/,
  fr: /\bles?\b/,
  de: /\bdu\b/,
};

function route(city, { nativeLang = 'en', ...choices } = {}) {
  const events = sampleRouteEvents({
    city: city.names[nativeLang],
    countryCode: city.countryCode,
    bbox: boxAround(city, 15),
    topic: 'tea',
    days: 7,
    profile: 'lifelong',
    nativeLang,
    ...choices,
  }).map(event => routeEventSchema.parse(event));
  return {
    days: events.filter(event => event.type === 'day'),
    stops: events.filter(event => event.type === 'stop'),
  };
}

describe.each(LANGUAGES)('in %s', nativeLang => {
  test.each([
    ...[...SAMPLE_CITIES, sapporo].map(city => [city.names.en, 'tea', city]),
    ['Kyoto', 'urban planning', kyoto],
  ])('a week in %s on %s repeats nothing', (_, topic, city) => {
    const { days, stops } = route(city, { nativeLang, topic });
    const texts = [
      ...days.flatMap(day => [
        day.theme,
        ...day.objectives,
        ...day.reflectionPrompts,
      ]),
      ...stops.flatMap(stop => [
        stop.placeName,
        stop.title,
        stop.activity,
        stop.whyItMatters,
        ...stop.questions,
      ]),
    ];

    expect(texts).toEqual([...new Set(texts)]);
    expect(days.map(day => day.places.length)).toEqual([3, 3, 4, 3, 4, 3, 3]);
    expect(stops.map(stop => stop.activity).join()).toMatch(
      SIGN_OF[nativeLang],
    );
  });

  test('the sample library’s journeys share no objective or prompt', () => {
    const texts = [
      [berlin, TOPICS.memory],
      [amsterdam, TOPICS.water],
      [paris, TOPICS.revolution],
    ]
      .flatMap(
        ([city, topic]) =>
          route(city, { nativeLang, topic: topic[nativeLang] }).days,
      )
      .flatMap(day => [...day.objectives, ...day.reflectionPrompts]);

    expect(new Set(texts).size).toBe(3 * 7 * 4);
  });

  test('each profile gets its own advice on each day', () => {
    const openers = PROFILES.flatMap(
      profile => route(kyoto, { nativeLang, profile }).stops,
    ).filter(stop => stop.order === 0);
    expect(new Set(openers.map(stop => stop.activity)).size).toBe(4 * 7);
  });

  test('the first objective names the city and the topic', () => {
    const [objective] = route(kyoto, { nativeLang, topic: '$& 水' }).days[0]
      .objectives;
    expect(objective).toContain(kyoto.names[nativeLang]);
    expect(objective).toContain('$& 水');
  });
});

test('each sample day keeps to one part of its city', () => {
  for (const { theme, places } of SAMPLE_CITIES.flatMap(
    city => route(city).days,
  )) {
    const pins = places.filter(isPinned);
    const spans = pins.flatMap(from => pins.map(to => distanceKm(from, to)));
    expect(Math.max(...spans), theme).toBeLessThan(3.5);
  }
});

test('the only sample stop without a pin is on Kyoto’s third day', () => {
  const stops = SAMPLE_CITIES.flatMap(city => route(city).stops);
  expect(stops.filter(stop => !isPinned(stop))).toMatchObject([
    { dayIndex: 2, localName: '膏薬辻子' },
  ]);
});

test.each([
  'Urban Planning',
  'urbanisme',
  'Stadtplanung',
  '城市规划',
  '都市計画',
  '도시 계획',
])('Kyoto has its own course on %s', topic => {
  expect(route(kyoto, { topic }).days[0].theme).toBe(
    'A capital drawn on a grid',
  );
  expect(route(amsterdam, { topic }).days[0].theme).toMatch(
    / · The medieval centre$/,
  );
});

test('a namesake of a sample city gets no pins', () => {
  expect(route(parisTexas).stops.filter(isPinned)).toEqual([]);
});

test.each([
  ['二条城', kyoto],
  ['Oude Kerk', amsterdam],
  ['市庁舎', sapporo],
  ['', parisTexas],
])('a stop carries the local name "%s"', (localName, city) => {
  expect(route(city, { nativeLang: 'ko' }).stops[1].localName).toBe(localName);
});

test('carried questions come back as reflection prompts', () => {
  const openQuestions = ['Who paid?', 'Who objected?'];
  const { days } = route(sapporo, { days: 2, openQuestions });
  expect(days.map(day => day.reflectionPrompts.at(-1))).toEqual(openQuestions);
});
