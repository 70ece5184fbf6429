import type { Language } from '@temavia/contract';
import type { Translation } from './entities';

const CONVERSATION_GAP_MS = 5 * 60_000;

type Turn = Pick<
  Translation,
  'journeyId' | 'sourceLang' | 'targetLang' | 'createdAt'
>;

function continuesConversation(previous: Turn, next: Turn): boolean {
  const languages = [previous.sourceLang, previous.targetLang];
  return (
    previous.journeyId === next.journeyId &&
    languages.includes(next.sourceLang) &&
    languages.includes(next.targetLang) &&
    Date.parse(next.createdAt) - Date.parse(previous.createdAt) <=
      CONVERSATION_GAP_MS
  );
}

/** Splits translations, oldest first, into runs between the same two languages. */
export function groupConversations<T extends Turn>(turns: T[]): [T, ...T[]][] {
  const conversations: [T, ...T[]][] = [];
  for (const turn of turns) {
    const current = conversations.at(-1);
    const previous = current?.at(-1);
    if (current && previous && continuesConversation(previous, turn))
      current.push(turn);
    else conversations.push([turn]);
  }
  return conversations;
}

/** The learner speaks their own language, or else the one that opened the conversation. */
export function learnerLanguage(
  opening: Pick<Turn, 'sourceLang' | 'targetLang'>,
  nativeLang: Language,
): Language {
  return opening.targetLang === nativeLang ? nativeLang : opening.sourceLang;
}
