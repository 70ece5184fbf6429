import type { Language } from '@temavia/contract';
import { LANGUAGE_TAGS } from '../domain/languages';

/** Uses only voices on the device, so the text goes nowhere. */
export interface SpeechOutput {
  /** Replaces whatever is being read, and resolves when this text ends or is stopped. */
  speak(text: string, lang: Language): Promise<'ended' | 'noVoice'>;
  stop(): Promise<void>;
}

const CANTONESE = /^zh-.*(HK|MO)/;

/** A voice of the language's main region, or else of any other. */
export function pickVoice<Voice>(
  voices: Voice[],
  tagOf: (voice: Voice) => string,
  lang: Language,
): Voice | undefined {
  const speaks = (tag: string) =>
    tag.split('-')[0] === lang && !CANTONESE.test(tag);
  return (
    voices.find(voice => tagOf(voice) === LANGUAGE_TAGS[lang]) ??
    voices.find(voice => speaks(tagOf(voice)))
  );
}
