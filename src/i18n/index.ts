import type { Language } from '@temavia/contract';
import { createInstance } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LOCALES = { en, zh, ja, ko, fr, de } satisfies Record<
  Language,
  object
>;

export function createI18n(lang: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: lang,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([code, translation]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    // Strings go into native text, never into markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
