import * as samples from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { createTestSql } from '../../../dev/testing/sql';
import { createDatabase } from '../database';
import { MIGRATIONS } from '../migrations';
import { journeyTable, TABLE_NAMES, TABLES } from '../tables';

test('every entity comes back as it went in', async () => {
  const { app } = await launchTestApp();
  const plan = samples.samplePlan(
    { topic: `'); DROP TABLE stops; -- "?" 水` },
    2,
  );
  const journeyId = plan.journey.id;
  const rows = {
    ...plan,
    reflections: [samples.sampleReflection({ journeyId })],
    translations: [samples.sampleTranslation({ saved: true })],
    photoQuestions: [samples.samplePhotoQuestion({ answer: null })],
    reports: [samples.sampleReport({ journeyId })],
  };
  await samples.storeSamples(app, rows);
  for (const name of TABLE_NAMES) {
    expect(await TABLES[name].select(app.db, 'ORDER BY rowid')).toEqual(
      rows[name],
    );
  }
});

test('a write that fails partway changes nothing and announces nothing', async () => {
  const { app } = await launchTestApp();
  const announced = jest.fn();
  app.db.onCommit(announced);
  const failing = app.db.write([
    journeyTable.insert(samples.sampleJourney()),
    { sql: 'DELETE FROM nowhere' },
  ]);
  await expect(failing).rejects.toMatchObject({ reason: 'storageFailed' });
  expect(await journeyTable.select(app.db)).toEqual([]);
  expect(announced).not.toHaveBeenCalled();
});

test('a failed migration leaves the earlier version whole, and a mended one then runs', async () => {
  const driver = createTestSql();
  const db = createDatabase(driver);
  await db.open();
  await db.write([journeyTable.insert(samples.sampleJourney())]);
  const addColumn = "ALTER TABLE journeys ADD COLUMN mood TEXT DEFAULT 'keen'";

  await expect(
    createDatabase(driver, [...MIGRATIONS, [addColumn, 'NOT SQL']]).open(),
  ).rejects.toThrow();
  expect(await db.read('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);

  await createDatabase(driver, [...MIGRATIONS, [addColumn]]).open();
  expect(await db.read('SELECT city, mood FROM journeys')).toEqual([
    { city: 'Kyoto', mood: 'keen' },
  ]);
});

test("the test engine refuses SQL that old Android's lacks", async () => {
  const { app } = await launchTestApp();
  await expect(
    app.db.write([{ sql: 'DELETE FROM stops RETURNING id' }]),
  ).rejects.toThrow('old Android');
});
