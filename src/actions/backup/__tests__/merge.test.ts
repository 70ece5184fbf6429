import fc from 'fast-check';
import {
  samplePhotoQuestion,
  sampleReport,
  storeSamples,
} from '../../../../dev/samples';
import { fuzzRuns } from '../../../../dev/testing/fuzzRuns';
import { readReflectionPage } from '../../../storage/reflections';
import { translationTable } from '../../../storage/tables';
import { deleteJourney } from '../../journeys';
import { moveRecordItems } from '../../recordItems';
import { moveStartDate } from '../../startDate';
import { JOURNEY, twoLearners } from './learners';
import {
  backupOf,
  contentsOf,
  NOTHING_NEW,
  phoneWithSamples,
  restoreOn,
} from './phones';

// Every change is later than the one before, however fast the test runs.
jest.mock('../../../domain/dates', () => {
  let now = Date.now();
  return {
    ...jest.requireActual('../../../domain/dates'),
    nowInstant: () => new Date(++now).toISOString(),
  };
});

const bodiesOn = async phone =>
  (await contentsOf(phone)).reflections.map(note => note.body).sort();

test('the newer text of a note wins, whichever side has it', async () => {
  const [a, b] = await twoLearners();
  await a.note(0, 'first draft');
  await b.takeFrom(a);
  await b.note(0, 'second thoughts');
  expect(await b.takeFrom(a)).toEqual(NOTHING_NEW);
  expect((await a.takeFrom(b)).value.notes).toBe(1);
  expect([await bodiesOn(a), await bodiesOn(b)]).toEqual([
    ['second thoughts'],
    ['second thoughts'],
  ]);
});

test('a prompt answered on both phones keeps both answers, and opens on the newer', async () => {
  const [a, b] = await twoLearners();
  const prompt = await a.answer(0, 'earlier');
  await b.answer(0, 'later');
  await b.takeFrom(a);
  await a.takeFrom(b);
  for (const phone of [a, b]) {
    expect(await bodiesOn(phone)).toEqual(['earlier', 'later']);
    const page = await readReflectionPage(phone.app.db, prompt);
    expect(page.stored.body).toBe('later');
  }
});

test('the later arrangement wins, and notes and ticks follow their stops', async () => {
  const [a, b] = await twoLearners();
  const { stops, days } = await a.plan();
  await a.note(2, 'on the moved stop');
  await a.note(5, 'on the removed stop');
  await a.tick(1);
  await b.remove(5);
  await b.move(2, 1);
  await b.move(0, 1);
  await moveStartDate(b.app, JOURNEY, '2099-01-01');

  await a.takeFrom(b);
  const merged = await a.plan();
  expect(merged.journey.startDate).toBe('2099-01-01');
  expect(merged.stops.map(stop => [stop.id, stop.visited])).toEqual(
    [1, 0, 2, 3, 4].map(index => [stops[index].id, index === 1]),
  );
  expect(
    await a.app.db.read('SELECT dayId, stopId FROM reflections ORDER BY body'),
  ).toEqual([
    { dayId: days[1].id, stopId: stops[2].id },
    { dayId: days[1].id, stopId: null },
  ]);

  await b.takeFrom(a);
  expect(await contentsOf(b)).toEqual(await contentsOf(a));
});

test("an older backup brings back no removed stop, but keeps the learner's own", async () => {
  const [a, b] = await twoLearners();
  await a.add(0, 'Tea house');
  await b.remove(0);
  const names = (await b.plan()).stops.map(stop => stop.placeName);
  await b.takeFrom(a);
  names.splice(2, 0, 'Tea house');
  expect((await b.plan()).stops.map(stop => stop.placeName)).toEqual(names);
});

test('a whole route beats an unfinished one that was ticked later', async () => {
  const [a, b] = await twoLearners({ days: 1, stops: 2 });
  await b.resume();
  await a.tick(0);
  await a.takeFrom(b);
  const { journey, stops } = await a.plan();
  expect(journey).toMatchObject({ status: 'active', routeComplete: true });
  expect(stops.map(stop => Number(stop.visited))).toEqual([1, 0, 0, 0, 0, 0]);
});

test('a route resumed on both phones doubles no stop, and its notes find their places', async () => {
  const [a, b] = await twoLearners({ days: 1, stops: 2 });
  await a.resume();
  await a.note(4, 'at the fifth stop');
  await a.answer(1, 'on the second day');
  await b.resume();
  await a.takeFrom(b);
  const { days, stops } = await b.plan();
  expect(await a.plan()).toEqual(await b.plan());
  expect(
    await a.app.db.read('SELECT dayId, stopId FROM reflections ORDER BY body'),
  ).toEqual([
    { dayId: days[1].id, stopId: stops[4].id },
    { dayId: days[1].id, stopId: null },
  ]);
});

