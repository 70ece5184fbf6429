import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../hooks/toast';
import { useRuntime } from '../hooks/useRuntime';
import { joinFacts } from '../i18n/joinFacts';
import type { StackParams } from './types';

/** When a new journey comes to nothing, its Route gives way to the form; elsewhere a toast tells. */
export function useReturnToForm(
  navigation: NavigationContainerRef<StackParams>,
): void {
  const { transient } = useRuntime();
  const { t } = useTranslation();

  useEffect(
    () =>
      transient.subscribe(({ returnedDraft }, previous) => {
        if (!returnedDraft || returnedDraft === previous.returnedDraft) return;
        const { journeyId, draft, failure } = returnedDraft;
        const front = navigation.getCurrentRoute();
        if (front?.name === 'Route' && front.params.journeyId === journeyId) {
          navigation.dispatch(StackActions.replace('NewJourney'));
        } else {
          showToast(
            joinFacts(draft.city.name, t(`common.failure.${failure}`)),
            'failed',
          );
        }
      }),
    [navigation, transient, t],
  );
}
