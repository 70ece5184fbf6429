import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** West, south, east, north. West exceeds east across the antimeridian. */
export const bboxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([, south, , north]) => south < north, 'south must be below north');
export type Bbox = z.infer<typeof bboxSchema>;

export interface Point {
  lat: number;
  lon: number;
}

export interface MaybePoint {
  lat: number | null;
  lon: number | null;
}

export function isPinned<T extends MaybePoint>(place: T): place is T & Point {
  return place.lat !== null && place.lon !== null;
}

const EARTH_RADIUS_KM = 6371;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
