import type { Language } from '@temavia/contract';
import type { Journey } from '../../domain/entities';
import { whereabouts } from '../../domain/journeyDraft';
import { localLanguage } from '../../domain/languages';
import { foldForSearch } from '../../domain/searchText';
import type { Found } from '../../storage/search';

export interface Passage {
  text: string;
  lang?: Language | null;
}

/** Everything that search looks at in the item, its title first. A free note's is empty. */
function searchedPassages(item: Found, journey?: Journey): Passage[] {
  const inLanguage = (lang: Passage['lang'], ...texts: string[]) =>
    texts.map(text => ({ text, lang }));
  const own = (...texts: string[]) => inLanguage(journey?.nativeLang, ...texts);

  switch (item.kind) {
    case 'journey':
      return own(item.city, item.topic, whereabouts(item));
    case 'stop':
      return [
        ...own(item.title, item.placeName),
        {
          text: item.localName,
          lang: localLanguage(journey?.countryCode ?? ''),
        },
        ...own(item.activity, item.whyItMatters, ...item.questions),
      ];
    case 'reflection':
      return own(item.prompt || item.placeName, item.body);
    case 'translation':
      return [
        { text: item.targetText, lang: item.targetLang },
        { text: item.sourceText, lang: item.sourceLang },
        { text: item.reading },
      ];
    case 'photo':
      return [
        ...inLanguage(item.answerLang, item.question, item.answer ?? ''),
        { text: item.ocrText, lang: item.ocrLang },
        ...inLanguage(item.answerLang, item.period, item.significance),
        ...own(item.placeName),
      ];
  }
}

function wordsIn(text: string, words: string[]): string[] {
  const folded = foldForSearch(text);
  return words.filter(word => folded.includes(word));
}

/** The item's title, and the passage that best shows why it was found. */
export function tellingPassages(
  item: Found,
  journey: Journey | undefined,
  words: string[],
) {
  const [title, ...others] = searchedPassages(item, journey);
  const inView = wordsIn(`${title?.text}\n${journey?.city ?? ''}`, words);
  const unseen = words.filter(word => !inView.includes(word));

  let best: { passage: Passage; score: number } | undefined;
  for (const passage of others) {
    if (passage.text === '' || passage.text === title?.text) continue;
    const score = wordsIn(passage.text, unseen).length;
    if (!best || score > best.score) best = { passage, score };
  }

  return {
    title: title?.text ? title : undefined,
    detail: best?.passage,
    /** With those first that only the detail can show. */
    detailWords: [...unseen, ...inView],
  };
}
