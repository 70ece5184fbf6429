import { expect, test } from 'vitest';
import { testGazetteer } from '../../server/src/places/__tests__/fixtures';
import { loadDevPlaces } from './loadDevPlaces';

const { url, pool, gazetteer } = await testGazetteer();

async function loadedIds(minPopulation: number) {
  await loadDevPlaces(url, { minPopulation });
  const { rows } = await pool.query('SELECT name, id FROM sources');
  return Object.fromEntries(rows.map(({ name, id }) => [name, id]));
}

test('loads real cities and the samples, then only what has changed', async () => {
  const first = await loadedIds(1_000_000);
  const kyoto = await gazetteer.findCity('京都', 'ja');
  expect(kyoto).toMatchObject({ name: '京都', region: 'Kyoto', exact: true });
  expect(await gazetteer.findPlace(['二条城'], kyoto.bbox)).not.toBeNull();

  const second = await loadedIds(5_000_000);
  expect(second['dev-sample-places']).toBe(first['dev-sample-places']);
  expect(await gazetteer.findCity('京都', 'ja')).toBeNull();
});
