import { copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { throwStorageFailure } from '../../domain/failure';
import type { DocumentPicker, PickedFile } from '../documentPicker';
import { nativeFiles, writablePath } from './files';

// The library's `keepLocalCopy` writes to a folder with a random name. Erase all would
// not find what a failed or interrupted copy left there, so files go straight to `scratch`.

async function pickOnAndroid(): Promise<PickedFile> {
  // Mail and chat apps label a zip file in any of these ways.
  const [{ uri, size }] = await pick({
    type: [
      types.zip,
      'application/x-zip-compressed',
      'application/octet-stream',
    ],
  });
  return {
    bytes: size,
    saveAs: async path => copyFile(uri, await writablePath(path)),
  };
}

const PICKED_COPY = 'scratch/picked.zip';

async function pickOnIos(): Promise<PickedFile> {
  // In this mode iOS hands over a copy of its own making.
  const [{ uri, size }] = await pick({ type: types.zip, mode: 'import' });
  await nativeFiles.remove(PICKED_COPY);
  await moveFile(
    decodeURIComponent(uri.replace('file://', '')),
    await writablePath(PICKED_COPY),
  );
  return { bytes: size, saveAs: path => nativeFiles.move(PICKED_COPY, path) };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickZip() {
    try {
      return await (Platform.OS === 'ios' ? pickOnIos() : pickOnAndroid());
    } catch (error) {
      const wasCancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return wasCancelled ? null : throwStorageFailure(error);
    }
  },
};
