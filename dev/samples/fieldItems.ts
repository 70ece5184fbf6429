import type { Language } from '@temavia/contract';
import moment from 'moment';
import type { Journey } from '../../src/domain/entities';
import { localLanguage } from '../../src/domain/languages';
import type { Phrase } from '../content/phrasebook';
import { PHOTO_QUESTION, type Sign } from './fieldwork';

/** The times of an item captured that many minutes after the journey's first midnight. */
export function capturedAt({ startDate }: Journey, minutes: number) {
  const time = moment(startDate).add(minutes, 'minutes');
  return {
    createdAt: time.toISOString(),
    localTime: time.format('YYYY-MM-DDTHH:mm'),
  };
}

/** The language in which the learner talks to people there. */
export function spokenLanguage({ countryCode, nativeLang }: Journey): Language {
  const local = localLanguage(countryCode);
  if (local && local !== nativeLang) return local;
  return nativeLang === 'en' ? 'de' : 'en';
}

export const exchangeOf = (
  phrase: Phrase,
  sourceLang: Language,
  targetLang: Language,
) => ({
  sourceLang,
  targetLang,
  sourceText: phrase[sourceLang],
  targetText: phrase[targetLang],
  reading: phrase.readings[targetLang] ?? '',
});

export const answerAbout = (sign: Sign, answerLang: Language) => ({
  ocrText: sign.lines.join('\n'),
  ocrLang: sign.lang,
  question: PHOTO_QUESTION[answerLang],
  answer: sign.answer[answerLang],
  period: sign.period,
  significance: sign.significance[answerLang],
  answerLang,
});
