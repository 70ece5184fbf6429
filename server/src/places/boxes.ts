import { toRadians, type Bbox, type Point } from '@temavia/contract';

const KM_PER_DEGREE = 111.2;

const round = (degrees: number) => Math.round(degrees * 1e4) / 1e4;
const wrapLongitude = (lon: number) => ((lon + 540) % 360) - 180;

export function boxAround({ lat, lon }: Point, halfSideKm: number): Bbox {
  const halfHeight = halfSideKm / KM_PER_DEGREE;
  const halfWidth = Math.min(90, halfHeight / Math.cos(toRadians(lat)));
  return [
    round(wrapLongitude(lon - halfWidth)),
    round(Math.max(-90, lat - halfHeight)),
    round(wrapLongitude(lon + halfWidth)),
    round(Math.min(90, lat + halfHeight)),
  ];
}

export const cityRadiusKm = (population: number) =>
  Math.min(35, Math.max(6, 0.5 * population ** 0.25));

export const cityBox = (city: Point & { population: number }) =>
  boxAround(city, cityRadiusKm(city.population));
