import { launch } from '../../src/actions/launch';
import { sweepPhotos } from '../../src/actions/photoFiles';
import { createRuntime } from '../../src/actions/runtime';
import { createTestServices } from './services';

/** The app without its screens. */
export async function launchTestApp(services = createTestServices()) {
  const app = createRuntime(services);
  services.network.watch(isOnline => app.online.setState(isOnline));
  await launch(app);
  await sweepPhotos(app);
  return { app, services };
}
