import Speech from '@mhpdev/react-native-speech';
import type { Language } from '@temavia/contract';
import { Platform } from 'react-native';
import { createLatch, type Latch } from '../../domain/latch';
import { pickVoice, type SpeechOutput } from '../speechOutput';

let reading: Latch | undefined;

async function voiceOptions(lang: Language) {
  // Patched to list only installed voices that need no network.
  const voices = await Speech.getAvailableVoices(lang);
  const voice = pickVoice(voices, ({ language }) => language, lang);
  // iOS lists novelty voices too, so there the system picks its usual one for the language.
  return (
    voice && {
      language: voice.language,
      ...(Platform.OS === 'android' && { voice: voice.identifier }),
    }
  );
}

/** Events name their utterance, and may come before its id does. */
async function waitForEnd(utterance: Promise<string>, ended: Latch) {
  let failed = false;
  const endWith = (isError: boolean) => async (event: { id: string }) => {
    if (event.id !== (await utterance.catch(() => null))) return;
    failed = isError;
    ended.open();
  };
  const subscriptions = [
    Speech.onFinish(endWith(false)),
    Speech.onStopped(endWith(false)),
    Speech.onError(endWith(true)),
  ];
  try {
    await utterance;
    await ended.wait();
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
  if (failed) throw new Error('The speech engine failed');
}

export const nativeSpeechOutput: SpeechOutput = {
  async speak(text, lang) {
    const silence = nativeSpeechOutput.stop();
    const ended = (reading = createLatch());
    try {
      const [options] = await Promise.all([voiceOptions(lang), silence]);
      if (!options) return 'noVoice';
      // Ducking also takes iOS out of a recording's audio category and past the mute switch.
      if (!ended.isOpen())
        await waitForEnd(
          Speech.speak(text, { ...options, ducking: true }),
          ended,
        );
      return 'ended';
    } finally {
      ended.open();
    }
  },

  async stop() {
    // On a phone without a speech engine, any call waits seconds for one.
    if (!reading || reading.isOpen()) return;
    reading.open();
    await Speech.stop();
  },
};
