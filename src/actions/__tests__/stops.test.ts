import {
  samplePhotoQuestion,
  samplePlan,
  sampleReflection,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { createTestServices } from '../../../dev/testing/services';
import { createTestSql } from '../../../dev/testing/sql';
import { readJourneyPlan } from '../../storage/journeys';
import { readRecord } from '../../storage/record';
import { stopTable } from '../../storage/tables';
import {
  addOwnStop,
  moveStop,
  pinStop,
  removeStop,
  setVisited,
} from '../stops';

async function setUp(changes = {}) {
  const { app, services } = await launchTestApp({
    ...createTestServices(),
    sql: createTestSql({ foreignKeys: false }),
  });
  const plan = samplePlan(changes);
  await storeSamples(app, plan);

  /** Each day's stops, by the places they had at first. */
  async function layout() {
    const { days, stops } = await readJourneyPlan(app.db, plan.journey.id);
    return days.map(day => {
      const own = stops.filter(stop => stop.dayId === day.id);
      expect(own.map(stop => stop.order)).toEqual([...own.keys()]);
      return own.map(({ id }) => plan.stops.findIndex(stop => stop.id === id));
    });
  }
  return { app, services, layout, ...plan };
}

const UNCHANGED = [
  [0, 1, 2],
  [3, 4, 5],
];

test('a tick stores its time, and unticking clears it', async () => {
  const {
    app,
    stops: [stop],
  } = await setUp();
  await setVisited(app, stop, true);
  expect(await stopTable.find(app.db, stop.id)).toMatchObject({
    visited: true,
    visitedAt: expect.any(String),
  });
  await setVisited(app, stop, false);
  expect(await stopTable.find(app.db, stop.id)).toEqual(stop);
});

test('a stop moves within its day, and on into the next with its note', async () => {
  const { app, layout, journey, days, stops } = await setUp();
  const note = sampleReflection({
    journeyId: journey.id,
    dayId: days[0].id,
    stopId: stops[1].id,
  });
  await storeSamples(app, { reflections: [note] });

  await moveStop(app, stops[1], 1);
  expect(await layout()).toEqual([
    [0, 2, 1],
    [3, 4, 5],
  ]);
  await moveStop(app, stops[1], 1);
  expect(await layout()).toEqual([
    [0, 2],
    [1, 3, 4, 5],
  ]);
  expect(await readRecord(app.db, journey.id)).toMatchObject([
    { ...note, dayId: days[1].id },
  ]);

  await moveStop(app, stops[1], -1);
  await moveStop(app, stops[1], -1);
  await moveStop(app, stops[0], -1);
  await moveStop(app, stops[5], 1);
  expect(await layout()).toEqual(UNCHANGED);
});

test('edits tapped in the same instant all count', async () => {
  const { app, layout, days, stops } = await setUp();
  await Promise.all([
    moveStop(app, stops[3], -1),
    removeStop(app, stops[0]),
    addOwnStop(app, days[0], 'A tea house'),
    addOwnStop(app, days[0], 'A bookshop'),
    moveStop(app, stops[1], 1),
  ]);
  expect(await layout()).toEqual([
    [2, 1, 3, -1, -1],
    [4, 5],
  ]);
});

test('an edit that fails partway changes nothing, and the next one works', async () => {
  const { app, services, layout, stops } = await setUp();
  services.sql.beforeStatement = sql => {
    if (sql.includes('UPDATE journeys')) throw new Error('disk is full');
  };
  await expect(moveStop(app, stops[2], 1)).rejects.toMatchObject({
    reason: 'storageFull',
  });
  expect(await layout()).toEqual(UNCHANGED);

  services.sql.beforeStatement = () => {};
  await removeStop(app, stops[4]);
  expect((await layout())[1]).toEqual([3, 5]);
});

test("a removed stop's note and photo stay in the record", async () => {
  const {
    app,
    journey,
    stops: [stop],
  } = await setUp();
  const there = {
    journeyId: journey.id,
    stopId: stop.id,
    placeName: stop.placeName,
  };
  await storeSamples(app, {
    reflections: [sampleReflection(there)],
    photoQuestions: [samplePhotoQuestion(there)],
  });

  await removeStop(app, stop);

  const kept = { ...there, stopId: null };
  expect(await readRecord(app.db, journey.id)).toMatchObject([kept, kept]);
});

test('an unfinished route cannot be edited', async () => {
  const { app, layout, days, stops } = await setUp({
    status: 'partial',
    routeComplete: false,
  });
  await moveStop(app, stops[0], 1);
  await removeStop(app, stops[1]);
  await addOwnStop(app, days[0], 'A tea house');
  expect(await layout()).toEqual(UNCHANGED);
});

test.each([' \n', 'x'.repeat(201)])(
  'a blank or over-long name adds nothing',
  async name => {
    const { app, layout, days } = await setUp();
    await expect(addOwnStop(app, days[0], name)).rejects.toThrow();
    expect(await layout()).toEqual(UNCHANGED);
  },
);

test('an own stop gets a pin only from the gazetteer', async () => {
  const { app, services, days } = await setUp();
  const unknown = await addOwnStop(app, days[0], "Aiko's  flat; --");
  expect(await pinStop(app, unknown)).toEqual({ ok: true, value: false });
  expect(await stopTable.find(app.db, unknown.id)).toMatchObject({
    placeName: "Aiko's flat; --",
    lat: null,
  });

  services.network.setOnline(false);
  const known = await addOwnStop(app, days[0], '京都駅');
  expect(await pinStop(app, known)).toEqual({ ok: false, failure: 'offline' });
  services.network.setOnline(true);
  await pinStop(app, known);
  expect(await stopTable.find(app.db, known.id)).toMatchObject({
    lat: 34.9858,
    lon: 135.7588,
  });
});
