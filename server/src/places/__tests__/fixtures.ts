import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from 'vitest';
import { createThrowawayDatabase } from '../../../../dev/postgres/throwawayDatabase';
import { createPool, migrate } from '../../database';
import { fileSource } from '../import/fileSource';
import { importSources, type ImportOptions } from '../import/importSources';
import { createPostgresGazetteer } from '../postgresGazetteer';

type Content = string | Uint8Array;

/** Writes files to a folder that lasts as long as the test file. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'temavia-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (name: string, content: Content) => {
    const path = join(folder, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    return path;
  };
}

/** An empty gazetteer that lasts as long as the test file. */
export async function testGazetteer() {
  const { url, drop } = await createThrowawayDatabase();
  const pool = createPool(url);
  afterAll(async () => {
    await pool.end();
    await drop();
  });
  await migrate(url);
  const write = scratchFiles();
  return {
    url,
    pool,
    write,
    gazetteer: createPostgresGazetteer(pool),
    load: (files: Record<string, Content>, options?: ImportOptions) =>
      importSources(
        url,
        Object.entries(files).map(([name, content]) =>
          fileSource(write(name, content)),
        ),
        options,
      ),
    empty: async () => {
      await pool.query(
        'TRUNCATE sources, cities, city_keys, regions, translations, place_keys',
      );
    },
  };
}

export async function readAll(location: string) {
  const entries = [];
  for await (const entry of fileSource(location).read(() => {}))
    entries.push(entry);
  return entries;
}

export const tsv = (rows: unknown[][]) =>
  rows.map(row => `${row.join('\t')}\n`).join('');

/** A line of a GeoNames dump. `region` is as in US.MA, `feature` as in P.PPL. */
export function geoname(
  id,
  name,
  otherNames,
  lat,
  lon,
  region,
  population,
  feature = 'P.PPL',
) {
  const [country, code] = region.split('.');
  const where = [
    lat,
    lon,
    ...feature.split('.'),
    country,
    '',
    code,
    '',
    '',
    '',
  ];
  return tsv([
    [
      id,
      name,
      name,
      otherNames,
      ...where,
      population,
      '',
      0,
      'UTC',
      '2026-01-01',
    ],
  ]);
}

/** A line of alternateNamesV2. */
export const alternateName = (
  id,
  lang,
  name,
  { preferred = '', historic = '' } = {},
) => tsv([[1, id, lang, name, preferred, '', '', historic, '', '']]);

// Model-written, in GeoNames' layouts, with made-up ids and rounded figures.
// prettier-ignore
export const WORLD = {
  'cities500.txt': [
    geoname(1, 'Kyoto', 'Kioto,UKY,きょうとし,キョウト,京都,京都市,교토 시', 35.02, 135.75, 'JP.22', 1_460_000),
    geoname(2, 'Tokyo', 'Edo,Tokio,东京,東京,東京都,도쿄', 35.69, 139.69, 'JP.40', 8_300_000, 'P.PPLC'),
    geoname(3, 'Hiroshima', '広島', 34.4, 132.45, 'JP.11', 1_200_000),
    geoname(4, 'Tsu', '津市', 34.73, 136.52, 'JP.23', 270_000),
    geoname(5, 'Munich', 'Muenchen,München,ミュンヘン,慕尼黑,뮌헨', 48.14, 11.58, 'DE.02', 1_260_000),
    geoname(6, 'Gießen', '', 50.59, 8.67, 'DE.05', 89_000),
    geoname(7, 'Nürnberg', '', 49.45, 11.08, 'DE.02', 515_000),
    geoname(8, 'Vienna', 'Wien,빈', 48.21, 16.37, 'AT.09', 1_690_000, 'P.PPLC'),
    geoname(9, 'Cambridge', '', 52.2, 0.12, 'GB.ENG', 145_000),
    geoname(10, 'Cambridge', '', 42.38, -71.11, 'US.MA', 110_000),
    geoname(11, 'Paris', 'Parigi', 48.85, 2.35, 'FR.11', 2_140_000, 'P.PPLC'),
    geoname(12, 'Paris', '', 33.66, -95.56, 'US.TX', 25_000),
    geoname(13, 'Saint Petersburg', '', 59.94, 30.31, 'RU.66', 5_350_000),
    geoname(14, 'Edinburgh', '', 55.95, -3.2, 'GB.SCT', 500_000),
    geoname(15, 'San Diego', 'SAN', 32.72, -117.16, 'US.CA', 1_390_000),
    geoname(16, 'New York City', 'NYC', 40.71, -74.01, 'US.NY', 8_800_000),
    geoname(17, 'Waiyevo', '', -16.79, -179.98, 'FJ.03', 600),
    geoname(18, 'Venice', 'ヴェネツィア', 45.44, 12.33, 'IT.20', 51_000),
    geoname(19, 'Uji', '', 34.89, 135.8, 'JP.22', 180_000),
    geoname(20, 'Seoul', '서울', 37.57, 126.98, 'KR.11', 10_000_000, 'P.PPLC'),
    geoname(21, 'Xi’an', '', 34.26, 108.93, 'CN.26', 9_600_000),
    geoname(22, 'Istanbul', '伊斯坦堡,拜占庭,비잔티움,이스탄불', 41.01, 28.95, 'TR.34', 15_000_000),
    geoname(23, 'Cambridge', '', 43.36, -80.31, 'CA.08', 100_000),
  ].join(''),
  'admin1CodesASCII.txt': tsv([
    ['JP.22', 'Kyoto', 'Kyoto', 101],
    ['DE.02', 'Bavaria', 'Bavaria', 102],
    ['GB.ENG', 'England', 'England', 103],
    ['US.MA', 'Massachusetts', 'Massachusetts', 104],
    ['US.TX', 'Texas', 'Texas', 105],
  ]),
};
