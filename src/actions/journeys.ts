import { nowInstant } from '../domain/dates';
import { journeyRemoval } from '../storage/journeyRemoval';
import { pathsOf, readJourneyPhotoFiles } from '../storage/photoFiles';
import { journeyTable } from '../storage/tables';
import { removeUnusedPhotos } from './photoFiles';
import type { Runtime } from './runtime';

/** Opening a journey also hands "Saving to" back to the active journey. */
export async function markJourneyOpened(
  app: Runtime,
  journeyId: string,
): Promise<void> {
  app.transient.setState({ filing: null });
  await app.db.write([
    journeyTable.update(journeyId, { lastOpenedAt: nowInstant() }),
  ]);
}

export async function deleteJourney(
  app: Runtime,
  journeyId: string,
): Promise<void> {
  const { db, jobs } = app;
  const photos = await jobs.whileStopped(
    job => job.journeyId === journeyId,
    () =>
      db.withWriteLock(async write => {
        const held = await readJourneyPhotoFiles(db, journeyId);
        await write(journeyRemoval(journeyId));
        return held;
      }),
  );
  await removeUnusedPhotos(app, pathsOf(photos));
}
