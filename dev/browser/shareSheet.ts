import { splitPath } from '../../src/device/files';
import type { ShareSheet } from '../../src/device/shareSheet';
import { browserFiles } from './files';

/** A download stands in for the share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = await browserFiles.displayUri(path);
    link.download = splitPath(path).name;
    link.click();
  },
};
