import { createStore } from 'zustand/vanilla';
import type {
  PermissionName,
  PermissionState,
} from '../../src/device/permissions';
import type { Services } from '../../src/services';
import { createFakeModelApi } from '../fakeModelApi';
import { createFakeCamera } from './camera';
import { createFakeDocumentPicker } from './documentPicker';
import { createMemoryFiles } from './files';
import { createFakeMap } from './map';
import { createFakeSpeechInput } from './speechInput';
import { createFakeSpeechOutput } from './speechOutput';
import { createTestSql } from './sql';
import { createFakeTextReader } from './textReader';

function createMemoryKeyValues() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

function createFakeNetwork() {
  const online = createStore(() => true);
  return {
    setOnline: (isOnline: boolean) => online.setState(isOnline),
    watch(listener: (isOnline: boolean) => void) {
      listener(online.getState());
      return online.subscribe(listener);
    },
  };
}

function createFakePermissions() {
  const states: Record<PermissionName, PermissionState> = {
    camera: 'granted',
    microphone: 'granted',
    speechRecognition: 'granted',
  };
  return {
    states,
    check: async (name: PermissionName) => states[name],
    async request(name: PermissionName): Promise<PermissionState> {
      if (states[name] === 'askable') states[name] = 'granted';
      return states[name];
    },
    async openSettings() {},
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone's worth of fakes. Launch on the same ones again to test a restart. */
export function createTestServices() {
  const files = createMemoryFiles();
  return {
    api: createFakeModelApi(),
    camera: createFakeCamera(),
    clipboard: { async copy(_text: string) {} },
    deviceLanguages: () => ['en-GB'],
    documentPicker: createFakeDocumentPicker(files),
    files,
    keyValues: createMemoryKeyValues(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    shareSheet: { async shareFile(_path: string, _mimeType: string) {} },
    speechInput: createFakeSpeechInput(files),
    speechOutput: createFakeSpeechOutput(),
    sql: createTestSql(),
    textReader: createFakeTextReader(),
  } satisfies Services;
}
