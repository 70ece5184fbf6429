import type { Database } from './database';
import { dayTable, journeyTable, stopTable } from './tables';

interface Filing {
  journeyId: string | null;
  dayId?: string | null;
  stopId?: string | null;
}

/**
 * An item's place is fixed at the tap, and may be gone by the time it is saved. The item
 * then lets go of it, down to Unfiled. Call this under the write lock.
 */
export async function withCurrentFiling<Item extends Filing>(
  db: Database,
  item: Item,
): Promise<Item> {
  const { journeyId, dayId, stopId } = item;
  const [journey, day, stop] = await Promise.all([
    journeyId ? journeyTable.find(db, journeyId) : null,
    dayId ? dayTable.find(db, dayId) : null,
    stopId ? stopTable.find(db, stopId) : null,
  ]);
  return {
    ...item,
    journeyId: journey?.id ?? null,
    ...(dayId && { dayId: stop?.dayId ?? day?.id ?? null }),
    ...(stopId && { stopId: stop?.id ?? null }),
  };
}
