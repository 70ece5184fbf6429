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
  await app.jobs.cancelForJourney(journeyId);
  const photos = await readJourneyPhotoFiles(app.db, journeyId);
  await app.db.write(journeyRemoval(journeyId));
  await removeUnusedPhotos(app, pathsOf(photos));
}
