import type {
  DocumentPicker,
  PickedFile,
} from '../../src/device/documentPicker';
import type { FileStore } from '../../src/device/files';

export function createFakeDocumentPicker(files: FileStore) {
  let offered: PickedFile | null = null;
  const picker: DocumentPicker = { pickZip: async () => offered };
  return {
    ...picker,
    /** Makes this the file that the learner picks. Until then, they cancel. */
    offer: (content: Uint8Array): PickedFile =>
      (offered = {
        bytes: content.length,
        saveAs: path => files.write(path, content),
      }),
  };
}
