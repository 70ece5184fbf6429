import type { DocumentPicker } from '../../src/device/documentPicker';
import { browserFiles } from './files';

const SLICE_BYTES = 1_000_000;

async function copyInSlices(file: File, path: string) {
  await browserFiles.write(path, new Uint8Array());
  for (let at = 0; at < file.size; at += SLICE_BYTES) {
    const slice = await file.slice(at, at + SLICE_BYTES).arrayBuffer();
    await browserFiles.append(path, new Uint8Array(slice));
  }
}

export const browserDocumentPicker: DocumentPicker = {
  async pickZip() {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: '.zip', hidden: true });
    document.body.append(input);
    await new Promise(answered => {
      input.onchange = input.oncancel = answered;
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) return null;
    return { bytes: file.size, saveAs: path => copyInSlices(file, path) };
  },
};
