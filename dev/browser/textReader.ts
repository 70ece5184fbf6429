import type { TextReader } from '../../src/device/textReader';

export const browserTextReader: TextReader = {};
