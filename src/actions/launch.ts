import { INTERRUPTED_ROUTES_TO_PARTIAL } from '../storage/generation';
import { finishInterruptedErase } from './erase';
import type { Runtime } from './runtime';
import { loadSettings } from './settings';

/** Everything that must be true before the first screen. It makes no request. */
export async function launch(app: Runtime): Promise<void> {
  const { files } = app.services;
  await finishInterruptedErase(app);
  await loadSettings(app);
  await app.db.open();
  // On a full disk these can fail, and the library must still open.
  await Promise.allSettled([
    app.db.write([INTERRUPTED_ROUTES_TO_PARTIAL]),
    files.clear('scratch'),
  ]);
}
