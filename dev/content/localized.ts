import { firstCharacters, type Language } from '@temavia/contract';

export type Localized<T = string> = Record<Language, T>;

/** Reads `en|zh|ja|ko|fr|de`. A blank or missing name is the English one. */
export function localized(names: string): Localized {
  const [en = '', zh, ja, ko, fr, de] = names.split('|');
  return {
    en,
    zh: zh || en,
    ja: ja || en,
    ko: ko || en,
    fr: fr || en,
    de: de || en,
  };
}

const QUOTATION_MARKS: Localized<[open: string, close: string]> = {
  en: ['“', '”'],
  zh: ['“', '”'],
  ja: ['「', '」'],
  ko: ['‘', '’'],
  fr: ['«\u00a0', '\u00a0»'],
  de: ['„', '“'],
};

export function quoted(text: string, language: Language): string {
  const [open, close] = QUOTATION_MARKS[language];
  return `${open}${text}${close}`;
}

const EXCERPT_CHARACTERS = 140;

/** The beginning of a learner's text, on one line and in quotation marks. */
export function excerpt(text: string, language: Language): string {
  const line = text.trim().replace(/\s+/g, ' ');
  const start = firstCharacters(line, EXCERPT_CHARACTERS);
  return quoted(
    start === line ? line : `${start.replace(/ \S{0,20}$/, '')}…`,
    language,
  );
}

export function paragraph(
  sentences: (string | false | undefined)[],
  language: Language,
): string {
  const space = language === 'zh' || language === 'ja' ? '' : ' ';
  return sentences.filter(Boolean).join(space);
}
