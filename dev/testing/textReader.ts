import type { TextReader } from '../../src/device/textReader';

export function createFakeTextReader() {
  return {} satisfies TextReader;
}
