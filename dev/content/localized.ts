import type { Language } from '@temavia/contract';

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
