import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useFiling } from '../../hooks/useFiling';
import { useStored } from '../../hooks/useStored';
import type { TabScreenProps } from '../../navigation/types';
import { stopTable } from '../../storage/tables';

export type ShotTarget = ReturnType<typeof useShotTarget>;

/** Where the next photo goes. A stop brings its journey, and holds until the tab is left. */
export function useShotTarget(stopId: string | undefined) {
  const navigation = useNavigation<TabScreenProps<'Camera'>['navigation']>();
  const filing = useFiling();
  const { data: stop, isPending } = useStored(
    ['cameraStop', stopId],
    async db => (stopId ? stopTable.find(db, stopId) : null),
  );

  const fileUnder = useEffectEvent(filing.fileUnder);
  const stopJourneyId = stop?.journeyId;
  useEffect(() => {
    if (stopJourneyId) fileUnder(stopJourneyId);
  }, [stopJourneyId]);

  const leaveStop = useCallback(
    () => navigation.setParams({ stopId: undefined }),
    [navigation],
  );
  useEffect(() => {
    if (stopId) return navigation.addListener('blur', leaveStop);
  }, [navigation, stopId, leaveStop]);

  return {
    isKnown: filing.isKnown && !isPending,
    journey: filing.journey,
    stop: stop && stop.journeyId === filing.journey?.id ? stop : null,
    leaveStop,
  };
}
