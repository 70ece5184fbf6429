import { LANGUAGES } from '@temavia/contract';
import { seedLargeLibrary, seedSampleLibrary } from '../../../../dev/samples';
import { launchTestApp } from '../../../../dev/testing/launchTestApp';
import * as entities from '../../../domain/entities';
import { readPhotoPathsInUse } from '../../../storage/photoFiles';
import { readRecord } from '../../../storage/record';
import { TABLE_NAMES, TABLES } from '../../../storage/tables';

/** Checks every row, file and citation, and counts the rows. */
async function audit({ db, services }) {
  const counts = {};
  for (const name of TABLE_NAMES) {
    const rows = await TABLES[name].select(db);
    rows.forEach(row => entities[`${name.slice(0, -1)}Schema`].parse(row));
    counts[name] = rows.length;
  }
  expect(new Set(services.files.contents.keys())).toEqual(
    await readPhotoPathsInUse(db),
  );
  for (const { journeyId, evidence } of await TABLES.reports.select(db)) {
    const itemIds = (await readRecord(db, journeyId)).map(({ id }) => id);
    expect(evidence.flat()).not.toEqual([]);
    expect(itemIds).toEqual(expect.arrayContaining(evidence.flat()));
  }
  return counts;
}

test.each(LANGUAGES)(
  'the sample library in %s is sound, and adding it twice doubles nothing',
  async nativeLang => {
    const { app } = await launchTestApp();
    app.settings.setState({ nativeLang });
    const seed = () => seedSampleLibrary(app, async () => Uint8Array.of(1));

    await seed();
    const counts = await audit(app);
    await seed();

    expect(counts).toMatchObject({ journeys: 4, reports: 2 });
    expect(await audit(app)).toEqual(counts);
  },
);

test('the large library has exactly the size asked for, also when added twice', async () => {
  const { app } = await launchTestApp();
  await seedLargeLibrary(app, { journeys: 27, recordItems: 250 });
  await seedLargeLibrary(app, { journeys: 27, recordItems: 250 });

  const { journeys, reflections, translations, photoQuestions } =
    await audit(app);
  expect(journeys).toBe(27);
  expect(reflections + translations + photoQuestions).toBe(250);
  expect(
    await app.db.read('SELECT DISTINCT nativeLang FROM journeys'),
  ).toHaveLength(LANGUAGES.length);
});
