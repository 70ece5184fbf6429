import type { TextReader } from '../textReader';

export const nativeTextReader: TextReader = {};
