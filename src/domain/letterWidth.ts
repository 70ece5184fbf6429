const FIRST_WIDE_LETTER = '\u2e80';

/** A Chinese, Japanese or Korean character takes about the room of two Latin letters. */
export const letterWidth = (letter: string) =>
  letter < FIRST_WIDE_LETTER ? 1 : 2;
