import type { SpeechOutput } from '../speechOutput';

export const nativeSpeechOutput: SpeechOutput = {};
