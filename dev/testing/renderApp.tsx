import { configure, render, waitFor } from '@testing-library/react-native';
import type { Runtime } from '../../src/actions/runtime';
import { SETTINGS_KEY } from '../../src/actions/settings';
import { App } from '../../src/App';
import type { Settings } from '../../src/domain/settings';
import { createTestServices } from './services';

configure({ asyncUtilTimeout: 15_000 });

/** The whole app on fakes, past Onboarding unless the settings say otherwise. */
export async function renderApp(
  services = createTestServices(),
  settings: Partial<Settings> = {},
) {
  await services.keyValues.setItem(
    SETTINGS_KEY,
    JSON.stringify({ onboarded: true, ...settings }),
  );
  let launched: Runtime | undefined;
  render(<App services={services} onReady={runtime => (launched = runtime)} />);
  const app = await waitFor(() => {
    if (!launched) throw new Error('The app has not launched');
    return launched;
  });
  return { app, services };
}
