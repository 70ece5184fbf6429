import { expect, test } from 'vitest';
import { PINNED_SITES } from './cities/sampleCities';
import { allNames } from './cities/sampleCity';

// After editing a city, `npx vitest run samplePlaces -u` rewrites the table.
test('the table that the gazetteer imports lists the sample cities’ pinned places', async () => {
  const rows = PINNED_SITES.map(site => {
    const [name, ...others] = allNames(site);
    return [name, site.lat, site.lon, site.kind, 1, others.join('|')];
  });
  const header = ['name', 'lat', 'lon', 'kind', 'rank', 'alt_names'];

  await expect(
    [header, ...rows].map(row => `${row.join('\t')}\n`).join(''),
  ).toMatchFileSnapshot('./samplePlaces.tsv');
});
