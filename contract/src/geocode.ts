import { z } from 'zod';
import { bboxSchema, latitudeSchema, longitudeSchema } from './geography';
import { languageSchema } from './learner';
import { LIMITS } from './limits';
import { requiredText } from './text';

const commaSeparatedBbox = z
  .string()
  .regex(/^( *[^, ]+ *,){3} *[^, ]+ *$/, 'must be west,south,east,north')
  .transform(text => text.split(',').map(Number))
  .pipe(bboxSchema);

/** With `bbox` it asks for a place inside the box; without, for a city. */
export const geocodeQuerySchema = z.object({
  q: requiredText(LIMITS.placeCharacters),
  lang: languageSchema.default('en'),
  bbox: commaSeparatedBbox.optional(),
});

export const placeMatchSchema = z.object({
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  bbox: bboxSchema,
});
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

export const citySchema = placeMatchSchema.extend({
  /** Empty where the gazetteer knows none. */
  region: z.string(),
  country: z.string(),
  countryCode: z.string(),
  /** The query was one of this city's whole names, not a prefix or a near spelling. */
  exact: z.boolean(),
});
export type City = z.infer<typeof citySchema>;

export const cityMatchSchema = citySchema.extend({
  alternatives: z.array(citySchema).max(7),
});
export type CityMatch = z.infer<typeof cityMatchSchema>;
