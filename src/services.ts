import type { ModelApi } from './api/modelApi';
import type { CameraService } from './device/camera';
import type { Clipboard } from './device/clipboard';
import type { DocumentPicker } from './device/documentPicker';
import type { FileStore } from './device/files';
import type { KeyValueStore } from './device/keyValues';
import type { MapService } from './device/map';
import type { Network } from './device/network';
import type { Permissions } from './device/permissions';
import type { ShareSheet } from './device/shareSheet';
import type { SpeechInput } from './device/speechInput';
import type { SpeechOutput } from './device/speechOutput';
import type { SqlDriver } from './device/sql';
import type { TextReader } from './device/textReader';

/** Everything that an entry point hands to the app. */
export interface Services {
  api: ModelApi;
  camera: CameraService;
  clipboard: Clipboard;
  /** The device's language tags, the most preferred first. */
  deviceLanguages(): readonly string[];
  documentPicker: DocumentPicker;
  files: FileStore;
  keyValues: KeyValueStore;
  map: MapService;
  network: Network;
  permissions: Permissions;
  shareSheet: ShareSheet;
  speechInput: SpeechInput;
  speechOutput: SpeechOutput;
  sql: SqlDriver;
  textReader: TextReader;
}
