import type { FileStore } from '../../src/device/files';
import type { SpeechInput } from '../../src/device/speechInput';

export function createFakeSpeechInput(_files: FileStore) {
  return {} satisfies SpeechInput;
}
