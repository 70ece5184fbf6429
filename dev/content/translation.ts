import type {
  TranslationDraft,
  TranslationInput,
} from '../../server/src/tasks/translation';
import { PHRASEBOOK, type Phrase } from './phrasebook';
import { searchKey } from './searchKey';

const STAND_IN_LABEL: Phrase = {
  en: 'Stand-in translation',
  zh: '模拟翻译',
  ja: '仮の翻訳',
  ko: '임시 번역',
  fr: 'Traduction simulée',
  de: 'Simulierte Übersetzung',
  readings: { zh: 'Mónǐ fānyì', ja: 'Kari no hon’yaku', ko: 'Imsi beonyeok' },
};

/** A sentence outside the phrasebook comes back as it is, under a label that says so. */
export function draftTranslation({
  source,
  target,
  text,
}: TranslationInput): TranslationDraft {
  const phrase = PHRASEBOOK.find(
    known => searchKey(known[source]) === searchKey(text),
  );
  return {
    translation: phrase?.[target] ?? `[${STAND_IN_LABEL[target]}] ${text}`,
    reading: (phrase ?? STAND_IN_LABEL).readings[target] ?? '',
  };
}
