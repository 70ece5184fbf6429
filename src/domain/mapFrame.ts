import type { Point } from '@temavia/contract';

/** A centre, and how many degrees show around it. */
export interface MapFrame extends Point {
  latSpan: number;
  lonSpan: number;
}

// About 900 m: a lone pin still shows its neighbourhood.
const LEAST_SPAN = 0.008;
const MARGIN = 1.35;

/** From -180 to 180, the short way round, which may cross the antimeridian. */
export const degreesEast = (from: number, to: number) =>
  ((to - from + 540) % 360) - 180;

function extent(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return {
    middle: (low + high) / 2,
    span: Math.max(LEAST_SPAN, (high - low) * MARGIN),
  };
}

/** Takes at least one point. */
export function frameAround(points: Point[]): MapFrame {
  const origin = points[0]?.lon ?? 0;
  const north = extent(points.map(({ lat }) => lat));
  const east = extent(points.map(({ lon }) => degreesEast(origin, lon)));
  return {
    lat: north.middle,
    lon: degreesEast(0, origin + east.middle),
    latSpan: north.span,
    lonSpan: east.span,
  };
}
