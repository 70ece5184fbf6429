import { placeMatchSchema } from '@temavia/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { fuzzRuns } from '../../../../dev/testing/fuzzRuns';
import { testGazetteer, tsv, WORLD } from './fixtures';

const { gazetteer, load } = await testGazetteer();

// Model-written. Some rows are made up, to be a rival or a trap.
const PLACES = tsv([
  ['name', 'lat', 'lon', 'kind', 'rank', 'alt_names'],
  ['Nijō Castle', 35.014, 135.748, '', 20, '二条城'],
  ['Nijō', 35.011, 135.742, 'station'],
  ['Gion', 35.004, 135.775],
  ['Kyoto (sculpture)', 35.1, 135.7],
  ['Ryōan-ji', 35.034, 135.718],
  ['Chion-in', 35.006, 135.784],
  ['Kiyomizu-dera', 34.995, 135.785],
  ['Shimogamo Shrine', 35.039, 135.773],
  ['Kyoto National Museum', 34.99, 135.773],
  ['伏見稲荷大社', 34.967, 135.773],
  ['Bamboo Forest (Kyoto, Japan)', 35.017, 135.671],
  ['Arashiyama', 35.012, 135.678, 'area'],
  ['Jizō-in', 35.05, 135.7],
  ['Jizō-in', 34.89, 135.81],
  ['Yasaka Shrine', 35.004, 135.779, '', 40],
  ['Yasaka Shrine', 35.12, 135.6],
  ['Museum of Modern Art, Faraway', 35.17, 135.93],
  ['Tokyo National Museum', 35.719, 139.776],
  ['Louvre', 48.861, 2.336, 'museum'],
  ['Musée Picasso', 48.86, 2.362],
  ['Conservatoire de Paris', 48.889, 2.391],
  ["St Mary's Church, Eastbank", 48.84, 2.4],
  ['Lenbach House', 48.147, 11.564],
  ['Sendling Gate', 48.134, 11.568],
  ['Munich Botanical Garden', 48.164, 11.5],
  ['Müller Fountain', 48.13, 11.59],
  ['Gyeongbokgung', 37.58, 126.977],
  ['Solomon R. Guggenheim Museum', 40.783, -73.959],
  ['Meridian Marker', -16.8, 179.99],
  ['Wairiki Mission', -16.81, -179.99],
]);

beforeAll(() => load({ ...WORLD, 'places.tsv': PLACES }));

async function find(city: string, ...names: string[]) {
  const { bbox } = await gazetteer.findCity(city, 'en');
  return gazetteer.findPlace(names, bbox);
}

