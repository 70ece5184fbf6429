import type { DayEvent, RouteRequest, StopEvent } from '@temavia/contract';
import { composeDay, textFor } from './route/composeDay';

/** Each day and then its stops, with pins, less what `held` lists. There is no `done`. */
export function sampleRouteEvents(
  request: RouteRequest,
): (DayEvent | StopEvent)[] {
  const [west, south, east, north] = request.bbox;
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const trip = { ...request, centre, dayCount: request.days };

  return Array.from({ length: request.days }).flatMap((_, index) => {
    const { stops, ...plan } = composeDay(trip, index);
    const held = request.held?.find(day => day.index === index);
    const places = held?.places ?? stops.map(stop => stop.place);
    const day: DayEvent = { type: 'day', index, ...plan, places };

    const missing = places
      .map(({ name, ...whereabouts }, order): StopEvent => ({
        type: 'stop',
        dayIndex: index,
        order,
        placeName: name,
        ...whereabouts,
        ...textFor(stops, name, order),
      }))
      .filter(({ order }) => !held?.stopOrders.includes(order));
    return held ? missing : [day, ...missing];
  });
}
