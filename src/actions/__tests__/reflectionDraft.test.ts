import { samplePlan, storeSamples } from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { readReflectionPage } from '../../storage/reflections';
import { reflectionTable } from '../../storage/tables';
import { deleteJourney } from '../journeys';
import { AUTOSAVE_MS, openReflectionDraft } from '../reflectionDraft';

async function setUp() {
  const { app, services } = await launchTestApp();
  const plan = samplePlan();
  await storeSamples(app, plan);
  jest.useFakeTimers();
  const [day] = plan.days;
  const prompt = { dayId: day.id, prompt: day.reflectionPrompts[0] };
  const open = async (target: any = prompt) =>
    openReflectionDraft(app, (await readReflectionPage(app.db, target))!);
  const rows = () => reflectionTable.select(app.db, 'ORDER BY rowid');
  return { app, services, plan, prompt, open, rows, draft: await open() };
}

afterEach(() => jest.useRealTimers());

test('saves after a pause', async () => {
  const { draft, rows, plan, prompt } = await setUp();
  draft.type('sluice gate');
  expect(await rows()).toEqual([]);
  await jest.advanceTimersByTimeAsync(AUTOSAVE_MS.pause);
  expect(await rows()).toMatchObject([
    { ...prompt, journeyId: plan.journey.id, body: 'sluice gate' },
  ]);
});

test('saves again and again during typing that never pauses', async () => {
  const { draft, rows } = await setUp();
  const keysPerSave = AUTOSAVE_MS.longest / 100;
  for (let typed = 1; typed <= keysPerSave * 2.5; typed++) {
    draft.type('x'.repeat(typed));
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(await rows()).toMatchObject([{ body: 'x'.repeat(keysPerSave * 2) }]);
});

test('what is typed during a slow write is not called saved, and a flush waits for it', async () => {
  const { draft, rows, services } = await setUp();
  const { write } = services.sql;
  services.sql.write = async statements => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await write(statements);
  };
  draft.type('sluice');
  const flushed = draft.flush();
  await jest.advanceTimersByTimeAsync(50);
  draft.type('sluice gate');
  await jest.advanceTimersByTimeAsync(60);
  expect(draft.state.getState().savedText).toBe('sluice');

  await jest.advanceTimersByTimeAsync(100);
  expect(await flushed).toBe(true);
  expect(await rows()).toMatchObject([{ body: 'sluice gate' }]);
});

test('a failed write keeps the text and the earlier row, until a later one succeeds', async () => {
  const { draft, rows, services } = await setUp();
  draft.type('first');
  await draft.flush();
  services.sql.beforeStatement = sql => {
    if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
  };
  draft.type('first and second');
  expect(await draft.flush()).toBe(false);
  expect(draft.state.getState()).toEqual({
    text: 'first and second',
    savedText: 'first',
    failure: 'storageFull',
  });
  expect(await rows()).toMatchObject([{ body: 'first' }]);

  services.sql.beforeStatement = () => {};
  expect(await draft.flush()).toBe(true);
  expect(draft.state.getState().failure).toBeNull();
  expect(await rows()).toMatchObject([{ body: 'first and second' }]);
});

test('what lies past 5,000 code points stays as a draft and comes back whole', async () => {
  const { draft, rows, open } = await setUp();
  const body = '𠮷'.repeat(5000);
  draft.type(`\n${body} and more`);
  await draft.flush();
  expect(await rows()).toMatchObject([{ body, excess: ' and more' }]);
  expect((await open()).state.getState().text).toBe(`${body} and more`);
});

test('an emptied entry leaves the record, and returns in its place when written again', async () => {
  const { draft, rows } = await setUp();
  draft.type('first');
  await draft.flush();
  const [{ id, createdAt }] = await rows();
  draft.type(' \n\u3000');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await rows()).toEqual([]);
  draft.type('again');
  await draft.flush();
  expect(await rows()).toMatchObject([{ id, createdAt, body: 'again' }]);
});

test('a prompt and a stop each keep one entry, and every free note is a new one', async () => {
  const { open, rows, prompt, plan } = await setUp();
  const [stop] = plan.stops;
  for (const target of [prompt, { stopId: stop.id }, { journeyId: null }]) {
    for (const letter of 'ab') {
      const draft = await open(target);
      draft.type(draft.state.getState().text + letter);
      await Promise.all([draft.flush(), draft.flush()]);
    }
  }
  expect(await rows()).toMatchObject([
    { body: 'ab', prompt: prompt.prompt, stopId: null },
    { body: 'ab', prompt: '', stopId: stop.id, placeName: stop.placeName },
    { body: 'a', journeyId: null },
    { body: 'b', journeyId: null },
  ]);
});

test('reading an entry writes nothing', async () => {
  const { draft, open, services } = await setUp();
  draft.type('first');
  await draft.flush();
  const write = jest.spyOn(services.sql, 'write');
  expect(await (await open()).flush()).toBe(true);
  expect(write).not.toHaveBeenCalled();
});

test('text for a journey that went meanwhile is kept in Unfiled', async () => {
  const { app, draft, rows, plan, prompt } = await setUp();
  await deleteJourney(app, plan.journey.id);
  draft.type('still mine');
  expect(await draft.flush()).toBe(true);
  expect(await rows()).toMatchObject([
    { body: 'still mine', prompt: prompt.prompt, journeyId: null, dayId: null },
  ]);
  expect(await readReflectionPage(app.db, prompt)).toBeNull();
});
