import {
  countCharacters,
  type ReportItem,
  type ReportRequest,
} from '@temavia/contract';
import type { ReportInput, ReportInputItem } from '../tasks/report';
import { evenShare, shorten } from './budget';

// Some providers cut a long prompt without saying so. At about a token for a
// Japanese character, these keep a report inside a context of 32,000 tokens.
export const RECORD_CHARACTERS = 22_000;
export const PLAN_CHARACTERS = 3_500;

const ID_LETTERS = { reflection: 'n', translation: 't', photo: 'p' } as const;

export interface PreparedReport {
  input: ReportInput;
  /** From each short id in `input` to the id that the app sent. */
  itemIds: Map<string, string>;
}

const lengthOf = ({ about = '', text }: ReportItem) =>
  countCharacters(about) + countCharacters(text);

/** What an item responds to gives way first, down to a third of the share. */
function fitted({ about, text }: ReportItem, share: number) {
  if (!about) return { text: shorten(text, share) };
  const room = Math.max(share - countCharacters(text), Math.floor(share / 3));
  const shortAbout = shorten(about, room);
  return {
    about: shortAbout,
    text: shorten(text, share - countCharacters(shortAbout)),
  };
}

function planOf(days: ReportRequest['days']): ReportInput['days'] {
  const texts = days.flatMap(day => [...day.objectives, ...day.visited]);
  const share = evenShare(texts.map(countCharacters), PLAN_CHARACTERS);
  return days
    .toSorted((a, b) => a.index - b.index)
    .map(({ index, objectives, visited }) => ({
      day: index + 1,
      objectives: objectives.map(text => shorten(text, share)),
      visited: visited.map(text => shorten(text, share)),
    }));
}

/** Turns a record into what the model reads: every item, within the budget. */
export function prepareReport(request: ReportRequest): PreparedReport {
  const { city, topic, nativeLang, items } = request;
  const days = planOf(request.days);
  const share = evenShare(items.map(lengthOf), RECORD_CHARACTERS);
  const itemIds = new Map<string, string>();

  const dayOf = ({ dayIndex }: ReportItem) =>
    days.find(({ day }) => day - 1 === dayIndex)?.day;

  const listOf = (kind: ReportItem['kind']): ReportInputItem[] =>
    items
      .filter(item => item.kind === kind)
      .map((item, index) => {
        const id = `${ID_LETTERS[kind]}${index + 1}`;
        itemIds.set(id, item.id);
        return { id, day: dayOf(item), ...fitted(item, share) };
      });

  const daysWithItems = new Set(items.map(dayOf));
  const livedDays = days
    .filter(({ day, visited }) => visited.length > 0 || daysWithItems.has(day))
    .map(({ day }) => day);

  return {
    itemIds,
    input: {
      city,
      topic,
      nativeLang,
      days,
      ownNotes: listOf('reflection'),
      translations: listOf('translation'),
      aiPhotoAnswers: listOf('photo'),
      // Every journey has a first day, even one that has not begun.
      highlightDays: livedDays.length > 0 ? livedDays : [days[0]?.day ?? 1],
    },
  };
}
