import type { Bbox } from '@temavia/contract';
import { captureTimes, deviceToday, nowInstant } from '../../src/domain/dates';
import type {
  Day,
  Journey,
  PhotoQuestion,
  Reflection,
  Report,
  Stop,
  Translation,
} from '../../src/domain/entities';
import { newId } from '../../src/domain/ids';
import { kyoto } from '../content/cities/kyoto';
import { SAMPLE_CITIES } from '../content/cities/sampleCities';
import { sampleRouteEvents } from '../content/sampleRouteEvents';

/** `city` may be the English name of any sample city. */
export function sampleJourney({
  city = 'Kyoto',
  ...changes
}: Partial<Journey> = {}): Journey {
  const known = SAMPLE_CITIES.find(({ names }) => names.en === city);
  const { lat, lon, region, country, countryCode } = known ?? kyoto;
  const nativeLang = changes.nativeLang ?? 'en';
  const now = nowInstant();
  return {
    id: newId(),
    city: known?.names[nativeLang] ?? city,
    region,
    country: country[nativeLang],
    countryCode,
    lat,
    lon,
    bbox: [lon - 0.2, lat - 0.15, lon + 0.2, lat + 0.15] satisfies Bbox,
    topic: 'Urban planning',
    days: 2,
    startDate: deviceToday(),
    profile: 'student',
    nativeLang,
    carriedQuestions: [],
    status: 'active',
    routeComplete: true,
    reopened: false,
    lastOpenedAt: now,
    createdAt: now,
    updatedAt: now,
    ...changes,
  };
}

/** A journey with its whole route: Kyoto, 2 days and 6 stops from today, unless changed. */
export function samplePlan(changes: Partial<Journey> = {}, visitedStops = 0) {
  const journey = sampleJourney(changes);
  const journeyId = journey.id;
  const days: Day[] = [];
  const stops: Stop[] = [];
  let dayId = '';
  for (const event of sampleRouteEvents(journey)) {
    if (event.type === 'day') {
      const { type, ...day } = event;
      dayId = newId();
      days.push({ ...day, id: dayId, journeyId });
    } else {
      const { type, dayIndex, ...stop } = event;
      const visited = stops.length < visitedStops;
      const visitedAt = visited ? journey.updatedAt : null;
      stops.push({
        ...stop,
        id: newId(),
        journeyId,
        dayId,
        addedByLearner: false,
        visited,
        visitedAt,
      });
    }
  }
  return { journey, journeys: [journey], days, stops };
}

const unfiledItem = () => ({ id: newId(), journeyId: null, ...captureTimes() });

export const sampleReflection = (
  changes: Partial<Reflection> = {},
): Reflection => ({
  ...unfiledItem(),
  dayId: null,
  stopId: null,
  prompt: '',
  placeName: '',
  body: 'The straight streets are for show. Daily life happens in the lanes behind them.',
  excess: '',
  updatedAt: nowInstant(),
  ...changes,
});

export const sampleTranslation = (
  changes: Partial<Translation> = {},
): Translation => ({
  ...unfiledItem(),
  sourceLang: 'en',
  targetLang: 'ja',
  sourceText: 'May I see the original?',
  targetText: '原本を見せていただけますか？',
  reading: 'Genpon o misete itadakemasu ka?',
  input: 'text',
  saved: false,
  ...changes,
});

/** The row alone: the caller writes the files if it needs them. */
export function samplePhotoQuestion(
  changes: Partial<PhotoQuestion> = {},
): PhotoQuestion {
  const item = unfiledItem();
  return {
    ...item,
    stopId: null,
    placeName: '',
    imagePath: `photos/${item.id}.jpg`,
    thumbnailPath: `photos/${item.id}-thumb.jpg`,
    ocrText: '琵琶湖疏水',
    ocrLang: 'ja',
    question: 'What am I looking at?',
    answer:
      'A marker for the canal that brings water from Lake Biwa through the hills into Kyoto.',
    period: 'Meiji era; the first canal opened in 1890.',
    significance:
      'It gave the former capital power, freight and a reason to grow again.',
    answerLang: 'en',
    ...changes,
  };
}

export const sampleReport = (
  changes: Partial<Report> & { journeyId: string },
): Report => ({
  id: newId(),
  lang: 'en',
  discoveries: [
    'The grid orders the city from outside, while the lanes order it from within.',
  ],
  evidence: [[]],
  highlights: [
    {
      dayIndex: 0,
      text: 'Finding the old palace axis in an ordinary shopping street.',
    },
  ],
  connections: ['Tax rules shaped the houses as much as carpenters did.'],
  openQuestions: ['Who maintains a lane that belongs to nobody?'],
  summary:
    'You came to read a plan and kept finding the places where people had amended it.',
  recordSize: 0,
  generatedAt: nowInstant(),
  ...changes,
});
