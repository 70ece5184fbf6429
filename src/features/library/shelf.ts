import type { CalendarDate } from '../../domain/dates';
import type { LibraryEntry } from '../../domain/library';
import { currentStatus } from '../../domain/status';
import type { Library } from '../../storage/library';

export type ShelfRow = { key: string } & (
  | { kind: 'journey'; entry: LibraryEntry }
  | { kind: 'unfiled'; count: number }
  | { kind: 'year'; year: string }
);

/** Open journeys, then Unfiled, where no long past can bury it, then the completed by year. */
export function shelfRows(
  { entries, unfiledCount }: Library,
  today: CalendarDate,
): ShelfRow[] {
  const open: ShelfRow[] = [];
  const completed: ShelfRow[] = [];
  let headedYear = '';
  for (const entry of entries) {
    const { journey } = entry;
    const card: ShelfRow = { kind: 'journey', key: journey.id, entry };
    if (currentStatus(journey, today) !== 'completed') {
      open.push(card);
      continue;
    }
    const year = journey.startDate.slice(0, 4);
    if (year !== headedYear) completed.push({ kind: 'year', key: year, year });
    headedYear = year;
    completed.push(card);
  }
  if (unfiledCount > 0)
    open.push({ kind: 'unfiled', key: 'unfiled', count: unfiledCount });
  return [...open, ...completed];
}
