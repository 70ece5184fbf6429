import {
  samplePhotoQuestion,
  seedSampleLibrary,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { createTestServices } from '../../../dev/testing/services';
import { createTestSql } from '../../../dev/testing/sql';
import { readJourneyOverview } from '../../storage/journeyOverview';
import { readPhotoPathsInUse } from '../../storage/photoFiles';
import { readRecord } from '../../storage/record';
import { resumeRoute } from '../generation';
import { deleteJourney } from '../journeys';

async function launchWithSamples({ foreignKeys = false } = {}) {
  const { app, services } = await launchTestApp({
    ...createTestServices(),
    sql: createTestSql({ foreignKeys }),
  });
  await seedSampleLibrary(app, async () => Uint8Array.of(1));
  return { app, services };
}

async function expectNoOrphans({ db, services }) {
  expect(await db.read('PRAGMA foreign_key_check')).toEqual([]);
  expect(new Set(services.files.contents.keys())).toEqual(
    await readPhotoPathsInUse(db),
  );
}

test.each([false, true])(
  'with foreign keys %s, rows and photo files go and translations move to Unfiled',
  async foreignKeys => {
    const { app, services } = await launchWithSamples({ foreignKeys });
    const record = await readRecord(app.db, 'sample-amsterdam');
    const paris = await readJourneyOverview(app.db, 'sample-paris');

    await deleteJourney(app, 'sample-amsterdam');

    const moved = record
      .filter(item => item.kind === 'translation')
      .map(item => ({ ...item, journeyId: null }));
    expect(moved).toHaveLength(2);
    expect(await readRecord(app.db, null)).toEqual(
      expect.arrayContaining(moved),
    );
    expect(await readJourneyOverview(app.db, 'sample-amsterdam')).toBeNull();
    expect(await readJourneyOverview(app.db, 'sample-paris')).toEqual(paris);
    expect(services.files.contents.size).toBe(4);
    await expectNoOrphans(app);
  },
);

test('a running request is aborted before the first row goes', async () => {
  const { app, services } = await launchWithSamples();
  services.api.setFaults({ holdAfterStops: 1 });
  const abortedAtEachDelete = [];
  let resumed;
  await new Promise(onStop => {
    services.sql.beforeStatement = sql => {
      if (sql.includes('INTO stops')) onStop(sql);
      if (sql.startsWith('DELETE'))
        abortedAtEachDelete.push(services.api.calls[0].aborted);
    };
    resumed = resumeRoute(app, 'sample-berlin');
  });

  await deleteJourney(app, 'sample-berlin');
  services.api.setFaults({ holdAfterStops: null });

  expect(await resumed).toEqual({ ok: false, failure: null });
  expect(new Set(abortedAtEachDelete)).toEqual(new Set([true]));
  await expectNoOrphans(app);
});

test('a photo that a question elsewhere shares keeps its files', async () => {
  const { app, services } = await launchWithSamples();
  const { imagePath, thumbnailPath } = (
    await readRecord(app.db, 'sample-paris')
  ).find(item => item.kind === 'photo');
  await storeSamples(app, {
    photoQuestions: [samplePhotoQuestion({ imagePath, thumbnailPath })],
  });

  await deleteJourney(app, 'sample-paris');

  expect(services.files.contents.has(imagePath)).toBe(true);
  await expectNoOrphans(app);
});

test('a delete that fails at its last step keeps every row and file', async () => {
  const { app, services } = await launchWithSamples();
  const before = await readJourneyOverview(app.db, 'sample-paris');
  services.sql.beforeStatement = sql => {
    if (sql.startsWith('DELETE FROM journeys')) throw new Error('SQLITE_FULL');
  };

  await expect(deleteJourney(app, 'sample-paris')).rejects.toMatchObject({
    reason: 'storageFull',
  });

  expect(await readJourneyOverview(app.db, 'sample-paris')).toEqual(before);
  await expectNoOrphans(app);
});
