import type { Language } from '@temavia/contract';

export interface TextReader {
  /** The text in a stored, upright picture, read on the device in that language's script. */
  read(imagePath: string, lang: Language): Promise<string>;
}
