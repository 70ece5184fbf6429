import type { HeldDay, RouteRequest, StopEvent } from '@temavia/contract';
import { stopsTask, stopTextSchema } from '../tasks/stops';
import { dateOfDay, tripOf } from '../tasks/trip';
import { writeParts, type Writer } from './writeParts';

/** One would be faster still, but every call pays for the prompt again. */
const STOPS_PER_CALL = 2;

/** Deals like cards, so that parallel calls finish the stops in walking order. */
function deal<Item>(items: Item[]): Item[][] {
  const hands = Math.ceil(items.length / STOPS_PER_CALL);
  return Array.from({ length: hands }, (_, hand) =>
    items.filter((_item, n) => n % hands === hand),
  );
}

/** Starts the calls that write a day's missing stops, and returns them. */
export function writeStops(
  request: RouteRequest,
  day: HeldDay & { earlierThemes: string[] },
  writer: Writer,
  onStop: (stop: StopEvent) => void,
): Promise<void>[] {
  const unwritten = day.places
    .map((place, order) => ({ key: `stop${order + 1}`, order, place }))
    .filter(({ order }) => !day.stopOrders.includes(order));

  return deal(unwritten).map(parts =>
    writeParts(writer, {
      parts,

      taskFor: missing =>
        stopsTask({
          ...tripOf(request),
          day: day.index + 1,
          date: dateOfDay(request, day.index),
          earlierThemes: day.earlierThemes,
          theme: day.theme,
          objectives: day.objectives,
          places: day.places.map(place => place.name),
          stopsToWrite: missing.map(({ key, order, place }) => ({
            key,
            stop: order + 1,
            name: place.name,
            localName: place.localName,
          })),
        }),

      take({ order, place: { name, ...whereabouts } }, written) {
        const { data: text } = stopTextSchema.safeParse(written);
        if (!text) return false;
        onStop({
          type: 'stop',
          dayIndex: day.index,
          order,
          placeName: name,
          ...whereabouts,
          ...text,
        });
        return true;
      },
    }),
  );
}