test('a route that is arriving during the restore is stopped, not doubled', async () => {
  const [a, b] = await twoLearners({ days: 1, stops: 2 });
  await b.resume();
  a.services.api.setFaults({ holdAfterStops: 2 });
  const resuming = a.resume();
  await a.takeFrom(b);
  await resuming;
  const { journey, stops } = await a.plan();
  expect([journey.status, stops]).toEqual(['active', (await b.plan()).stops]);
});

test('a deleted journey returns whole, and takes its translations back from Unfiled', async () => {
  const phone = await phoneWithSamples();
  const [before, backup] = [await contentsOf(phone), await backupOf(phone)];
  await deleteJourney(phone.app, 'sample-paris');
  await restoreOn(phone, backup);
  expect(await contentsOf(phone)).toEqual(before);
});

test('an older backup undoes no star and no move', async () => {
  const phone = await phoneWithSamples();
  const [before, backup] = [await contentsOf(phone), await backupOf(phone)];
  const { id } = before.translations.find(row => row.journeyId && !row.saved);
  await phone.app.db.write([translationTable.update(id, { saved: true })]);
  const photo = { kind: 'photo', id: before.photoQuestions[0].id } as const;
  await moveRecordItems(phone.app, [{ kind: 'translation', id }, photo], null);
  expect(await restoreOn(phone, backup)).toEqual(NOTHING_NEW);
});

test('a kept photo gets its answer and follow-up where this phone filed it, and the later report wins', async () => {
  const [a, b] = await twoLearners();
  const photo = samplePhotoQuestion({ id: 'asked' });
  const report = generatedAt =>
    sampleReport({ journeyId: JOURNEY, generatedAt });
  const later = report('2027-05-02T00:00:00.000Z');
  await storeSamples(a.app, {
    photoQuestions: [{ ...photo, answer: null, journeyId: JOURNEY }],
    reports: [report('2027-05-01T00:00:00.000Z')],
  });
  await storeSamples(b.app, {
    photoQuestions: [photo, { ...photo, id: 'follow-up' }],
    reports: [later],
  });
  expect(await b.takeFrom(a)).toEqual(NOTHING_NEW);
  await a.takeFrom(b);
  const filed = { journeyId: JOURNEY, answer: photo.answer };
  expect(await contentsOf(a)).toMatchObject({
    photoQuestions: [filed, filed],
    reports: [{ id: later.id }],
  });
});

async function expectSoundMerge(phone, other) {
  const notes = [
    ...(await contentsOf(phone)).reflections,
    ...(await contentsOf(other)).reflections,
  ].sort((x, y) => x.updatedAt.localeCompare(y.updatedAt));
  const texts = rows => new Map(rows.map(note => [note.id, note.body]));

  expect(await phone.takeFrom(other)).toMatchObject({ ok: true });
  expect(texts((await contentsOf(phone)).reflections)).toEqual(texts(notes));
  const { journey, stops } = await phone.plan();
  expect(new Set(stops.map(stop => stop.placeName)).size).toBe(stops.length);
  expect(stops.filter(stop => stop.order < 0)).toEqual([]);
  expect(journey.status).toBe(journey.routeComplete ? 'active' : 'partial');
  expect(await phone.takeFrom(other)).toEqual(NOTHING_NEW);
}

test('whatever two phones do, a restore loses no note, doubles no stop and can be repeated', async () => {
  const step = fc.record({
    side: fc.nat(1),
    index: fc.nat(8),
    act: fc.constantFrom(
      ...'cut resume tick up down remove add note answer merge'.split(' '),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 24 }),
      async steps => {
        const phones = await twoLearners({ days: 1, stops: 1 });
        for (const [count, { side, index, act }] of steps.entries()) {
          const phone = phones[side];
          await {
            cut: () => phone.resume(index % 3),
            resume: () => phone.resume(),
            tick: () => phone.tick(index),
            up: () => phone.move(index, -1),
            down: () => phone.move(index, 1),
            remove: () => phone.remove(index),
            add: () => phone.add(index, `Place ${count}`),
            note: () => phone.note(index, `Note ${count}`),
            answer: () => phone.answer(index, `Answer ${count}`),
            merge: () => expectSoundMerge(phone, phones[1 - side]),
          }[act]();
        }
        await expectSoundMerge(phones[0], phones[1]);
        await expectSoundMerge(phones[1], phones[0]);
        await phones[0].resume();
        expect((await phones[0].plan()).journey.routeComplete).toBe(true);
        for (const { services } of phones) await services.sql.destroy();
      },
    ),
    fuzzRuns(30),
  );
});
