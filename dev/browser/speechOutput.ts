import { pickVoice, type SpeechOutput } from '../../src/device/speechOutput';
import { createLatch } from '../../src/domain/latch';

const VOICE_LIST_WAIT_MS = 1000;

/** Chromium lists its voices only a moment after it is first asked. */
async function localVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    const listed = createLatch();
    speechSynthesis.onvoiceschanged = listed.open;
    await listed.wait(VOICE_LIST_WAIT_MS);
  }
  return speechSynthesis.getVoices().filter(voice => voice.localService);
}

export const browserSpeechOutput: SpeechOutput = {
  async speak(text, lang) {
    const voice = pickVoice(await localVoices(), known => known.lang, lang);
    if (!voice) return 'noVoice';
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    speechSynthesis.cancel();
    return new Promise(resolve => {
      // Being stopped counts as an error here.
      utterance.onend = utterance.onerror = () => resolve('ended');
      speechSynthesis.speak(utterance);
    });
  },

  stop: async () => speechSynthesis.cancel(),
};
