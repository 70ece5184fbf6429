import { romanize as romanizeHangul } from 'es-hangul';
import { toRomaji } from 'wanakana';

/** Hangul and kana spell sounds, so they can meet a source that has only a Latin name. */
export function romanize(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[가-힣]+/g, syllables => romanizeHangul(syllables))
    .replace(/[ぁ-ゖァ-ヶー]+/g, kana =>
      // Names in Latin letters leave long vowels unmarked: Tokyo, not Toukyou.
      toRomaji(kana.replaceAll('ー', '')).replace(/([ou])u/g, '$1'),
    );
}
