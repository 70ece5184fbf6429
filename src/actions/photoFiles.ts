import { readPhotoPathsInUse } from '../storage/photoFiles';
import type { Runtime } from './runtime';

/**
 * Deletes those of the files that no photo question uses. Call it after the commit
 * that let go of them. It never fails: the next launch sweeps what it misses.
 */
export async function removeUnusedPhotos(
  { db, services, inTurn }: Runtime,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) return;
  try {
    await inTurn.photoFiles(async () => {
      const inUse = await readPhotoPathsInUse(db);
      for (const path of new Set(paths)) {
        if (!inUse.has(path)) await services.files.remove(path);
      }
    });
  } catch {
    // Without knowing what is in use, keeping everything is the safe choice.
  }
}

const SWEEP = 'photoSweep';

/** Removes what a crash left behind. It takes longer with every photo, so no screen waits for it. */
export function sweepPhotos(app: Runtime) {
  return app.jobs.run({ key: SWEEP }, async signal => {
    const photos = await app.services.files.list('photos');
    const paths = photos.map(photo => photo.path);
    if (!signal.aborted) await removeUnusedPhotos(app, paths);
  });
}

/** Await this before adding to `photos` out of turn: until its row is committed, a file looks orphaned. */
export const stopPhotoSweep = (app: Runtime) => app.jobs.cancel(SWEEP);
