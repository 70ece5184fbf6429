import { FOLDERS } from '../device/files';
import type { Runtime } from './runtime';
import { SETTINGS_KEY } from './settings';

const ERASING_KEY = 'temavia.erasing';

async function removeEverything({ services }: Runtime): Promise<void> {
  await services.sql.destroy();
  for (const folder of FOLDERS) await services.files.clear(folder);
  await services.keyValues.removeItem(SETTINGS_KEY);
  await services.keyValues.removeItem(ERASING_KEY);
}

export async function finishInterruptedErase(app: Runtime): Promise<void> {
  if (await app.services.keyValues.getItem(ERASING_KEY))
    await removeEverything(app);
}

export async function eraseAll(app: Runtime): Promise<void> {
  await app.services.keyValues.setItem(ERASING_KEY, 'yes');
  await app.jobs.cancelAll();
  await removeEverything(app);
  await app.db.open();
  app.transient.setState(app.transient.getInitialState());
  app.settings.setState(app.settings.getInitialState());
  app.reads.clear();
}
