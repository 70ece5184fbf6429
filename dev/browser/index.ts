import { createHttpModelApi } from '../../src/api/httpModelApi';
import type { Services } from '../../src/services';
import { browserCamera } from './camera';
import { browserDocumentPicker } from './documentPicker';
import { browserFiles } from './files';
import { browserMap } from './map';
import { browserNetwork } from './network';
import { browserPermissions } from './permissions';
import { browserShareSheet } from './shareSheet';
import { browserSpeechInput } from './speechInput';
import { browserSpeechOutput } from './speechOutput';
import { browserSql } from './sql';
import { browserTextReader } from './textReader';

export const browserServices: Services = {
  api: createHttpModelApi('/api'),
  camera: browserCamera,
  clipboard: { copy: text => navigator.clipboard.writeText(text) },
  deviceLanguages: () => navigator.languages,
  documentPicker: browserDocumentPicker,
  files: browserFiles,
  keyValues: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  map: browserMap,
  network: browserNetwork,
  permissions: browserPermissions,
  shareSheet: browserShareSheet,
  speechInput: browserSpeechInput,
  speechOutput: browserSpeechOutput,
  sql: browserSql,
  textReader: browserTextReader,
};
