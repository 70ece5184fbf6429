import type { SpeechOutput } from '../../src/device/speechOutput';

export function createFakeSpeechOutput(): SpeechOutput {
  return { speak: async () => 'ended', async stop() {} };
}
