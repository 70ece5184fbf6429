import {
  samplePhotoQuestion,
  samplePlan,
  sampleReflection,
  sampleTranslation,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { readRecord } from '../../storage/record';
import { deleteJourney } from '../journeys';
import { deleteRecordItems, moveRecordItems } from '../recordItems';

const PHOTO = { kind: 'photo', id: 'photo' } as const;
const FOLLOW_UP = { kind: 'photo', id: 'followUp' } as const;
const TURN = { kind: 'translation', id: 'turn' } as const;
const FREE_NOTE = { kind: 'reflection', id: 'freeNote' } as const;
const STOP_NOTE = { kind: 'reflection', id: 'stopNote' } as const;

async function setUp() {
  const { app, services } = await launchTestApp();
  const [kyoto, berlin] = [samplePlan(), samplePlan({ city: 'Berlin' })];
  const { journeyId, dayId, id: stopId } = kyoto.stops[0];
  const photo = samplePhotoQuestion({ id: PHOTO.id, journeyId, stopId });
  await storeSamples(app, kyoto, berlin, {
    photoQuestions: [photo, { ...photo, id: FOLLOW_UP.id }],
    translations: [sampleTranslation({ id: TURN.id, journeyId })],
    reflections: [
      sampleReflection({ id: FREE_NOTE.id, journeyId }),
      sampleReflection({ id: STOP_NOTE.id, journeyId, dayId, stopId }),
    ],
  });
  for (const path of [photo.imagePath, photo.thumbnailPath])
    await services.files.write(path, Uint8Array.of(1));
  const idsIn = async (id: string | null) =>
    (await readRecord(app.db, id)).map(item => item.id).sort();
  return { app, services, idsIn, kyoto: journeyId, berlin: berlin.journey.id };
}

test("a photo's files go with its last question", async () => {
  const { app, services, idsIn, kyoto } = await setUp();
  await deleteRecordItems(app, [PHOTO, TURN, FREE_NOTE]);
  expect(await idsIn(kyoto)).toEqual(['followUp', 'stopNote']);
  expect(services.files.contents.size).toBe(2);
  await deleteRecordItems(app, [PHOTO, FOLLOW_UP]);
  expect(services.files.contents.size).toBe(0);
});

test('a deletion that fails partway leaves every row and file', async () => {
  const { app, services, idsIn, kyoto } = await setUp();
  services.sql.beforeStatement = sql => {
    if (sql.includes('translations')) throw new Error('disk I/O error');
  };
  await expect(
    deleteRecordItems(app, [PHOTO, FOLLOW_UP, TURN]),
  ).rejects.toMatchObject({ reason: 'storageFailed' });
  expect(await idsIn(kyoto)).toHaveLength(5);
  expect(services.files.contents.size).toBe(2);
});

test("follow-ups move with their photo, a stop's note stays, and what moved outlives its old journey", async () => {
  const { app, services, idsIn, kyoto, berlin } = await setUp();
  await moveRecordItems(app, [FOLLOW_UP, TURN, FREE_NOTE, STOP_NOTE], berlin);
  expect(await idsIn(kyoto)).toEqual(['stopNote']);
  const moved: any[] = await readRecord(app.db, berlin);
  expect(moved.filter(item => item.stopId)).toEqual([]);

  await deleteJourney(app, kyoto);
  expect(await idsIn(berlin)).toEqual([
    'followUp',
    'freeNote',
    'photo',
    'turn',
  ]);
  expect(services.files.contents.size).toBe(2);
});

test('a photo moves into Unfiled and out again', async () => {
  const { app, idsIn, berlin } = await setUp();
  await moveRecordItems(app, [PHOTO], null);
  expect(await idsIn(null)).toEqual(['followUp', 'photo']);
  await moveRecordItems(app, [PHOTO], berlin);
  expect(await idsIn(berlin)).toEqual(['followUp', 'photo']);
});

test('moving to where an item already is changes nothing', async () => {
  const { app, kyoto } = await setUp();
  const before = await readRecord(app.db, kyoto);
  await moveRecordItems(app, before, kyoto);
  expect(await readRecord(app.db, kyoto)).toEqual(before);
});
