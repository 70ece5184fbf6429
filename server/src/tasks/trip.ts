import {
  LIMITS,
  textUpTo,
  type Bbox,
  type Language,
  type Point,
  type Profile,
  type RouteRequest,
} from '@temavia/contract';
import { z } from 'zod';

/** What both of a route's tasks are told about the trip. */
export interface Trip {
  city: string;
  region?: string;
  countryCode?: string;
  /** Tells namesakes apart. */
  centre: Point;
  topic: string;
  profile: Profile;
  nativeLang: Language;
  dayCount: number;
  /** Left open by an earlier journey. */
  openQuestions?: string[];
}

function centreOf([west, south, east, north]: Bbox): Point {
  const lon = (west + east) / 2 + (west > east ? 180 : 0);
  const rounded = (degrees: number) => Number(degrees.toFixed(2));
  return {
    lat: rounded((south + north) / 2),
    lon: rounded(lon > 180 ? lon - 360 : lon),
  };
}

export function tripOf(request: RouteRequest): Trip {
  const { bbox, days, held, startDate, ...told } = request;
  return { ...told, centre: centreOf(bbox), dayCount: days };
}

const FULL_DATE = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'full',
  timeZone: 'UTC',
});

/** Spells out the weekday, since models work it out badly. */
export function dateOfDay({ startDate }: RouteRequest, dayIndex: number) {
  if (!startDate) return undefined;
  const date = new Date(startDate);
  date.setUTCDate(date.getUTCDate() + dayIndex);
  return FULL_DATE.format(date);
}

export const daysOf = (request: RouteRequest) =>
  Array.from({ length: request.days }, (_, index) => ({
    key: `day${index + 1}`,
    day: index + 1,
    date: dateOfDay(request, index),
  }));

const MOST_PASSAGES = 4;

/** A blank or surplus item is dropped, which is cheaper than asking again. */
export const fewPassages = z
  .array(textUpTo(LIMITS.passageCharacters))
  .overwrite(passages => passages.filter(Boolean).slice(0, MOST_PASSAGES))
  .min(1)
  .max(MOST_PASSAGES);

/** A required key for each part: in an array, models repeat and skip slots. */
export const keyedSchema = (parts: { key: string }[], part: z.ZodType) =>
  z.object(Object.fromEntries(parts.map(({ key }) => [key, part])));
