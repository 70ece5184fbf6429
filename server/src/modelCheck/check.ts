import type { Language } from '@temavia/contract';
import type { ModelGateway } from '../model/gateway';
import type { Gazetteer } from '../places/gazetteer';
import { LANGUAGE_NAMES } from '../tasks/languageNames';

export interface RouteFigures {
  days: number;
  stops: number;
  confirmed: number;
  repeats: number;
  km: number;
  firstStopMs: number;
}

export interface Findings {
  /** What is wrong with a reply that had the right form. */
  faults: string[];
  route?: RouteFigures;
}

export type PlaceFinder = Pick<Gazetteer, 'findPlace'>;

/** `run` rejects when the model gives no valid reply. */
export interface Check {
  name: string;
  run(gateway: ModelGateway, gazetteer: PlaceFinder): Promise<Findings>;
}

export const faultsAmong = (suspicions: Record<string, boolean>) =>
  Object.keys(suspicions).filter(fault => suspicions[fault]);

/** What any few sentences in the language hold, and those in the others lack. */
const LANGUAGE_SIGNS: Record<Language, RegExp> = {
  en: / (the|and|is|of|from) /,
  zh: /[这们为么对说过门]/,
  ja: /[はをがの]/,
  ko: /[는을를다요]/,
  fr: / (les|et|une|est) /,
  de: / (und|die|ist|eine) /,
};

export const inWrongLanguage = (language: Language, texts: string[]) => ({
  [`not in ${LANGUAGE_NAMES[language]}`]: !LANGUAGE_SIGNS[language].test(
    texts.join(' '),
  ),
});
