import type { Language } from '@temavia/contract';

/**
 * Completes "address the learner …". It matches the app's own strings, which
 * stand beside the model's text: see docs/languages.md.
 */
export const FORMS_OF_ADDRESS: Record<Language, string> = {
  en: 'as "you"',
  zh: 'as 你',
  ja: 'in です・ます style',
  ko: 'with -습니다, -세요 and -나요',
  fr: 'as "vous"',
  de: 'as "du"',
};
