import type { Statement } from '../device/sql';
import type { Day, Journey, Reflection, Stop } from '../domain/entities';
import type { ReflectionTarget } from '../domain/record';
import type { Database } from './database';
import { dayTable, journeyTable, reflectionTable, stopTable } from './tables';

/** What an entry answers, and where it is filed. */
type Subject = Pick<
  Reflection,
  'journeyId' | 'dayId' | 'stopId' | 'prompt' | 'placeName'
>;

export interface ReflectionSlot {
  subject: Subject;
  /** Null until something is written. */
  stored: Reflection | null;
}

export interface ReflectionPage extends ReflectionSlot {
  journey: Journey | null;
  day: Day | null;
  stop: Stop | null;
}

const FREE_NOTE = { dayId: null, stopId: null, prompt: '', placeName: '' };

async function readSlot(
  db: Database,
  target: ReflectionTarget,
): Promise<ReflectionSlot | null> {
  async function latestWhere(condition: string, args: string[]) {
    const clauses = `WHERE ${condition} ORDER BY updatedAt DESC`;
    return (await reflectionTable.select(db, clauses, args))[0] ?? null;
  }

  if ('reflectionId' in target) {
    const stored = await reflectionTable.find(db, target.reflectionId);
    return stored && { subject: stored, stored };
  }
  if ('stopId' in target) {
    const stop = await stopTable.find(db, target.stopId);
    if (!stop) return null;
    const { id: stopId, journeyId, dayId, placeName } = stop;
    return {
      subject: { journeyId, dayId, stopId, placeName, prompt: '' },
      stored: await latestWhere('stopId = ?', [stopId]),
    };
  }
  if ('dayId' in target) {
    const { dayId, prompt } = target;
    const day = await dayTable.find(db, dayId);
    if (!day) return null;
    return {
      subject: { ...FREE_NOTE, journeyId: day.journeyId, dayId, prompt },
      stored: await latestWhere('dayId = ? AND prompt = ?', [dayId, prompt]),
    };
  }
  return { subject: { ...FREE_NOTE, ...target }, stored: null };
}

/** Null when the target has been deleted. */
export async function readReflectionPage(
  db: Database,
  target: ReflectionTarget,
): Promise<ReflectionPage | null> {
  const slot = await readSlot(db, target);
  if (!slot) return null;
  const { journeyId, dayId, stopId } = slot.subject;
  const [journey, day, stop] = await Promise.all([
    journeyId ? journeyTable.find(db, journeyId) : null,
    dayId ? dayTable.find(db, dayId) : null,
    stopId ? stopTable.find(db, stopId) : null,
  ]);
  return { ...slot, journey, day, stop };
}

/** Leaves the row as `entry` says, whether or not it exists yet. An emptied entry goes. */
export function reflectionSave(entry: Reflection): Statement[] {
  return entry.body === ''
    ? [reflectionTable.remove(entry.id)]
    : [reflectionTable.overwrite(entry), reflectionTable.insert(entry)];
}
