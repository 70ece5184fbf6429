import { samplePlan } from '../../../dev/samples';
import { frameAround } from '../mapFrame';
import { openingSpot, outlineRoute, routeTally } from '../routeOutline';

test('stops that arrive out of order take their planned numbers', () => {
  const plan = samplePlan({ days: 3, routeComplete: false });
  const days = outlineRoute(
    {
      ...plan,
      days: plan.days.slice(0, 2),
      stops: [plan.stops[2], plan.stops[4]],
    },
    [],
  );

  const slots = days.flatMap(day => day.slots);
  expect(slots.filter(slot => slot.stop).map(slot => slot.number)).toEqual([
    3, 5,
  ]);
  expect(slots[0].place.name).toBe(plan.stops[0].placeName);
  expect(days[2].plan).toBeNull();
  expect(routeTally(days)).toEqual({
    plannedDays: 2,
    plannedStops: 6,
    stops: 2,
    visitedStops: 0,
  });
});

test('a distance needs two pins in a row on one day', () => {
  const plan = samplePlan();
  plan.stops.forEach((stop, index) =>
    Object.assign(stop, { lat: index / 100, lon: 0 }),
  );
  Object.assign(plan.stops[1], { lat: null, lon: null });

  expect(
    outlineRoute(plan, []).map(day =>
      day.slots.map(slot => slot.kmFromPrevious),
    ),
  ).toEqual([
    [null, null, null],
    [null, expect.closeTo(1.11), expect.closeTo(1.11)],
  ]);
});

test.each([
  ['the stop asked for', 0, 1, 2, { dayIndex: 0, position: 2 }],
  ['today', 1, 1, null, { dayIndex: 1 }],
  ['the first unvisited stop', 4, null, null, { dayIndex: 1, position: 1 }],
  ['the heading of a day not yet started', 3, null, null, { dayIndex: 1 }],
  ['the top once all is visited', 6, null, null, { dayIndex: 0 }],
])('the route opens on %s', (_, visited, today, asked, spot) => {
  const plan = samplePlan({}, visited);
  expect(
    openingSpot(outlineRoute(plan, []), today, plan.stops[asked]?.id),
  ).toEqual(spot);
});

test('the map frames pins across the antimeridian the short way', () => {
  const frame = frameAround([
    { lat: -16.8, lon: 179.98 },
    { lat: -16.8, lon: -179.96 },
  ]);
  expect(frame.lon).toBeCloseTo(-179.99);
  expect(frame.lonSpan).toBeLessThan(0.1);
  expect(frame.latSpan).toBeGreaterThan(0);
});
