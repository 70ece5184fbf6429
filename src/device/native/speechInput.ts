import type { SpeechInput } from '../speechInput';
import { recogniseOnDevice } from './speechRecogniser';
import { recordToFile } from './speechRecorder';

// The two libraries cannot share the microphone, so an utterance takes one path.
export const nativeSpeechInput: SpeechInput = {
  listen: async request =>
    (await recogniseOnDevice(request)) ?? recordToFile(request),
};
