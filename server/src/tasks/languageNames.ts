import type { Language } from '@temavia/contract';

/** As prompts name them. A bare "Chinese" lets a model choose either script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: 'Simplified Chinese',
  ja: 'Japanese',
  ko: 'Korean',
  fr: 'French',
  de: 'German',
};
