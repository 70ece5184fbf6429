import { Converter } from 'opencc-js/t2cn';

const pairs = (list: string) =>
  list.split(' ').map(pair => pair.split('=') as [string, string]);

const PLAIN_LETTERS = pairs('ß=ss ø=o ł=l đ=d ð=d þ=th æ=ae œ=oe ı=i ħ=h ς=σ');

/** In Unicode's order, from U+11A8. */
const HANGUL_FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';

/** Hangul as the keys that type it, so a half-typed syllable is a prefix. */
const HANGUL_KEYSTROKES = [
  ...pairs('ㅘ=ㅗㅏ ㅙ=ㅗㅐ ㅚ=ㅗㅣ ㅝ=ㅜㅓ ㅞ=ㅜㅔ ㅟ=ㅜㅣ ㅢ=ㅡㅣ'),
  ...HANGUL_FINALS.split(' ').map(
    (keys, index) => [String.fromCharCode(0x11a8 + index), keys] as const,
  ),
].map(
  ([letter, keys]) =>
    [letter.normalize('NFKD'), keys.normalize('NFKD')] as const,
);

/** Foreign sounds have two spellings each: ヴェネツィア is ベネチア. */
const PLAIN_KANA = new Map(
  pairs(
    'ゔぁ=ば ゔぃ=び ゔぇ=べ ゔぉ=ぼ ゔ=ぶ つぃ=ち てぃ=ち でぃ=じ うぃ=うい うぇ=うえ うぉ=うお'.normalize(
      'NFKD',
    ),
  ),
);
const FOREIGN_KANA = new RegExp([...PLAIN_KANA.keys()].join('|'), 'g');
const KATAKANA_TO_HIRAGANA = 0x60;

const toSimplified = Converter({ from: 'jp', to: 'cn' });
const foldedCharacters = new Map([...PLAIN_LETTERS, ...HANGUL_KEYSTROKES]);

/** One at a time, so that the start of a name folds as it does in the whole. */
function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = /[ァ-ヶ]/.test(character)
      ? String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA)
      : toSimplified(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Drops the differences of case, accent, width and script form that people type either way. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u02b9-\u02bf]/g, '')
    .replace(/(?![a-z])\p{L}/gu, foldCharacter)
    .replace(FOREIGN_KANA, kana => PLAIN_KANA.get(kana) ?? kana);
}

export function foldedWords(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

/** The name, and where it has umlauts also its ae, oe, ue spelling. */
export function umlautSpellings(name: string): string[] {
  const spelledOut = name.replace(
    /[äöü]/gi,
    umlaut => `${umlaut.normalize('NFD')[0]}e`,
  );
  return spelledOut === name ? [name] : [name, spelledOut];
}
