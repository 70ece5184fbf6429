import type { Language } from '@temavia/contract';

export const SCRIPT_OF = {
  en: 'latin',
  zh: 'chinese',
  ja: 'japanese',
  ko: 'korean',
  fr: 'latin',
  de: 'latin',
} as const satisfies Record<Language, string>;

export type Script = (typeof SCRIPT_OF)[Language];
