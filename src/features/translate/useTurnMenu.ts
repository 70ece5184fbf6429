import { useCallback } from 'react';
import { useRecordItemMenu } from '../../components/record/useRecordItemMenu';
import type { Translation } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';

/** Move and Delete, for one turn or a whole conversation. */
export function useTurnMenu() {
  const showItemMenu = useRecordItemMenu();
  // Spread, so that a second tap is known by its turns rather than by a new array.
  const show = useAction((_app, ...turns: Translation[]) =>
    showItemMenu(turns.map(turn => ({ kind: 'translation', ...turn }))),
  );
  return useCallback((turns: Translation[]) => show(...turns), [show]);
}
