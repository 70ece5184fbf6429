import { romanize as romanizeHangul } from 'es-hangul';
import { toRomaji } from 'wanakana';

/** Hangul and kana spell sounds, so they can meet a source that has only a Latin name. */
export function romanize(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[가-힣]+/g, syllables => romanizeHangul(syllables))
    .replace(/[ぁ-ゖァ-ヶー]+/g, kana => toRomaji(kana.replaceAll('ー', '')));
}
