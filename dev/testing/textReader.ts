import type { TextReader } from '../../src/device/textReader';

export function createFakeTextReader(): TextReader {
  return { read: async () => 'Lake Biwa Canal, completed 1890' };
}
