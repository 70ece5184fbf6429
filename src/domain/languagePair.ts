import type { Language, LanguagePair } from '@temavia/contract';

/** From the learner's language to the local one, or to another where that is no use. */
export function startingPair(
  nativeLang: Language,
  localLang: Language | null,
): LanguagePair {
  const another = nativeLang === 'en' ? 'ja' : 'en';
  return {
    source: nativeLang,
    target: localLang && localLang !== nativeLang ? localLang : another,
  };
}

export const swapped = ({ source, target }: LanguagePair): LanguagePair => ({
  source: target,
  target: source,
});

/** Picking the other side's language swaps the two. */
export function withLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  lang: Language,
): LanguagePair {
  const picked = { ...pair, [side]: lang };
  return picked.source === picked.target ? swapped(pair) : picked;
}
