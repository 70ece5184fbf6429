import { LANGUAGES, type Language } from '@temavia/contract';

/** Each language as its speakers write it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: '简体中文',
  ja: '日本語',
  ko: '한국어',
  fr: 'Français',
  de: 'Deutsch',
};

export const LANGUAGE_TAGS: Record<Language, string> = {
  en: 'en-US',
  zh: 'zh-CN',
  ja: 'ja-JP',
  ko: 'ko-KR',
  fr: 'fr-FR',
  de: 'de-DE',
};

const COUNTRIES_SPEAKING: Record<Language, string> = {
  en: 'AG AU BB BM BS BW BZ CA FJ GB GG GH GI GM GU GY IE IM JE JM KE LR MT MW NA NG NZ SG SL TT UG US ZA ZM ZW',
  zh: 'CN HK MO TW',
  ja: 'JP',
  ko: 'KP KR',
  fr: 'BE BF BJ CD CF CG CI CM DJ FR GA GF GN GP HT LU MC ML MQ NC NE PF RE SN TD TG YT',
  de: 'AT CH DE LI',
};

/** The country's everyday language, where that is one of the six. */
export function localLanguage(countryCode: string): Language | null {
  return (
    LANGUAGES.find(lang =>
      COUNTRIES_SPEAKING[lang].split(' ').includes(countryCode),
    ) ?? null
  );
}

/** The first of the device's languages that the app speaks, or English. */
export function preferredLanguage(deviceTags: readonly string[]): Language {
  const supported = deviceTags.flatMap(tag =>
    LANGUAGES.filter(lang => lang === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return supported[0] ?? 'en';
}
