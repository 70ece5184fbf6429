import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { fileSource } from '../import/fileSource';
import { geoname, readAll, scratchFiles } from './fixtures';

const write = scratchFiles();
const read = (content: string | Uint8Array) => readAll(write('input', content));

const TABLE =
  'name\tlat\tlon\tkind\trank\talt_names\nCafé Süd\t-33.5\t18.25\tmuseum\t2.5\t南|South\n';
const PLACE = {
  type: 'place',
  name: 'Café Süd',
  lat: -33.5,
  lon: 18.25,
  kind: 'museum',
  rank: 2.5,
  otherNames: ['南', 'South'],
};
const CSV = TABLE.replaceAll('\t', ',');
const ZIP = zipSync(
  {
    'readme.txt': Buffer.from('About this dump'),
    '__MACOSX/._places.tsv': Buffer.from([0, 5]),
    'places.tsv': Buffer.from(TABLE),
  },
  { level: 0 },
);

describe('a place table', () => {
  test.each(
    Object.entries({
      'with tabs': TABLE,
      gzipped: gzipSync(TABLE),
      zipped: ZIP,
      'from Windows': `\ufeff${CSV.replaceAll('\n', '\r\n')}`,
      'from an old Mac': TABLE.replaceAll('\n', '\r'),
      'with semicolons and decimal commas': TABLE.replaceAll(
        '\t',
        ';',
      ).replaceAll('.', ','),
      'with every cell quoted': CSV.replace(/[^,\n]+/g, '"$&"'),
      'with quoted cells between tabs': TABLE.replace(/[^\t\n]+/g, '"$&"'),
      'with a title and empty rows': `Our places,,\n\n${CSV},,,,,\n\n`,
      'with its header repeated': CSV + CSV.split('\n')[0],
      'with its own headings and order':
        'Notes, Longitude, Latitude, NAME, Alt names, Kind, Rank\nx, 18.25° E, 33.5° S, Café  Süd , 南; South, Museum, 2.5',
      'with a row of units': CSV.replace('\n', '\n,deg,deg,,,\n'),
      'with full-width digits': CSV.replace('18.25', '１８．２５'),
      'with decomposed accents': TABLE.normalize('NFD'),
    }),
  )('loads %s', async (_, content) => {
    expect(await read(content)).toEqual([PLACE]);
  });

  test('reads thousands in a rank by the coordinates’ decimal mark', async () => {
    const entries = await read(
      'name;lat;lon;rank\nA;1,5;2;1.200\nB;1.5;2;1,200\nC;1,5;2;1,200',
    );
    expect(entries.map(({ rank }) => Math.round(rank))).toEqual([
      1200, 1200, 1,
    ]);
  });

  test('keeps a quote that belongs to a name', async () => {
    const entries = await read(
      'name\tlat\tlon\n"Fram" Museum\t1.5\t2\n"Open\t1.5\t2\n',
    );
    expect(entries.map(({ name }) => name)).toEqual(['"Fram" Museum', '"Open']);
  });

  test.each([
    ['Mill,north,2.5', 'the latitude "north" is not a number from -90 to 90'],
    ['Mill,135.7,35.1', 'the latitude "135.7" is not a number from -90 to 90'],
    ['Mill,1.5', 'the longitude "" is not a number'],
    [',1.5,2.5', 'the name is empty'],
    ['Mill,35,01,135,7', 'do not line up with the header'],
    ['Mill,1.5,2.5,high', 'the rank "high" is not a number'],
  ])('reports the row %s with its file and line', async (row, problem) => {
    const entries = await read(
      `Title\nname,lat,lon,rank\n\n${row}\nWeir,1.5,2.5\n`,
    );
    expect(entries).toMatchObject([
      {
        type: 'bad',
        file: expect.stringMatching(/input$/),
        line: 4,
        problem: expect.stringContaining(problem),
      },
      { name: 'Weir' },
    ]);
  });
});

