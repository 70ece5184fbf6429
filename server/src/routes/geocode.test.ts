import { cityMatchSchema } from '@temavia/contract';
import { Hono } from 'hono';
import { beforeAll, describe, expect, test } from 'vitest';
import { replyWithError } from '../http/errors';
import { testGazetteer, WORLD } from '../places/__tests__/fixtures';
import { geocodeRoutes } from './geocode';

const { gazetteer, load } = await testGazetteer();
const app = new Hono()
  .route('/geocode', geocodeRoutes(gazetteer))
  .onError(replyWithError);

async function get(query: Record<string, string>) {
  const reply = await app.request(`/geocode?${new URLSearchParams(query)}`);
  return { status: reply.status, body: await reply.json() };
}

test('with no cities loaded, a city is unavailable rather than unknown', async () => {
  expect(await get({ q: 'Kyoto' })).toMatchObject({
    status: 503,
    body: { code: 'places_unavailable' },
  });
});

describe('with places loaded', () => {
  beforeAll(() =>
    load({
      ...WORLD,
      'places.csv': 'name,lat,lon\nHarvard Yard,42.374,-71.117',
    }),
  );

  test('a city comes in the asked language, with the contract’s fields only', async () => {
    const { body } = await get({ q: 'Kyoto', lang: 'ja' });
    expect(body).toEqual(cityMatchSchema.parse(body));
    expect(body).toMatchObject({ name: '京都', country: '日本', exact: true });
  });

  test('a stop is found in the box of the Cambridge that was picked', async () => {
    const { body: england } = await get({ q: 'Cambridge' });
    const [massachusetts] = england.alternatives;
    const inside = city => get({ q: 'Harvard Yard', bbox: city.bbox.join() });
    expect((await inside(massachusetts)).body).toEqual({
      name: 'Harvard Yard',
      lat: 42.374,
      lon: -71.117,
      bbox: [-71.12, 42.3718, -71.114, 42.3762],
    });
    expect(await inside(england)).toEqual({ status: 200, body: null });
  });

  test('an unknown city is null', async () => {
    expect(await get({ q: 'Xqzzy' })).toEqual({ status: 200, body: null });
  });
});

test.each([
  ['q', {}],
  ['q', { q: '  ' }],
  ['q', { q: 'a'.repeat(201) }],
  ['lang', { q: 'a', lang: 'xx' }],
  ['bbox', { q: 'a', bbox: '' }],
  ['bbox', { q: 'a', bbox: '1,2,3' }],
  ['bbox', { q: 'a', bbox: '1,,3,4' }],
  ['bbox', { q: 'a', bbox: 'a,b,c,d' }],
  ['bbox', { q: 'a', bbox: '1,4,3,2' }],
  ['bbox', { q: 'a', bbox: '1,2,181,4' }],
])('a bad %s gets a 400 that names it: %j', async (field, query) => {
  const { status, body } = await get(query);
  expect(status).toBe(400);
  expect(body.message).toMatch(new RegExp(`^${field}\\b`));
});
