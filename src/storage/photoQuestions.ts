import type { PhotoQuestion } from '../domain/entities';
import type { Database } from './database';
import { journeyTable, photoQuestionTable } from './tables';

/** Every question about one picture, in the order of asking. */
export function readQuestionsAbout(
  db: Database,
  imagePath: string,
): Promise<PhotoQuestion[]> {
  return photoQuestionTable.select(
    db,
    'WHERE imagePath = ? ORDER BY createdAt, rowid',
    [imagePath],
  );
}

export interface PhotoThread {
  first: PhotoQuestion;
  questions: PhotoQuestion[];
  /** Null for Unfiled. */
  city: string | null;
}

/** Null once the picture's last question is deleted. */
export async function readPhotoThread(
  db: Database,
  imagePath: string,
): Promise<PhotoThread | null> {
  const questions = await readQuestionsAbout(db, imagePath);
  const [first] = questions;
  if (!first) return null;
  const journey = await readJourneyOf(db, first);
  return { first, questions, city: journey?.city ?? null };
}

export async function readJourneyOf(
  db: Database,
  { journeyId }: PhotoQuestion,
) {
  return journeyId === null ? null : journeyTable.find(db, journeyId);
}
