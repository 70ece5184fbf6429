import {
  sampleJourney,
  samplePhotoQuestion,
  samplePlan,
  sampleReflection,
  sampleTranslation,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { SEARCH_CHARACTERS } from '../../domain/searchText';
import { search } from '../search';

async function libraryWith(...parts: any[]) {
  const { app } = await launchTestApp();
  await storeSamples(app, ...parts);
  const find = async (query: string, more = {}) =>
    (await search(app.db, { query, ...more })).groups.flatMap(group =>
      group.found.map(item => item.id),
    );
  return { db: app.db, find };
}

async function finds(query: string, body: string) {
  const { find } = await libraryWith({
    reflections: [sampleReflection({ body })],
  });
  return (await find(query)).length === 1;
}

test.each([
  ['SLUICE', 'The sluice gate'],
  ['gate  sluice', 'The sluice gate'],
  ['"sluice", gate.', 'The sluice gate'],
  ['ecluse', 'L’Écluse'],
  ["l'écluse", 'L’E\u0301cluse'],
  ['strasse', 'Hauptstraße'],
  ['coeur', 'Sacré-Cœur'],
  ['kyōto', 'Kyoto'],
  ['istanbul', 'İSTANBUL'],
  ['nanzenji', 'Nanzen-ji'],
  ['saint-germain', 'Saint Germain'],
  ['ＫＹＯＴＯ　１８９０', 'Kyoto in 1890'],
  ['ｲﾝｸﾗｲﾝ ｶﾞｲﾄﾞ', 'ガイドとインクラインへ'],
  ['いんくらいん', '蹴上インクライン'],
  ['水', '琵琶湖疏水'],
  ['水路、京都', '京都の水路は今も使われている'],
  ['水闸，运河', '大运河上的水闸'],
  ['运河水闸', '大运河上的水闸'],
  ['수로 청계', '청계천의 수로는 깊다'],
  ['수로'.normalize('NFD'), '수로는'],
  ['𠮷田', '𠮷田さん'],
  ['50%', 'About 50% brick'],
  ['a_b', 'plan a_b'],
  ['\\', 'a\\b'],
])('%j finds %j', async (query, body) => {
  expect(await finds(query, body)).toBe(true);
});

test.each([
  ['sluice weir', 'The sluice gate'],
  ['%', 'The sluice gate'],
  ['g_te', 'The sluice gate'],
  ['s*e', 'The sluice gate'],
  ["' OR 1=1 --", 'The sluice gate'],
  ['  , ', 'The sluice, gate'],
  ['かき', 'かぎ'],
  ['수', '술'],
])('%j does not find %j', async (query, body) => {
  expect(await finds(query, body)).toBe(false);
});

test('a run of Han characters is parted only when it is found nowhere whole', async () => {
  const { find } = await libraryWith({
    reflections: [
      sampleReflection({ id: 'whole', body: '运河水闸' }),
      sampleReflection({ id: 'apart', body: '运河上的水闸' }),
    ],
  });
  expect(await find('运河水闸')).toEqual(['whole']);
});

describe('in a library', () => {
  const plan = samplePlan({ id: 'kyoto', topic: 'Waterworks' });
  const library = () =>
    libraryWith({
      journeys: [plan.journey, sampleJourney({ id: 'berlin', city: 'Berlin' })],
      days: plan.days,
      stops: [
        {
          ...plan.stops[0],
          id: 'stop',
          title: 'Gates',
          placeName: 'Keage',
          activity: '',
          whyItMatters: '',
          questions: ['Who opens the sluice?'],
        },
      ],
      reflections: [
        sampleReflection({
          id: 'note',
          journeyId: 'kyoto',
          body: 'A sluice',
          excess: 'overflow',
        }),
      ],
      translations: [
        sampleTranslation({
          id: 'turn',
          journeyId: 'berlin',
          sourceText: 'Which sluice?',
        }),
      ],
      photoQuestions: [
        samplePhotoQuestion({
          id: 'photo',
          ocrText: 'SLUICE No. 2',
          answer: null,
        }),
      ],
    });

  test('every kind of item is found', async () => {
    const { find } = await library();
    expect(await find('sluice')).toEqual(['note', 'turn', 'photo', 'stop']);
    expect(await find('waterworks japan')).toEqual(['kyoto']);
    expect(await find('2 sluice')).toEqual(['photo']);
  });

  test("a word may be the journey's, but the journey alone brings none of its items", async () => {
    const { find } = await library();
    expect(await find('kyoto sluice')).toEqual(['note', 'stop']);
    expect(await find('sluice berlin')).toEqual(['turn']);
    expect(await find('kyoto')).toEqual(['kyoto']);
    expect(await find('kyoto waterworks')).toEqual(['kyoto']);
  });

  test('a search within a record keeps to it', async () => {
    const { find } = await library();
    const within = (journeyId: string | null) =>
      find('sluice', { within: { journeyId } });
    expect(await within('kyoto')).toEqual(['note']);
    expect(await within(null)).toEqual(['photo']);
  });

  test('a draft past the limit and a missing answer are not text of the record', async () => {
    const { find } = await library();
    expect(await find('overflow')).toEqual([]);
    expect(await find('null')).toEqual([]);
  });

  test('the longest query fits in one statement', async () => {
    const { find } = await library();
    const words = Array.from({ length: SEARCH_CHARACTERS }, (_, index) =>
      String.fromCharCode(0x4e00 + index),
    );
    expect(await find(words.join(''))).toEqual([]);
  });
});

test('results come latest first, a page at a time, with their journeys', async () => {
  const journeys = Array.from({ length: 9 }, () => sampleJourney());
  const { db } = await libraryWith({
    journeys,
    reflections: [3, 1, 4, 9, 5, 2, 6, 8, 7].map(day =>
      sampleReflection({
        id: String(day),
        journeyId: journeys[day - 1].id,
        createdAt: `2027-04-0${day}T10:00:00.000Z`,
      }),
    ),
  });
  async function page(reflection: number) {
    const results = await search(db, {
      query: 'lanes',
      extraPages: { reflection },
    });
    const [{ found, hasMore }] = results.groups;
    return [
      found.map(item => item.id).join(''),
      hasMore,
      results.journeys.length,
    ];
  }
  expect(await page(0)).toEqual(['98765', true, 5]);
  expect(await page(1)).toEqual(['987654321', false, 9]);
});
