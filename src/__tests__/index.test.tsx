import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { createSqliteModule } from '../../dev/testing/sqliteModule';

const SLOW = { timeout: 30_000 };
const stored = new Map();
const emitter = { addListener() {}, removeListeners() {} };

// Every library's own JavaScript runs, over what its native half offers at launch.
Object.assign(NativeModules, {
  AudioAPIModule: { install() {} },
  NitroModules: {
    install() {
      globalThis.NitroModulesProxy = {
        version: jest.requireActual('react-native-nitro-modules/package.json')
          .version,
        createHybridObject: () => ({
          createDeviceFactory: () => new Promise(() => {}),
        }),
        box: () => ({}),
      };
    },
  },
  ReactNativeFs: {
    getConstants: () => ({
      DocumentDirectoryPath: '/Documents',
      CachesDirectoryPath: '/Caches',
    }),
    exists: async () => false,
  },
  RNAsyncStorage: {
    legacy_multiGet: async keys => keys.map(key => [key, stored.get(key)]),
    legacy_multiSet: async ([[key, value]]) => stored.set(key, value),
  },
  RNCClipboard: emitter,
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNDocumentPicker: {},
  RNLocalize: { getLocales: () => [{ languageTag: 'de-AT' }] },
  RNMapsAirModule: {},
  RNPermissions: {},
  RNShare: { getConstants: () => ({}) },
  RNSpeech: { getConstants: () => ({}) },
  SQLite: createSqliteModule(),
  Voice: emitter,
});

const register = jest.spyOn(AppRegistry, 'registerComponent');
globalThis.fetch = jest.fn();
globalThis.XMLHttpRequest = jest.fn() as any;

jest.requireActual('../../index');

test("the phone's entry point reaches Onboarding, then the library, with no request", async () => {
  const [name, provideRoot] = register.mock.calls.at(-1);
  const Root = provideRoot();
  render(<Root />);

  // MainActivity and SceneDelegate ask for this name.
  expect(name).toBe('Temavia');
  fireEvent.press(await screen.findByText('Starten', {}, SLOW));
  expect(await screen.findByText('Neue Reise', {}, SLOW)).toBeOnTheScreen();
  expect([...stored.values()].join()).toContain('"onboarded":true');
  expect(fetch).not.toHaveBeenCalled();
  expect(XMLHttpRequest).not.toHaveBeenCalled();
}, 180_000);
