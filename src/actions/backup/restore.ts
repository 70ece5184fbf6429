import type { PickedFile } from '../../device/documentPicker';
import type { FileStore } from '../../device/files';
import { isConsistent } from '../../domain/backup/consistency';
import { BACKUP_LIMITS, refuseUnless } from '../../domain/backup/format';
import { mergeLibrary } from '../../domain/backup/mergeLibrary';
import type { LibraryRows } from '../../domain/libraryRows';
import type { Pacer } from '../../domain/pacer';
import {
  changeStatement,
  keyReleases,
  libraryChanges,
  type RowChange,
} from '../../storage/backup/libraryChanges';
import { readBackup } from '../../storage/backup/readBackup';
import type { ZipSource } from '../../storage/backup/zipDirectory';
import { readLibraryRows } from '../../storage/libraryRows';
import type { TableName } from '../../storage/tables';
import { routeJobKey } from '../generation';
import type { Runtime } from '../runtime';
import { discardFiles, runBackupJob, type OnProgress } from './backupJob';

const ARCHIVE = 'scratch/restoring.zip';
const stagedPath = (photoPath: string) =>
  photoPath.replace('photos/', 'scratch/restoring-');

/** The share of the progress bar that is filled after each stage. */
const AFTER = { rows: 0.2, photos: 0.8, moves: 0.9, statements: 0.97 };

/** How many of each were added or brought up to date. */
export type RestoreTally = ReturnType<typeof tally>;

function tally(changes: RowChange[], returnedImages: string[]) {
  const changed = (field: string, ...tables: TableName[]) =>
    changes
      .filter(({ table }) => tables.includes(table))
      .map(({ row }) => row[field]);
  return {
    journeys: new Set([
      ...changed('id', 'journeys'),
      ...changed('journeyId', 'days', 'stops', 'reports'),
    ]).size,
    notes: changed('id', 'reflections').length,
    translations: changed('id', 'translations').length,
    photos: new Set([
      ...changed('imagePath', 'photoQuestions'),
      ...returnedImages,
    ]).size,
  };
}

async function fetchArchive(
  files: FileStore,
  picked: PickedFile,
): Promise<ZipSource> {
  refuseUnless((picked.bytes ?? 0) <= BACKUP_LIMITS.totalBytes, 'oversized');
  await picked.saveAs(ARCHIVE);
  const copy = (await files.list('scratch')).find(
    file => file.path === ARCHIVE,
  );
  refuseUnless(copy, 'truncated');
  refuseUnless(copy.bytes <= BACKUP_LIMITS.totalBytes, 'oversized');
  return {
    bytes: copy.bytes,
    read: (offset, length) => files.read(ARCHIVE, { offset, length }),
  };
}

function commitMerge(
  { db, jobs }: Runtime,
  inBackup: LibraryRows,
  pacer: Pacer,
): Promise<RowChange[]> {
  // A route that went on arriving would write into days that the merge replaces.
  const routes = new Set(inBackup.journeys.map(({ id }) => routeJobKey(id)));
  return jobs.whileStopped(
    job => routes.has(job.key),
    () =>
      db.withWriteLock(async write => {
        const onPhone = await readLibraryRows(db);
        const merged = mergeLibrary(onPhone, inBackup);
        refuseUnless(isConsistent(merged), 'damaged');

        const changes = libraryChanges(onPhone, merged);
        const statements = keyReleases(changes);
        await pacer.each(changes, [AFTER.moves, AFTER.statements], change => {
          statements.push(changeStatement(change));
        });
        await write(statements);
        return changes;
      }),
  );
}

/**
 * Merges a backup into the library. Photos wait in `scratch` until all of the file has
 * been checked, and no row points at them before the one commit at the end.
 */
export function restore(
  app: Runtime,
  picked: PickedFile,
  onProgress: OnProgress = () => {},
) {
  const { files } = app.services;
  return runBackupJob(app, onProgress, async (pacer): Promise<RestoreTally> => {
    const arriving = new Set<string>();
    try {
      const { library, photos } = await readBackup(
        await fetchArchive(files, picked),
        share => pacer.reach(share * AFTER.rows),
      );
      const held = new Set((await files.list('photos')).map(file => file.path));
      await pacer.each(photos, [AFTER.rows, AFTER.photos], async photo => {
        const content = await photo.read();
        if (held.has(photo.path)) return;
        arriving.add(photo.path);
        await files.write(stagedPath(photo.path), content);
      });
      await pacer.each([...arriving], [AFTER.photos, AFTER.moves], path =>
        files.move(stagedPath(path), path),
      );
      const images = library.photoQuestions.map(photo => photo.imagePath);
      return tally(
        await commitMerge(app, library, pacer),
        images.filter(path => arriving.has(path)),
      );
    } catch (error) {
      await discardFiles(
        app,
        [...arriving].flatMap(path => [stagedPath(path), path]),
      );
      throw error;
    } finally {
      await discardFiles(app, [ARCHIVE]);
    }
  });
}
