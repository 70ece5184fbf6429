import type { SpeechInput } from '../speechInput';

export const nativeSpeechInput: SpeechInput = {};
