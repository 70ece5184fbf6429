import type { PhotoQuestion } from '../domain/entities';
import type { Database } from './database';
import { photoQuestionTable } from './tables';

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
