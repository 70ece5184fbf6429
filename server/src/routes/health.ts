import { Hono } from 'hono';
import { ApiError } from '../http/apiError';
import type { Gazetteer } from '../places/gazetteer';

export function healthRoutes(gazetteer: Gazetteer) {
  return new Hono().get('/', async c => {
    const counts = await gazetteer.counts().catch(() => {
      throw new ApiError('places_unavailable', 'The database does not answer.');
    });
    return c.json(counts);
  });
}