test.each([
  ['', 'the file is empty'],
  ['Dear reader', 'a table whose header has name, lat and lon'],
  ['name,lat\nMill,1', 'the header on line 1 has no lon column'],
  ['name,lat,lon,latitude', 'two lat columns'],
  [
    'name,lat,lon\n"Mill,1.5,2.5\nWeir,1.5,2.5\n',
    'line 2 opens a quote that never closes',
  ],
  [
    '{"type":"FeatureCollection","features":[{"type":"Feature"}]}',
    'osmium export -f geojsonseq',
  ],
  [Buffer.from(CSV, 'latin1'), 'save as CSV UTF-8'],
  [Buffer.from(`\ufeff${TABLE}`, 'utf16le'), 'save as CSV UTF-8'],
  [
    zipSync({ '[Content_Types].xml': Buffer.from('<a/>') }),
    'this is a workbook',
  ],
  [gzipSync(TABLE).subarray(0, -9), 'damaged or cut short'],
  [
    Buffer.from(
      Buffer.from(ZIP).toString('latin1').replace('33.5', '34.5'),
      'latin1',
    ),
    'damaged',
  ],
])('file %# is refused with its cause', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('a GeoNames country file gives cities and places, and leaves out hotels', async () => {
  const entries = await read(
    geoname(1, 'Uji', '宇治,uji shi,Удзи', 34.89, 135.8, 'JP.22', 180_000) +
      geoname(2, 'Ōbaku', '', 34.91, 135.8, 'JP.22', 0, 'P.PPLX') +
      geoname(3, 'Uji Eki', '宇治駅', 34.89, 135.8, 'JP.22', 0, 'S.RSTN') +
      geoname(4, 'Byodoin', '', 34.8, 135.7, 'JP.22', 0, 'S.HTL') +
      geoname(5, 'Japan', '', 36, 138, 'JP.00', 126_000_000, 'A.PCLI') +
      '6\tCut short',
  );
  expect(entries).toMatchObject([
    { type: 'city', name: 'Uji', otherNames: ['宇治'] },
    { type: 'place', name: 'Ōbaku', kind: 'area' },
    { type: 'place', name: 'Uji Eki', kind: 'station' },
    { type: 'bad', line: 6, problem: 'it has 2 columns, not 19' },
  ]);
});

test('OpenStreetMap gives named sights, each at the middle of its shape', async () => {
  const feature = (properties, coordinates: unknown = [2, 1]) =>
    `\u001e${JSON.stringify({ type: 'Feature', geometry: { coordinates }, properties })}\n`;
  // prettier-ignore
  const outline = [[[[10, 50], [10.2, 50], [10.2, 50.1], [10, 50]]]];
  const entries = await read(
    feature(
      {
        'name:en': 'Mill',
        name: 'Mühle',
        alt_name: 'A;B',
        'name:etymology': 'C',
        tourism: 'museum',
        wikidata: 'Q1',
      },
      outline,
    ) +
      feature({ name: 'Mühle', highway: 'bus_stop' }) +
      feature({ amenity: 'bench' }) +
      feature({ name: 'x'.repeat(5_000_000) }) +
      feature({ name: 'Nowhere' }, []),
  );
  expect(entries).toMatchObject([
    {
      name: 'Mühle',
      otherNames: ['Mill', 'A', 'B'],
      lat: 50.05,
      lon: 10.1,
      kind: 'museum',
      rank: 10,
    },
    { type: 'bad', line: 4, problem: 'the line is too long' },
    { type: 'bad', line: 5, problem: 'the geometry has no coordinates' },
  ]);
});

describe('a URL', async () => {
  const server = createServer(({ url }, reply) => {
    if (url.startsWith('/places.zip')) return reply.end(ZIP);
    if (url !== '/cut.tsv') return reply.writeHead(404).end();
    reply.writeHead(200, { 'content-length': 9999 });
    reply.write(TABLE, () => reply.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close());
  const base = `http://127.0.0.1:${server.address().port}`;

  test('is downloaded and unpacked, and its query is not kept', async () => {
    const url = `${base}/places.zip?token=secret`;
    expect(await readAll(url)).toEqual([PLACE]);
    expect(fileSource(url)).toMatchObject({ name: 'places', origin: base });
  });

  test('fails if it is missing or cut short', async () => {
    await expect(readAll(`${base}/gone?token=secret`)).rejects.toThrow(
      `${base}/gone: the server answered 404.`,
    );
    await expect(readAll(`${base}/cut.tsv`)).rejects.toThrow(
      `${base}/cut.tsv: `,
    );
  });
});
