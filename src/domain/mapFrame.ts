import { toRadians, type Point } from '@temavia/contract';

/** A centre, and how many degrees show around it. */
export interface MapFrame extends Point {
  latSpan: number;
  lonSpan: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** How much of the map lies under floating controls. */
export interface MapInsets {
  top: number;
  bottom: number;
}

// About 900 m: a lone pin still shows its neighbourhood.
const LEAST_SPAN = 0.008;
const MARGIN = 1.35;
const LEAST_FREE_HEIGHT = 44;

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

/** Fits a frame between the controls. Where they leave no room, the top inset gives way first. */
export function fitFrame(frame: MapFrame, size: MapSize, insets: MapInsets) {
  const spare = Math.max(0, size.height - LEAST_FREE_HEIGHT);
  const bottom = Math.min(insets.bottom, spare);
  const top = Math.min(insets.top, spare - bottom);
  const lonShrink = Math.cos(toRadians(frame.lat));
  const pixelsPerLat = Math.min(
    size.width / (frame.lonSpan * lonShrink),
    (size.height - top - bottom) / frame.latSpan,
  );
  return { top, bottom, pixelsPerLat, pixelsPerLon: pixelsPerLat * lonShrink };
}
