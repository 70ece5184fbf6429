import { cityMatchSchema, LANGUAGES } from '@temavia/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { fuzzRuns } from '../../../../dev/testing/fuzzRuns';
import { alternateName, geoname, testGazetteer, WORLD } from './fixtures';

const { gazetteer, load } = await testGazetteer();
const { findCity } = gazetteer;

beforeAll(() => load(WORLD));

test.each([
  ['  KYŌTO ', 'Kyoto'],
  ['Kyoto City', 'Kyoto'],
  ['京都', 'Kyoto'],
  ['ｷｮｳﾄ', 'Kyoto'],
  ['교토시', 'Kyoto'],
  ['广岛', 'Hiroshima'],
  ['廣島', 'Hiroshima'],
  ['津', 'Tsu'],
  ['빈', 'Vienna'],
  ['ベネチア', 'Venice'],
  ['giessen', 'Gießen'],
  ['Nuernberg', 'Nürnberg'],
  ['Nurnberg', 'Nürnberg'],
  ['St. Petersburg', 'Saint Petersburg'],
  ['Xian', 'Xi’an'],
  ['New York', 'New York City'],
  ['nyc', 'New York City'],
  ['日本京都', 'Kyoto'],
  ['일본 교토', 'Kyoto'],
  ['Kyoto, JPN', 'Kyoto'],
  ['Uji, Kyoto Prefecture', 'Uji'],
  ['Seoul, Korea', 'Seoul'],
  ['Wien (Österreich)', 'Vienna'],
])('%s is a whole name of %s', async (query, name) => {
  expect(await findCity(query, 'en')).toMatchObject({ name, exact: true });
});

test.each([
  ['k', 'Kyoto'],
  ['교ㅌ', 'Kyoto'],
  ['굩', 'Kyoto'],
  ['Kyoto, Ja', 'Kyoto'],
  ['Kyoto, Kansai', 'Kyoto'],
  ['Paris, Germany', 'Paris'],
  ['San', 'San Diego'],
  ['Seuol', 'Seoul'],
  ['Hiroshma, Japan', 'Hiroshima'],
  ['Edinborough', 'Edinburgh'],
  ['とうきょう', 'Tokyo'],
])('%s only suggests %s', async (query, name) => {
  expect(await findCity(query, 'en')).toMatchObject({ name, exact: false });
});

test.each(['Xqzzy', '%', '_', '…', "'; DROP TABLE cities; --"])(
  '%s is no city',
  async query => {
    expect(await findCity(query, 'en')).toBeNull();
  },
);

describe('namesakes', () => {
  test("Ontario's Cambridge is no nearer to a French speaker than England's", async () => {
    expect(await findCity('Cambridge', 'fr')).toMatchObject({
      countryCode: 'GB',
    });
  });

  test('Cambridge offers the one in Massachusetts, with its own point and box', async () => {
    const match = await findCity('Cambridge', 'en');
    expect(match).toMatchObject({ region: 'England', countryCode: 'GB' });
    const [other] = match.alternatives;
    expect(other).toMatchObject({
      region: 'Massachusetts',
      country: 'United States',
      exact: true,
    });
    expect(other.lon).toBeCloseTo(-71.1, 1);
    expect(other.bbox).toEqual([-71.2209, 42.2981, -70.9991, 42.4619]);
  });

  test.each([
    ['Cambridge, MA', 'US'],
    ['cambridge massachusetts usa', 'US'],
    ['Cambridge UK', 'GB'],
    ['Paris Texas', 'US'],
    ['Paris, Frankreich', 'FR'],
  ])('%s leaves one', async (query, countryCode) => {
    expect(await findCity(query, 'en')).toMatchObject({
      countryCode,
      exact: true,
      alternatives: [],
    });
  });

  test('a village typed in full is offered beside larger cities that start so', async () => {
    const cities = [...'abcdefghijklmnop'].map((letter, at) =>
      geoname(200 + at, `Zel${letter}`, '', 10, at, 'NG.01', 900_000),
    );
    await load({
      'NG.txt': cities.join('') + geoname(299, 'Zel', '', 9, 9, 'NG.01', 500),
    });
    const { alternatives } = await findCity('Zel', 'en');
    expect(alternatives).toHaveLength(7);
    expect(alternatives.at(-1)).toMatchObject({ name: 'Zel', exact: true });
  });
});

test('a box wraps across the antimeridian', async () => {
  const [west, , east] = (await findCity('Waiyevo', 'en')).bbox;
  expect(west).toBeCloseTo(179.96, 2);
  expect(east).toBeCloseTo(-179.92, 2);
});

describe('the name shown', () => {
  test.each([
    ['京都', 'ja', '京都', '日本'],
    ['Tokyo', 'ja', '東京', '日本'],
    ['Tokyo', 'zh', '东京', '日本'],
    ['きょう', 'ja', '京都', '日本'],
    ['Kyoto', 'ko', '교토', '일본'],
    ['Munich', 'ja', 'ミュンヘン', 'ドイツ'],
    ['Münch', 'de', 'München', 'Deutschland'],
    ['慕尼黑', 'fr', 'Munich', 'Allemagne'],
    ['Hiroshima', 'zh', '广岛', '日本'],
    ['Istanbul', 'ko', '이스탄불', expect.any(String)],
    ['Istanbul', 'zh', 'Istanbul', '土耳其'],
    ['Edo', 'en', 'Tokyo', 'Japan'],
  ])(
    'without language tags, %s in %s is %s',
    async (query, lang, name, country) => {
      expect(await findCity(query, lang)).toMatchObject({ name, country });
    },
  );

  test('with tags it is the preferred one, which also finds the city', async () => {
    await load({
      'alternateNamesV2.txt': [
        alternateName(7, 'fr', 'Nuremberg', { preferred: '1' }),
        alternateName(7, 'fr', 'Norberg'),
        alternateName(7, 'de', 'Nuorenberc', { historic: '1' }),
        alternateName(7, 'zh', '紐倫堡'),
        alternateName(7, 'zh-CN', '纽伦堡'),
        alternateName(102, 'fr', 'Bavière'),
      ].join(''),
    });
    expect(await findCity('Nuremberg, Bavière', 'fr')).toMatchObject({
      name: 'Nuremberg',
      region: 'Bavière',
      exact: true,
    });
    expect((await findCity('Nuremberg', 'de')).name).toBe('Nürnberg');
    expect((await findCity('Nuremberg', 'zh')).name).toBe('纽伦堡');
  });
});

test('any text gets a valid answer or none', async () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      'Paris',
      '京都',
      '굩',
      'ㄺ',
      'ヴ',
      'ー',
      ', ',
      '(',
      ' ',
      '市',
      '\0',
      '\\',
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(pieces),
      fc.constantFrom(...LANGUAGES),
      async (query, lang) => {
        cityMatchSchema.nullable().parse(await findCity(query.join(''), lang));
      },
    ),
    fuzzRuns(150),
  );
});
