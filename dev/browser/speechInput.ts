import type { SpeechInput } from '../../src/device/speechInput';

export const browserSpeechInput: SpeechInput = {};
