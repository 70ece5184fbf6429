import type { PhotoQuestion } from '../domain/entities';
import type { Database } from './database';

export type PhotoFiles = Pick<PhotoQuestion, 'imagePath' | 'thumbnailPath'>;

export const pathsOf = (photos: PhotoFiles[]) =>
  photos.flatMap(photo => [photo.imagePath, photo.thumbnailPath]);

export async function readPhotoPathsInUse(db: Database): Promise<Set<string>> {
  return new Set(
    pathsOf(
      await db.read<PhotoFiles>(
        'SELECT imagePath, thumbnailPath FROM photoQuestions',
      ),
    ),
  );
}

export function readJourneyPhotoFiles(
  db: Database,
  journeyId: string,
): Promise<PhotoFiles[]> {
  return db.read(
    'SELECT imagePath, thumbnailPath FROM photoQuestions WHERE journeyId = ?',
    [journeyId],
  );
}
