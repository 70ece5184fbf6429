import { FOLDERS } from '../device/files';
import { Failure, throwStorageFailure } from '../domain/failure';
import type { Runtime } from './runtime';
import { SETTINGS_KEY } from './settings';

/** Stands from the start of an erase until nothing is left. */
const ERASING_KEY = 'temavia.erasing';

/** A phone too full to store the mark must still be able to erase. */
const markErasing = ({ services }: Runtime) =>
  services.keyValues.setItem(ERASING_KEY, 'yes').catch(() => {});

async function removeEverything(app: Runtime): Promise<void> {
  const { sql, files, keyValues } = app.services;
  const steps = [
    // From here until it is opened again, the database refuses every write.
    () => app.db.withWriteLock(() => sql.destroy()),
    ...FOLDERS.map(folder => () => files.clear(folder)),
    () => keyValues.removeItem(SETTINGS_KEY),
  ];
  // One thing that will not go is no reason to leave the others.
  const errors: unknown[] = [];
  for (const step of steps) await step().catch(error => errors.push(error));
  if (errors.length > 0) {
    // What did go has made room for the mark, if there was none before.
    await markErasing(app);
    throwStorageFailure(errors[0]);
  }
  await keyValues.removeItem(ERASING_KEY).catch(throwStorageFailure);
}

export async function finishInterruptedErase(app: Runtime): Promise<void> {
  const { keyValues } = app.services;
  if (await keyValues.getItem(ERASING_KEY).catch(throwStorageFailure))
    await removeEverything(app).catch(error => {
      throw new Failure('eraseUnfinished', error);
    });
}

async function startAfresh(app: Runtime): Promise<void> {
  await removeEverything(app);
  await app.db.open();
  await app.jobs.cancelAll();
  app.transient.setState(app.transient.getInitialState(), true);
  app.settings.setState(app.settings.getInitialState(), true);
  app.reads.clear();
}

/**
 * After a failure, let the learner do nothing but call it again: the next launch
 * would finish the erase, and take along whatever they had added since.
 */
export async function eraseAll(app: Runtime): Promise<void> {
  await markErasing(app);
  await app.jobs.whileStopped(
    () => true,
    () => app.inTurn.settings(() => startAfresh(app)),
  );
}
