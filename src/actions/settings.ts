import { parseSettings, type Settings } from '../domain/settings';
import { throwStorageFailure } from '../domain/failure';
import type { Runtime } from './runtime';

export const SETTINGS_KEY = 'temavia.settings';

export async function loadSettings({
  services,
  settings,
}: Runtime): Promise<void> {
  const stored = await services.keyValues
    .getItem(SETTINGS_KEY)
    .catch(throwStorageFailure);
  settings.setState(parseSettings(stored, settings.getInitialState().uiLang));
}

/** Shows the change at once, and takes it back if it cannot be stored. */
export function changeSettings(
  { services, settings, inTurn }: Runtime,
  changes: Partial<Settings>,
): Promise<void> {
  return inTurn.settings(async () => {
    const before = settings.getState();
    settings.setState(changes);
    try {
      await services.keyValues.setItem(
        SETTINGS_KEY,
        JSON.stringify(settings.getState()),
      );
    } catch (error) {
      settings.setState(before);
      throwStorageFailure(error);
    }
  });
}
