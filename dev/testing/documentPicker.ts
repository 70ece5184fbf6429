import type { FileStore } from '../../src/device/files';
import type { DocumentPicker } from '../../src/device/documentPicker';

export function createFakeDocumentPicker(_files: FileStore) {
  return {} satisfies DocumentPicker;
}
