import { BackupRefusal, type BackupProblem } from '../../domain/backup/format';
import { throwStorageFailure } from '../../domain/failure';
import { createPacer, type Pacer } from '../../domain/pacer';
import type { JobOutcome } from '../jobs';
import type { Runtime } from '../runtime';

/** Backing up and restoring share it, so they never run together. */
export const BACKUP_JOB_KEY = 'backup';

export type OnProgress = (share: number) => void;

type BackupOutcome<T> = JobOutcome<T> | { ok: false; problem: BackupProblem };

export async function runBackupJob<T>(
  { jobs, inTurn }: Runtime,
  onProgress: OnProgress,
  work: (pacer: Pacer) => Promise<T>,
): Promise<BackupOutcome<T>> {
  let problem: BackupProblem | undefined;
  const outcome = await jobs.run({ key: BACKUP_JOB_KEY }, signal =>
    inTurn
      .photoFiles(() => work(createPacer(signal, onProgress)))
      .catch(error => {
        if (error instanceof BackupRefusal) problem = error.problem;
        return throwStorageFailure(error);
      }),
  );
  if (outcome.ok) onProgress(1);
  return problem ? { ok: false, problem } : outcome;
}

/** It never fails: the next launch sweeps what it misses. */
export async function discardFiles({ services }: Runtime, paths: string[]) {
  for (const path of paths) await services.files.remove(path).catch(() => {});
}
