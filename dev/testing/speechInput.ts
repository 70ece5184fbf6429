import type { FileStore } from '../../src/device/files';
import type { SpeechInput } from '../../src/device/speechInput';
import { makeWav } from '../samples/wav';

interface FakeSpeechInput extends SpeechInput {
  /** Text is recognised on the device, and bytes are recorded. Without either, a tone is. */
  hears?: string | Uint8Array;
  microphoneOpen: boolean;
}

export function createFakeSpeechInput(files: FileStore) {
  const input: FakeSpeechInput = {
    microphoneOpen: false,
    async listen({ recordingPath }) {
      const { hears = makeWav() } = input;
      if (typeof hears !== 'string') await files.write(recordingPath, hears);
      input.microphoneOpen = true;
      return {
        async stop() {
          input.microphoneOpen = false;
          return typeof hears === 'string'
            ? { kind: 'words', text: hears }
            : { kind: 'recording' };
        },
      };
    },
  };
  return input;
}
