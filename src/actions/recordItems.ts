import { Failure } from '../domain/failure';
import { pathsOf } from '../storage/photoFiles';
import {
  recordItemMove,
  recordItemRemoval,
  type RecordItemRef,
} from '../storage/recordItems';
import { journeyTable, photoQuestionTable } from '../storage/tables';
import { removeUnusedPhotos } from './photoFiles';
import { keptPhotoJobKey } from './photoQuestions';
import type { Runtime } from './runtime';

/** A photo's files go only with its last question. */
export async function deleteRecordItems(
  app: Runtime,
  items: RecordItemRef[],
): Promise<void> {
  const photos = await Promise.all(
    items
      .filter(item => item.kind === 'photo')
      .map(async ({ id }) => {
        await app.jobs.cancel(keptPhotoJobKey(id));
        return photoQuestionTable.find(app.db, id);
      }),
  );
  await app.db.write(items.map(recordItemRemoval));
  await removeUnusedPhotos(
    app,
    pathsOf(photos.filter(photo => photo !== null)),
  );
}

/** A null `journeyId` is Unfiled. */
export function moveRecordItems(
  app: Runtime,
  items: RecordItemRef[],
  journeyId: string | null,
): Promise<void> {
  return app.db.withWriteLock(async write => {
    if (journeyId && !(await journeyTable.find(app.db, journeyId)))
      throw new Failure('storageFailed');
    await write(items.map(item => recordItemMove(item, journeyId)));
  });
}
