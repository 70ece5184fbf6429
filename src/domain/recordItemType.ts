import type { RecordItem } from './record';

/** What the learner calls an item, which is finer than the table it lies in. */
export type RecordItemType =
  | 'reflection'
  | 'note'
  | 'translation'
  | 'phrase'
  | 'conversation'
  | 'photo'
  | 'keptPhoto';

/** `count` is how many items stand together with this one, itself included. */
export function recordItemType(item: RecordItem, count = 1): RecordItemType {
  switch (item.kind) {
    case 'reflection':
      return item.prompt ? 'reflection' : 'note';
    case 'translation':
      if (count > 1) return 'conversation';
      return item.saved ? 'phrase' : 'translation';
    case 'photo':
      return item.answer === null ? 'keptPhoto' : 'photo';
  }
}

/** A prompt's answer and a stop's note belong to their route. */
export function isMovable(item: RecordItem): boolean {
  return item.kind !== 'reflection' || (!item.dayId && !item.stopId);
}
