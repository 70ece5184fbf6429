import { shownTotal, totalBytes } from '../domain/bytes';
import { throwStorageFailure } from '../domain/failure';
import { readContentBytes } from '../storage/libraryRows';
import type { Runtime } from './runtime';

/** In bytes. */
export async function readStorageUsed({ db, services }: Runtime) {
  const [photoFiles, rest] = await Promise.all([
    services.files.list('photos').catch(throwStorageFailure),
    readContentBytes(db),
  ]);
  const photos = totalBytes(photoFiles);
  return { photos, rest, total: shownTotal([photos, rest]) };
}

export type StorageUsed = Awaited<ReturnType<typeof readStorageUsed>>;
