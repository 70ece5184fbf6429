import { isPinned, toRadians, type MaybePoint } from '@temavia/contract';
import { centreOf, joinNeighbours, sketch } from './sketch';

export interface CoverStop extends MaybePoint {
  visited: boolean;
}

/** A position from 0 to 1 on each axis. */
export interface CoverDot {
  x: number;
  y: number;
  filled: boolean;
}

/** From the city's position, so that it is the same in every language. */
export function citySeed({ lat, lon }: { lat: number; lon: number }): number {
  const cell =
    Math.round((lat + 90) * 10) * 3601 + Math.round((lon + 180) * 10);
  // Scatters the map's cells, so that neighbouring cities look unalike.
  return (cell * 46_061) % 65_521;
}

const DECORATIVE_DOTS = 5;

function decorativeDots(seed: number, visitedShare: number): CoverDot[] {
  return Array.from({ length: DECORATIVE_DOTS }, (_, index) => ({
    x: index / (DECORATIVE_DOTS - 1),
    y: ((index + seed) % 2) * 0.55 + (((seed * (index + 3)) % 97) / 97) * 0.45,
    filled: index < Math.round(visitedShare * DECORATIVE_DOTS),
  }));
}

const MOST_DOTS = 7;

/** On a long route, neighbouring stops share a dot, which fills once any is visited. */
export function coverDots(stops: CoverStop[], seed: number): CoverDot[] {
  const pins = stops.filter(isPinned);
  const [first, second] = pins;
  if (!first || !second) {
    return decorativeDots(
      seed,
      stops.filter(stop => stop.visited).length / (stops.length || 1),
    );
  }
  const walk = pins.map(({ lat, lon, visited }) => ({
    // The sine keeps a route across the antimeridian in one piece.
    x: Math.sin(toRadians(lon - first.lon)) * Math.cos(toRadians(first.lat)),
    y: toRadians(first.lat - lat),
    visited,
  }));
  const runs = joinNeighbours(walk, MOST_DOTS);
  return sketch(runs.map(centreOf)).map((spot, index) => ({
    ...spot,
    filled: runs[index]?.some(stop => stop.visited) ?? false,
  }));
}

export const BRAND_SEED = 0;

/** Temavia's mark. */
export const BRAND_DOTS: CoverDot[] = (
  [
    [0, 1],
    [0.18, 0.56],
    [0.45, 0.67],
    [0.6, 0.14],
    [0.88, 0],
    [1, 0.47],
    [0.79, 0.97],
  ] as const
).map(([x, y]) => ({ x, y, filled: true }));
