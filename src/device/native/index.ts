import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getLocales } from 'react-native-localize';
import type { Services } from '../../services';
import { nativeCamera } from './camera';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFiles } from './files';
import { nativeMap } from './map';
import { nativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { nativeShareSheet } from './shareSheet';
import { nativeSpeechInput } from './speechInput';
import { nativeSpeechOutput } from './speechOutput';
import { nativeSql } from './sql';
import { nativeTextReader } from './textReader';

export const nativeDevice: Omit<Services, 'api'> = {
  camera: nativeCamera,
  clipboard: { copy: async text => Clipboard.setString(text) },
  deviceLanguages: () => getLocales().map(locale => locale.languageTag),
  documentPicker: nativeDocumentPicker,
  files: nativeFiles,
  keyValues: AsyncStorage,
  map: nativeMap,
  network: nativeNetwork,
  permissions: nativePermissions,
  shareSheet: nativeShareSheet,
  speechInput: nativeSpeechInput,
  speechOutput: nativeSpeechOutput,
  sql: nativeSql,
  textReader: nativeTextReader,
};
