import type { SpeechOutput } from '../../src/device/speechOutput';

export function createFakeSpeechOutput() {
  return {} satisfies SpeechOutput;
}
