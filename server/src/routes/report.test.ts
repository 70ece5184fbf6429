import { countCharacters, reportReplySchema } from '@temavia/contract';
import { describe, expect, it } from 'vitest';
import { PLAN_CHARACTERS, RECORD_CHARACTERS } from '../report/prepare';
import { scriptedEndpoint } from './__tests__/scriptedEndpoint';
import { reportRoutes } from './report';

const note = {
  id: 'note-id',
  kind: 'reflection',
  dayIndex: 0,
  about: 'What surprised you?',
  text: 'The canal made power as well as carrying boats.',
};
const phrase = {
  id: 'phrase-id',
  kind: 'translation',
  dayIndex: 0,
  text: 'Who built this?',
};
const photo = {
  id: 'photo-id',
  kind: 'photo',
  dayIndex: null,
  about: 'What is this?',
  text: 'A brick aqueduct.',
};
const day = (index, visited: string[] = []) => ({
  index,
  objectives: ['Trace the water supply'],
  visited,
});
const record = {
  city: 'Kyoto',
  topic: 'urban planning',
  nativeLang: 'fr',
  days: [day(0), day(1), day(2, ['Keage Incline'])],
  items: [note, phrase, photo],
};

const draft = {
  discoveries: [{ evidence: ['n1'], text: 'One canal did two jobs.' }],
  highlights: { day1: 'The canal.', day3: 'The incline.' },
  connections: ['Water and power share a route.'],
  openQuestions: ['Who paid for it?'],
  summary: 'Water shaped the plan.',
};
const endpoint = (change = {}) =>
  scriptedEndpoint(reportRoutes, { reply: { ...draft, ...change } });

async function promptFor(change) {
  const { post, calls } = endpoint();
  expect((await post({ ...record, ...change })).status).toBe(200);
  return calls[0];
}

const notes = (count, fields) =>
  Array.from({ length: count }, (_, index) => ({
    ...note,
    id: `id-${index}`,
    ...fields,
  }));

describe('grounding', () => {
  it('keeps own thoughts apart from AI answers, under short ids', async () => {
    const { input, instructions } = await promptFor({});
    expect(input.ownNotes).toEqual([
      { id: 'n1', day: 1, about: note.about, text: note.text },
    ]);
    expect(input.translations).toEqual([
      { id: 't1', day: 1, text: phrase.text },
    ]);
    expect(input.aiPhotoAnswers).toEqual([
      { id: 'p1', about: photo.about, text: photo.text },
    ]);
    expect(input.days[2]).toEqual({
      day: 3,
      objectives: ['Trace the water supply'],
      visited: ['Keage Incline'],
    });
    expect(instructions).toContain('Write in French');
    expect(instructions).not.toMatch(/Kyoto|urban planning|canal/);
  });

  it('cites by the ids that were sent, and drops any other', async () => {
    const discoveries = [
      { evidence: ['P1', 'n9', 'n1', 'n1', '__proto__'], text: 'First' },
      { evidence: ['invented'], text: 'Second' },
      { evidence: ['t1'], text: 'Third' },
    ];
    const { body } = await endpoint({ discoveries }).post(record);
    expect(body.discoveries).toEqual(['First', 'Second', 'Third']);
    expect(body.evidence).toEqual([['photo-id', 'note-id'], [], ['phrase-id']]);
  });

  it('drops highlights outside the journey or for an empty day', async () => {
    const highlights = {
      day9: 'No.',
      day0: 'No.',
      day2: 'No.',
      ...draft.highlights,
    };
    const items = [note, { ...phrase, dayIndex: 6 }];
    const { body } = await endpoint({ highlights }).post({ ...record, items });
    expect(body.highlights).toEqual([
      { dayIndex: 0, text: 'The canal.' },
      { dayIndex: 2, text: 'The incline.' },
    ]);
  });

  it.each([
    ['no stop is visited', [day(0), day(1)]],
    ['the route has no days yet', []],
  ])(
    'fills all five sections when no item has a day and %s',
    async (_, days) => {
      const items = [note, phrase].map(item => ({ ...item, dayIndex: null }));
      const { body } = await endpoint().post({ ...record, days, items });
      expect(reportReplySchema.parse(body)).toEqual({
        ...draft,
        discoveries: ['One canal did two jobs.'],
        evidence: [['note-id']],
        highlights: [{ dayIndex: 0, text: 'The canal.' }],
      });
    },
  );
});

describe('the character budget', () => {
  const lengthOf = ({ about = '', text }) => countCharacters(about + text);

  it('shortens the largest record evenly and drops nothing', async () => {
    const items = notes(200, {
      about: '問'.repeat(2000),
      text: '𠮷'.repeat(5000),
    });
    const { ownNotes } = (await promptFor({ items })).input;
    expect(ownNotes.map(lengthOf)).toEqual(
      Array(200).fill(RECORD_CHARACTERS / 200),
    );
    expect(ownNotes[199].text).toMatch(/^𠮷{70,}…$/u);
  });

  it('leaves short items whole and gives their room to long ones', async () => {
    const items = [
      ...notes(100, { about: undefined, text: 's'.repeat(20) }),
      ...notes(10, { about: undefined, text: 'l'.repeat(5000) }),
    ];
    const { ownNotes } = (await promptFor({ items })).input;
    expect(ownNotes.map(lengthOf)).toEqual([
      ...Array(100).fill(20),
      ...Array(10).fill((RECORD_CHARACTERS - 2000) / 10),
    ]);
  });

  it('bounds the objectives too', async () => {
    const objectives = Array(8).fill('o'.repeat(2000));
    const { input } = await promptFor({ days: [{ ...day(0), objectives }] });
    const sent = input.days[0].objectives;
    expect(sent).toHaveLength(8);
    expect(sent.join('').length).toBeLessThanOrEqual(PLAN_CHARACTERS);
  });
});

it.each([
  ['an empty record', [], 'items:'],
  ['201 items', notes(201, {}), 'items:'],
  [
    'an over-long item',
    notes(1, { text: 'あ'.repeat(5001) }),
    'items[0].text:',
  ],
  ['an unknown kind', notes(1, { kind: 'video' }), 'items[0].kind:'],
])('refuses %s before any model call', async (_, items, field) => {
  const { post, calls } = endpoint();
  const { status, body } = await post({ ...record, items });
  expect(status).toBe(400);
  expect(body.message).toContain(field);
  expect(calls).toEqual([]);
});

it.each([
  [422, { accepted: false }],
  [502, { discoveries: [] }],
  [502, { highlights: {} }],
  [502, { connections: [] }],
  [502, { openQuestions: [] }],
  [502, { summary: '' }],
])('answers %i when the model writes %j', async (status, change) => {
  expect((await endpoint(change).post(record)).status).toBe(status);
});
