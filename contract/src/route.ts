import { z } from 'zod';
import { bboxSchema, latitudeSchema, longitudeSchema } from './geography';
import { languageSchema, profileSchema } from './learner';
import { LIMITS } from './limits';
import { requiredText, textUpTo } from './text';

export const topicSchema = requiredText(LIMITS.topicCharacters);
export const placeNameSchema = requiredText(LIMITS.placeCharacters);
export const passageSchema = requiredText(LIMITS.passageCharacters);
export const dayCountSchema = z.int().min(LIMITS.minDays).max(LIMITS.maxDays);
export const dayIndexSchema = z.int().min(0).lt(LIMITS.maxDays);

const stopOrderSchema = z.int().min(0).lt(LIMITS.maxStopsPerDay);
const passagesSchema = z.array(passageSchema).min(1).max(8);

const whereabouts = {
  localName: textUpTo(LIMITS.placeCharacters),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
};

export const plannedPlaceSchema = z.object({
  name: placeNameSchema,
  ...whereabouts,
});
export type PlannedPlace = z.infer<typeof plannedPlaceSchema>;

export const dayPlanSchema = z.object({
  index: dayIndexSchema,
  theme: passageSchema,
  objectives: passagesSchema,
  reflectionPrompts: passagesSchema,
  places: z.array(plannedPlaceSchema).min(1).max(LIMITS.maxStopsPerDay),
});

export const heldDaySchema = dayPlanSchema.extend({
  stopOrders: z.array(stopOrderSchema).max(LIMITS.maxStopsPerDay),
});
export type HeldDay = z.infer<typeof heldDaySchema>;

export const routeRequestSchema = z
  .object({
    city: placeNameSchema,
    region: textUpTo(LIMITS.placeCharacters).optional(),
    countryCode: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .optional(),
    bbox: bboxSchema,
    topic: topicSchema,
    days: dayCountSchema,
    profile: profileSchema,
    nativeLang: languageSchema,
    startDate: z.iso.date().optional(),
    openQuestions: z
      .array(passageSchema)
      .max(LIMITS.carriedQuestions)
      .optional(),
    held: z.array(heldDaySchema).max(LIMITS.maxDays).optional(),
  })
  .refine(
    ({ held = [], days }) =>
      held.every(day => day.index < days) &&
      new Set(held.map(day => day.index)).size === held.length,
    { path: ['held'], message: 'must name each day of the route at most once' },
  );
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const dayEventSchema = dayPlanSchema.extend({ type: z.literal('day') });
export type DayEvent = z.infer<typeof dayEventSchema>;

export const stopEventSchema = z.object({
  type: z.literal('stop'),
  dayIndex: dayIndexSchema,
  order: stopOrderSchema,
  title: passageSchema,
  placeName: placeNameSchema,
  ...whereabouts,
  activity: passageSchema,
  whyItMatters: passageSchema,
  questions: passagesSchema,
});
export type StopEvent = z.infer<typeof stopEventSchema>;

export const streamErrorCodeSchema = z.enum([
  'refused',
  'busy',
  'timeout',
  'unavailable',
]);
export type StreamErrorCode = z.infer<typeof streamErrorCodeSchema>;

export const routeEventSchema = z.discriminatedUnion('type', [
  dayEventSchema,
  stopEventSchema,
  z.object({ type: z.literal('done') }),
  z.object({ type: z.literal('error'), code: streamErrorCodeSchema }),
]);
export type RouteEvent = z.infer<typeof routeEventSchema>;

export const ROUTE_STREAM_TYPE = 'application/x-ndjson';
