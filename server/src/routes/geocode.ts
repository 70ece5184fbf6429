import { geocodeQuerySchema } from '@temavia/contract';
import { Hono } from 'hono';
import { ApiError } from '../http/apiError';
import { validated } from '../http/validation';
import type { Gazetteer } from '../places/gazetteer';

export function geocodeRoutes(gazetteer: Gazetteer) {
  return new Hono().get(
    '/',
    validated('query', geocodeQuerySchema),
    async c => {
      const { q, lang, bbox } = c.req.valid('query');
      if (bbox) return c.json(await gazetteer.findPlace([q], bbox));

      const city = await gazetteer.findCity(q, lang);
      // With nothing loaded, "no such city" would blame the learner's spelling.
      if (!city && (await gazetteer.counts()).cities === 0) {
        throw new ApiError('places_unavailable', 'No cities are loaded yet.');
      }
      return c.json(city);
    },
  );
}
