interface Spot {
  x: number;
  y: number;
}

const distance = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y);

export const centreOf = (spots: Spot[]): Spot => ({
  x: spots.reduce((sum, { x }) => sum + x, 0) / spots.length,
  y: spots.reduce((sum, { y }) => sum + y, 0) / spots.length,
});

/** Splits a walk into at most `count` runs, by joining the nearest neighbours first. */
export function joinNeighbours<T extends Spot>(
  walk: T[],
  count: number,
): T[][] {
  const runs = walk.map(spot => [spot]);
  while (runs.length > count) {
    const gaps = runs.map((run, index) => {
      const next = runs[index + 1];
      // Long runs count as further apart, so that none swallows half of the walk.
      return next
        ? distance(centreOf(run), centreOf(next)) * run.length * next.length
        : Infinity;
    });
    const at = gaps.indexOf(Math.min(...gaps));
    runs.splice(at, 2, runs.slice(at, at + 2).flat());
  }
  return runs;
}

const TRUE_TO_SCALE = 0.35;

/** From 0 to 1, mostly by rank, so that a cluster opens up. Ties go by the order of the walk. */
function spread(values: number[], value: number, index: number): number {
  const before = values.filter(
    (other, at) => other < value || (other === value && at < index),
  );
  const byRank = before.length / (values.length - 1);
  const low = Math.min(...values);
  const span = Math.max(...values) - low;
  const byScale = span === 0 ? byRank : (value - low) / span;
  return byRank + (byScale - byRank) * TRUE_TO_SCALE;
}

type Leg = [from: Spot, to: Spot];

const legsOf = (spots: Spot[]) =>
  spots.flatMap((from, index): Leg[] => {
    const to = spots[index + 1];
    return to ? [[from, to]] : [];
  });

function separates([from, to]: Leg, [a, b]: Leg): boolean {
  const side = ({ x, y }: Spot) =>
    (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
  // The margin keeps rounding from making legs on one line cross.
  return side(a) * side(b) < -1e-9;
}

/** Turns each loop over. That always shortens the line, so it comes to an end. */
function untangle(spots: Spot[]): Spot[] {
  const legs = legsOf(spots);
  for (const [first, leg] of legs.entries()) {
    const last = legs.findIndex(
      other => separates(leg, other) && separates(other, leg),
    );
    if (last > first) {
      return untangle([
        ...spots.slice(0, first + 1),
        ...spots.slice(first + 1, last + 1).reverse(),
        ...spots.slice(last + 1),
      ]);
    }
  }
  return spots;
}

const clamp = (value: number, most: number) =>
  Math.min(most, Math.max(0, value));

function nearestOnLeg(spot: Spot, [from, to]: Leg): Spot {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = (spot.x - from.x) * dx + (spot.y - from.y) * dy;
  const share = clamp(along / (dx * dx + dy * dy || 1), 1);
  return { x: from.x + share * dx, y: from.y + share * dy };
}

// The sketch is laid out in a box 1 high and `WIDTH` wide, the shape of a cover's.
const WIDTH = 2;
const CLEARANCE = 0.42;
const ROUNDS = 12;
const STEP = 0.4;

/** Moves the spot and a leg that passes too near it apart. */
function makeRoom(spot: Spot, leg: Leg): void {
  const nearest = nearestOnLeg(spot, leg);
  const gap = distance(spot, nearest);
  if (gap >= CLEARANCE) return;
  const away = Math.atan2(spot.y - nearest.y, spot.x - nearest.x);
  for (const moved of [spot, ...leg]) {
    const push = (CLEARANCE - gap) * (moved === spot ? STEP : -STEP / 2);
    moved.x = clamp(moved.x + push * Math.cos(away), WIDTH);
    moved.y = clamp(moved.y + push * Math.sin(away), 1);
  }
}

/**
 * Lays out a walk of two or more spots from 0 to 1 on each axis, as a transit map would:
 * the order and the overall shape stay, while distances even out and crossings go.
 */
export function sketch(walk: Spot[]): Spot[] {
  const [xs, ys] = [walk.map(({ x }) => x), walk.map(({ y }) => y)];
  const spots = untangle(
    walk.map(({ x, y }, index) => ({
      x: spread(xs, x, index) * WIDTH,
      y: spread(ys, y, index),
    })),
  );
  const legs = legsOf(spots);
  for (let round = 0; round < ROUNDS; round++) {
    for (const leg of legs)
      for (const spot of spots) if (!leg.includes(spot)) makeRoom(spot, leg);
  }
  return spots.map(({ x, y }) => ({ x: x / WIDTH, y }));
}
