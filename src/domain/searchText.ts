const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const KATAKANA_TO_HIRAGANA = -0x60;

/**
 * Text as search stores and compares it: without case, accents, width or hyphens, and with
 * katakana as hiragana. Changing it calls for a migration that renews every `searchText`.
 */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u2010-]/g, '')
    .replace(/[ßæœøłđıς’]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
    )
    .normalize('NFC');
}

export const SEARCH_CHARACTERS = 200;

const BETWEEN_WORDS = /[\s,;?!()"“”„«»、。・「」『』《》\u2010-\u2015-]+/;
const AROUND_A_WORD = /^['‘.:]+|['.:]+$/g;

/** The folded words of a query. Punctuation only separates them; `%` and `_` are text. */
export function searchWords(query: string): string[] {
  const words = query
    .normalize('NFKC')
    .split(BETWEEN_WORDS)
    .map(word => foldForSearch(word).replace(AROUND_A_WORD, ''));
  return [...new Set(words)].filter(word => word !== '');
}

/**
 * Chinese and Japanese put no space between words, and a run of four Han characters or more
 * is seldom one word. This parts such runs, for when the query as typed finds nothing.
 */
export function partHanRuns(query: string): string {
  return query.replace(
    /[\u3400-\u9fff]{4,}/g,
    run => ` ${[...run].join(' ')} `,
  );
}
