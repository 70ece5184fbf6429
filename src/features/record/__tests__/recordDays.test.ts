import {
  samplePhotoQuestion,
  sampleReflection,
  sampleTranslation,
} from '../../../../dev/samples';
import { recordDays } from '../recordDays';

const SAMPLES = {
  reflection: sampleReflection,
  translation: sampleTranslation,
  photo: samplePhotoQuestion,
};

const item = (kind: string, id: string, localTime: string, changes = {}) => ({
  kind,
  ...SAMPLES[kind]({
    id,
    localTime,
    createdAt: `${localTime}:00.000Z`,
    ...changes,
  }),
});

const RECORD = [
  item('translation', 'ask', '2027-04-06T13:55'),
  item('photo', 'sign', '2027-04-06T13:56', { imagePath: 'photos/a.jpg' }),
  item('translation', 'reply', '2027-04-06T13:57', {
    sourceLang: 'ja',
    targetLang: 'en',
    saved: true,
  }),
  item('reflection', 'evening', '2027-04-06T18:40'),
  item('translation', 'ticket', '2027-04-07T09:00'),
  item('photo', 'more', '2027-04-07T10:03', { imagePath: 'photos/a.jpg' }),
];

const outline = (record: any[], filter: any) =>
  recordDays(record, filter).map(
    ({ date, entries }) =>
      `${date.slice(5)} ${entries.map(entry => entry.items.map(({ id }) => id).join('+'))}`,
  );

test.each([
  ['all', ['04-07 more,ticket', '04-06 evening,sign,ask+reply']],
  ['notes', ['04-06 evening']],
  ['translations', ['04-07 ticket', '04-06 ask+reply']],
  ['photos', ['04-07 more', '04-06 sign']],
  ['phrases', ['04-06 reply']],
])('%s, by day and the latest first', (filter, expected) => {
  expect(outline(RECORD, filter)).toEqual(expected);
});

test('a later question about the same photo is a follow-up', () => {
  expect(
    recordDays(RECORD, 'photos').map(day => day.entries[0].isFollowUp),
  ).toEqual([true, false]);
});

test('flying back across the date line repeats no day', () => {
  const note = (id: string, localTime: string, utc: string) =>
    item('reflection', id, localTime, { createdAt: `${utc}:00.000Z` });
  const record = [
    note('tokyo', '2027-04-06T20:00', '2027-04-06T11:00'),
    note('airport', '2027-04-07T00:30', '2027-04-06T15:30'),
    note('honolulu', '2027-04-06T13:00', '2027-04-06T23:00'),
  ];
  expect(outline(record, 'all')).toEqual([
    '04-07 airport',
    '04-06 honolulu,tokyo',
  ]);
});
