import { distanceKm, isPinned, type MaybePoint } from '@temavia/contract';

/** The model's order has a teaching logic, so a small saving is not worth it. */
const LEAST_SAVING = 0.15;

/** The straight-line walk through the places that have a pin. */
export function walkKm(places: MaybePoint[]): number {
  return places
    .filter(isPinned)
    .reduce((km, to, n, pins) => km + distanceKm(pins[n - 1] ?? to, to), 0);
}

function permutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((first, n) =>
    permutations(items.toSpliced(n, 1)).map(rest => [first, ...rest]),
  );
}

/** The first place and those without a pin keep their slots. */
export function shortestOrder<Place extends MaybePoint>(places: Place[]) {
  const movable = (place: Place, slot: number) => slot > 0 && isPinned(place);
  return permutations(places.filter(movable))
    .map(moved =>
      places.flatMap((place, slot) =>
        movable(place, slot) ? moved.splice(0, 1) : [place],
      ),
    )
    .reduce((best, order) => (walkKm(order) < walkKm(best) ? order : best));
}

export function walkingOrder<Place extends MaybePoint>(places: Place[]) {
  const shortest = shortestOrder(places);
  return walkKm(shortest) < walkKm(places) * (1 - LEAST_SAVING)
    ? shortest
    : places;
}
