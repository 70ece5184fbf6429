import fc from 'fast-check';
import { SAMPLE_CITIES } from '../../../dev/content/cities/sampleCities';
import { samplePlan } from '../../../dev/samples';
import { coverColor } from '../../theme/tokens';
import { citySeed, coverDots } from '../cover';

const pin = (lat, lon, visited = false) => ({ lat, lon, visited });

/** On a card, where the line is 120 by 54 points and a dot 11 across. */
function expectDotsApart(dots) {
  dots.forEach((dot, index) => {
    expect(Math.min(dot.x, dot.y)).toBeGreaterThanOrEqual(0);
    expect(Math.max(dot.x, dot.y)).toBeLessThanOrEqual(1);
    for (const other of dots.slice(0, index)) {
      const gap = Math.hypot((dot.x - other.x) * 120, (dot.y - other.y) * 54);
      expect(gap).toBeGreaterThan(11);
    }
  });
}

test('a short route has a dot for each pin, north up, with the visited ones filled', () => {
  const [southWest, north, east] = coverDots(
    [
      pin(35.0, 135.7, true),
      pin(null, null, true),
      pin(35.1, 135.75),
      pin(35.05, 135.8, true),
    ],
    1,
  );

  expect(southWest).toEqual({ x: 0, y: 1, filled: true });
  expect(north).toMatchObject({ y: 0, filled: false });
  expect(east).toMatchObject({ x: 1, filled: true });
});

test('a week in any sample city is drawn as seven dots that do not touch', () => {
  for (const { names } of SAMPLE_CITIES) {
    const dots = coverDots(samplePlan({ city: names.en, days: 7 }, 1).stops, 1);
    expect(dots.map(dot => Number(dot.filled))).toEqual([1, 0, 0, 0, 0, 0, 0]);
    expectDotsApart(dots);
  }
});

test('dots never touch, also for stops in one building, on one street or far out', () => {
  const offset = fc.constantFrom(0, 0, 0.0001, 0.0002, 0.003, -0.004, 0.2);
  const route = fc.array(fc.tuple(offset, offset), {
    minLength: 2,
    maxLength: 28,
  });
  fc.assert(
    fc.property(route, offsets => {
      const pins = offsets.map(([north, east]) => pin(52 + north, 13 + east));
      expectDotsApart(coverDots(pins, 1));
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a route across the antimeridian runs from west to east', () => {
  const [west, middle, east] = coverDots(
    [pin(-16.8, 179.9), pin(-16.7, 179.99), pin(-16.9, -179.9)],
    1,
  );
  expect(west.x).toBeLessThan(middle.x);
  expect(middle.x).toBeLessThan(east.x);
});

test('with fewer than two pins, the line comes from the city alone', () => {
  const [kyoto, paris] = SAMPLE_CITIES.map(citySeed);
  expect(coverDots([pin(35, 135)], kyoto)).toEqual(coverDots([], kyoto));
  expect(coverDots([], kyoto)).not.toEqual(coverDots([], paris));
  expectDotsApart(coverDots([], kyoto));
});

test('the six colours are shared evenly over the map', () => {
  const uses = {};
  for (let lat = 30; lat < 55; lat += 0.5) {
    for (let lon = -10; lon < 20; lon += 0.5) {
      const color = coverColor(citySeed({ lat, lon }));
      uses[color] = (uses[color] ?? 0) + 1 / 3000;
    }
  }
  expect(Object.values(uses)).toEqual(Array(6).fill(expect.closeTo(1 / 6, 1)));
  expect(new Set(SAMPLE_CITIES.map(citySeed).map(coverColor)).size).toBe(6);
});
