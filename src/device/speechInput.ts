import type { Language } from '@temavia/contract';

export const RECORDING_SAMPLE_RATE = 16_000;

export interface ListenRequest {
  lang: Language;
  /** Where a WAV goes if the phone cannot recognise the speech itself. The caller deletes it. */
  recordingPath: string;
  /** Everything recognised so far. */
  onWords(text: string): void;
  /** The phone stopped listening by itself. `stop` still gives what it heard. */
  onEnded(): void;
}

export type Utterance = { kind: 'words'; text: string } | { kind: 'recording' };

export interface Listening {
  /** Frees the microphone. Call it exactly once. */
  stop(): Promise<Utterance>;
}

export interface SpeechInput {
  /** Resolves once the microphone is open. The caller has asked for the permissions. */
  listen(request: ListenRequest): Promise<Listening>;
}
