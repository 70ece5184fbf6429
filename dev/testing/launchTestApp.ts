import { launch } from '../../src/actions/launch';
import { createRuntime } from '../../src/actions/runtime';
import { createTestServices } from './services';

/** The app without its screens. */
export async function launchTestApp(services = createTestServices()) {
  const app = createRuntime(services);
  services.network.watch(isOnline => app.online.setState(isOnline));
  await launch(app);
  return { app, services };
}
