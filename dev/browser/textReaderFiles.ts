import type { Language } from '@temavia/contract';

export const TEXT_READER_PATH = '/text-reader';
export const WORKER_FILE = 'worker.min.js';
/** The smaller LSTM-only core warns about settings in the Chinese and Japanese data. */
export const CORE_FILE = 'tesseract-core-simd.wasm.js';

export const TESSERACT_LANGUAGES: Record<Language, string[]> = {
  en: ['eng'],
  zh: ['chi_sim'],
  ja: ['jpn'],
  // A phone reads Latin beside every script; the Korean data alone does not.
  ko: ['kor', 'eng'],
  fr: ['fra'],
  de: ['deu'],
};
