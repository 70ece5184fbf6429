export type SpeechOutput = object;
