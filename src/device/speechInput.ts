export type SpeechInput = object;