test.each([
  ['Kyoto', 'nijo castle', 'Nijō Castle'],
  ['Kyoto', 'Château de Nijō', 'Nijō Castle'],
  ['Kyoto', 'Nijō-jō', 'Nijō Castle'],
  ['Kyoto', '二條城', 'Nijō Castle'],
  ['Kyoto', '니조성', 'Nijō Castle'],
  ['Kyoto', 'Nijo Castle, Kyoto, Japan', 'Nijō Castle'],
  ['Kyoto', 'Shogun’s residence (Nijo Castle)', 'Nijō Castle'],
  ['Kyoto', 'Gare de Nijō', 'Nijō'],
  ['Kyoto', 'Gion District', 'Gion'],
  ['Kyoto', 'Ryoanji Temple', 'Ryōan-ji'],
  ['Kyoto', 'Ryoan Temple (rock garden)', 'Ryōan-ji'],
  ['Kyoto', 'Temple Ryōan-ji nord de Kyoto', 'Ryōan-ji'],
  ['Kyoto', 'Chion-in Temple', 'Chion-in'],
  ['Kyoto', 'Chionin', 'Chion-in'],
  ['Kyoto', 'Kiyomizudera', 'Kiyomizu-dera'],
  ['Kyoto', 'Shimogamo-jinja', 'Shimogamo Shrine'],
  ['Kyoto', 'Nationalmuseum Kioto', 'Kyoto National Museum'],
  ['Kyoto', '京都国立博物館', 'Kyoto National Museum'],
  ['Kyoto', '교토국립박물관', 'Kyoto National Museum'],
  ['Kyoto', '伏见稻荷大社', '伏見稲荷大社'],
  ['Kyoto', 'Arashiyama Bamboo Grove', 'Bamboo Forest (Kyoto, Japan)'],
  ['Paris', 'Musée du Louvre', 'Louvre'],
  ['Paris', 'The Louvre', 'Louvre'],
  ['Paris', 'MUSEE NATIONAL PICASSO PARIS', 'Musée Picasso'],
  ['Paris', 'Conservatoire', 'Conservatoire de Paris'],
  ['Munich', 'Lenbachhaus', 'Lenbach House'],
  ['Munich', 'Sendlinger Tor', 'Sendling Gate'],
  ['Munich', 'Botanischer Garten München', 'Munich Botanical Garden'],
  ['Munich', 'Muellerbrunnen', 'Müller Fountain'],
  ['Seoul', 'Gyeongbok Palace', 'Gyeongbokgung'],
  ['Seoul', '경복궁', 'Gyeongbokgung'],
  ['New York', 'Guggenheim Museum', 'Solomon R. Guggenheim Museum'],
  ['Waiyevo', 'Meridian Marker', 'Meridian Marker'],
  ['Waiyevo', 'Wairiki Mission, Waiyevo', 'Wairiki Mission'],
])('in %s, %s is %s', async (city, query, name) => {
  expect(await find(city, query)).toMatchObject({ name });
});

test.each([
  ['Kyoto', 'Tokyo National Museum', 'lies outside the box'],
  ['Kyoto', 'Gion Museum', 'is not the district'],
  ['Kyoto', 'Kyoto', 'is the whole city'],
  ['Kyoto', 'Gion Building', 'is not the district'],
  ['Kyoto', 'Lantern Archive (Gion)', 'is not its address'],
  ['Kyoto', 'Lantern Archive, Gion', 'is not its address'],
  ['Kyoto', 'Gion National Museum', 'is not the city’s'],
  ['Kyoto', 'Kyoto Museum', 'is not the national one'],
  ['Kyoto', 'Kyoto National Maritime Museum', 'has a word more'],
  ['Kyoto', 'Kyoto Museum of Modern Art', 'is not another town’s'],
  ['Kyoto', 'Nijo Palace', 'is another type of place'],
  ['Kyoto', 'Nijō', 'is not the station named after it'],
  ['Kyoto', 'Gion Bamboo Grove', 'lies in another district'],
  ['Kyoto', 'Jizō-in', 'has a distant rival'],
  ['Paris', "St Mary's Church, Westbank", 'is another parish’s'],
])('in %s, %s gets no pin: it %s', async (city, query) => {
  expect(await find(city, query)).toBeNull();
});

test('a town or a clear lead in rank settles rivals', async () => {
  expect(await find('Kyoto', 'Jizō-in, Uji')).toMatchObject({ lat: 34.89 });
  expect(await find('Kyoto', 'Yasaka Shrine')).toMatchObject({ lat: 35.004 });
});

test('any of a place’s names finds it, unless they point to different places', async () => {
  expect(await find('Kyoto', 'Second Avenue Fort', '', '二条城')).toMatchObject(
    { lat: 35.014, lon: 135.748 },
  );
  expect(await find('Kyoto', 'Ryōan-ji', '二条城')).toBeNull();
});

test('any text gets a valid answer or none', async () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      'Kyoto',
      'Gion',
      'château',
      '-in',
      '寺',
      '밟역',
      'ッ',
      ', ',
      '(',
      ')',
      ' ',
      '\0',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(pieces), async query => {
      placeMatchSchema.nullable().parse(await find('Kyoto', query.join('')));
    }),
    fuzzRuns(150),
  );
});
