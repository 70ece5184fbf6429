import Share from 'react-native-share';
import type { ShareSheet } from '../shareSheet';
import { fileUri } from './files';

export const nativeShareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: fileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
