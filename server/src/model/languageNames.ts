import type { Language } from '@temavia/contract';

/** Languages as prompts name them. `zh` alone would leave the script open. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: 'Simplified Chinese',
  ja: 'Japanese',
  ko: 'Korean',
  fr: 'French',
  de: 'German',
};
