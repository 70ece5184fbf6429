import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { openReflectionDraft } from '../../actions/reflectionDraft';
import { confirm } from '../../components/popups/dialogs';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useRuntime } from '../../hooks/useRuntime';
import type { ReflectionSlot } from '../../storage/reflections';

/** The entry's text, saved on every way out of the screen or the app. */
export function useDraft(slot: ReflectionSlot) {
  const { t } = useTranslation();
  const app = useRuntime();
  const navigation = useNavigation();
  const [draft] = useState(() => openReflectionDraft(app, slot));
  const state = useStore(draft.state);
  const isLeaving = useRef(false);

  useAppStateChange(() => void draft.flush());
  useEffect(() => () => void draft.flush(), [draft]);

  // Back waits for the commit, so whatever opens next reads the new text.
  usePreventRemove(state.text !== state.savedText, async ({ data }) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    const mayLeave =
      (await draft.flush()) ||
      (await confirm({
        title: t('reflection.leave.title'),
        message: t('reflection.leave.message'),
        confirmLabel: t('reflection.leave.confirm'),
        destructive: true,
      }));
    isLeaving.current = false;
    if (!mayLeave) return;
    draft.discard();
    navigation.dispatch(data.action);
  });

  return { state, type: draft.type, flush: draft.flush };
}
