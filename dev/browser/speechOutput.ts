import type { SpeechOutput } from '../../src/device/speechOutput';

export const browserSpeechOutput: SpeechOutput = {};
