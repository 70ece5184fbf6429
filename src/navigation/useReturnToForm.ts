import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../hooks/toast';
import { useRuntime } from '../hooks/useRuntime';
import { joinFacts } from '../i18n/joinFacts';
import { rootNavigation } from './rootNavigation';

/** When a new journey comes to nothing, its Route gives way to the form; elsewhere a toast tells. */
export function useReturnToForm(): void {
  const { transient } = useRuntime();
  const { t } = useTranslation();

  useEffect(
    () =>
      transient.subscribe(({ returnedDraft }, previous) => {
        if (!returnedDraft || returnedDraft === previous.returnedDraft) return;
        const { journeyId, draft, failure } = returnedDraft;
        const front = rootNavigation.getCurrentRoute();
        if (front?.name === 'Route' && front.params.journeyId === journeyId) {
          rootNavigation.dispatch(StackActions.replace('NewJourney'));
        } else {
          showToast(
            joinFacts(draft.city.name, t(`common.failure.${failure}`)),
            'failed',
          );
        }
      }),
    [transient, t],
  );
}
