import type { ReadArgument } from '../device/sql';
import {
  oldestFirst,
  type RecordCounts,
  type RecordItem,
} from '../domain/record';
import type { Database } from './database';
import {
  photoQuestionTable,
  reflectionTable,
  translationTable,
} from './tables';

/** The condition for one journey's items, or for Unfiled. */
export function filedUnder(journeyId: string | null): {
  where: string;
  args: ReadArgument[];
} {
  return journeyId === null
    ? { where: 'journeyId IS NULL', args: [] }
    : { where: 'journeyId = ?', args: [journeyId] };
}

/** Oldest first. */
export async function readRecord(
  db: Database,
  journeyId: string | null,
): Promise<RecordItem[]> {
  const { where, args } = filedUnder(journeyId);
  const [reflections, translations, photos] = await Promise.all([
    reflectionTable.select(db, `WHERE ${where}`, args),
    translationTable.select(db, `WHERE ${where}`, args),
    photoQuestionTable.select(db, `WHERE ${where}`, args),
  ]);
  return [
    ...reflections.map(item => ({ kind: 'reflection' as const, ...item })),
    ...translations.map(item => ({ kind: 'translation' as const, ...item })),
    ...photos.map(item => ({ kind: 'photo' as const, ...item })),
  ].sort(oldestFirst);
}

export async function readRecordCounts(
  db: Database,
  journeyId: string | null,
): Promise<RecordCounts> {
  const { where, args } = filedUnder(journeyId);
  const [{ notes = 0, translations = 0, phrases = 0, photos = 0 } = {}] =
    await db.read<Partial<RecordCounts>>(
      `SELECT
      (SELECT COUNT(*) FROM reflections WHERE ${where}) AS notes,
      (SELECT COUNT(*) FROM photoQuestions WHERE ${where}) AS photos,
      COUNT(*) AS translations,
      IFNULL(SUM(saved), 0) AS phrases
    FROM translations WHERE ${where}`,
      [...args, ...args, ...args],
    );
  return {
    notes,
    translations,
    phrases,
    photos,
    total: notes + translations + photos,
  };
}
