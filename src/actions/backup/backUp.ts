import { captureTimes } from '../../domain/dates';
import { writeBackup } from '../../storage/backup/writeBackup';
import { readLibraryRows } from '../../storage/libraryRows';
import type { Runtime } from '../runtime';
import { discardFiles, runBackupJob, type OnProgress } from './backupJob';

/** Writes the whole library to one file in `scratch`. The outcome's value is its path. */
export function backUp(app: Runtime, onProgress: OnProgress = () => {}) {
  return runBackupJob(app, onProgress, async pacer => {
    const stamp = captureTimes().localTime.replace('T', '-').replace(':', '');
    const path = `scratch/Temavia-${stamp}.zip`;
    const library = await readLibraryRows(app.db);
    try {
      await writeBackup(app.services.files, path, library, pacer);
      return path;
    } catch (error) {
      await discardFiles(app, [path]);
      throw error;
    }
  });
}
