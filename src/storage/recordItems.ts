import type { Statement } from '../device/sql';
import type { RecordItem, RecordKind } from '../domain/record';
import {
  photoQuestionTable,
  reflectionTable,
  translationTable,
} from './tables';

export type RecordItemRef = Pick<RecordItem, 'kind' | 'id'>;

const TABLE_OF = {
  reflection: reflectionTable,
  translation: translationTable,
  photo: photoQuestionTable,
} satisfies Record<RecordKind, unknown>;

export const recordItemRemoval = ({ kind, id }: RecordItemRef): Statement =>
  TABLE_OF[kind].remove(id);

export function recordItemMove(
  { kind, id }: RecordItemRef,
  journeyId: string | null,
): Statement {
  switch (kind) {
    case 'translation':
      return translationTable.update(id, { journeyId });
    case 'reflection':
      return {
        sql: 'UPDATE reflections SET journeyId = ? WHERE id = ? AND dayId IS NULL AND stopId IS NULL',
        args: [journeyId, id],
      };
    case 'photo':
      // Every question about the picture goes along, and lets go of the old route's stop.
      return {
        sql: `UPDATE photoQuestions SET journeyId = ?, stopId = NULL
          WHERE journeyId IS NOT ?
          AND imagePath = (SELECT imagePath FROM photoQuestions WHERE id = ?)`,
        args: [journeyId, journeyId, id],
      };
  }
}
