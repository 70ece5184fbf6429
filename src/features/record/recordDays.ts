import { groupConversations } from '../../domain/conversations';
import { dateOf, type CalendarDate } from '../../domain/dates';
import { oldestFirst, type RecordItem } from '../../domain/record';

export const RECORD_FILTERS = [
  'all',
  'notes',
  'translations',
  'photos',
  'phrases',
] as const;
export type RecordFilter = (typeof RECORD_FILTERS)[number];

/** One card of the record. */
export interface Entry {
  /** Oldest first. Only a conversation has several. */
  items: [RecordItem, ...RecordItem[]];
  /** A later question about a photo that was asked about before. */
  isFollowUp?: boolean;
}

export interface RecordDay {
  date: CalendarDate;
  entries: Entry[];
}

const alone = (item: RecordItem): Entry => ({ items: [item] });

function entriesOf(record: RecordItem[], filter: RecordFilter): Entry[] {
  switch (filter) {
    case 'all':
      return (['notes', 'translations', 'photos'] as const).flatMap(part =>
        entriesOf(record, part),
      );
    case 'notes':
      return record.filter(item => item.kind === 'reflection').map(alone);
    case 'translations':
      return groupConversations(
        record.filter(item => item.kind === 'translation'),
      ).map(items => ({ items }));
    case 'phrases':
      return record
        .filter(item => item.kind === 'translation' && item.saved)
        .map(alone);
    case 'photos': {
      const asked = new Set<string>();
      return record
        .filter(item => item.kind === 'photo')
        .map(item => {
          const isFollowUp = asked.has(item.imagePath);
          asked.add(item.imagePath);
          return { ...alone(item), isFollowUp };
        });
    }
  }
}

/** Sorts a record, given oldest first, into the days where it was captured, the latest first. */
export function recordDays(
  record: RecordItem[],
  filter: RecordFilter,
): RecordDay[] {
  const days = new Map<CalendarDate, RecordDay>();
  const entries = entriesOf(record, filter).sort((a, b) =>
    oldestFirst(b.items[0], a.items[0]),
  );
  for (const entry of entries) {
    const date = dateOf(entry.items[0].localTime);
    const day = days.get(date) ?? { date, entries: [] };
    day.entries.push(entry);
    days.set(date, day);
  }
  // Across the date line, a later moment can fall on an earlier date.
  return [...days.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
}
