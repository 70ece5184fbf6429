import { useEffect, useState } from 'react';
import { markJourneyOpened } from '../../../actions/journeys';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { useGoBack } from '../../../hooks/useGoBack';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStored } from '../../../hooks/useStored';
import type { StackScreenProps } from '../../../navigation/types';
import { readRouteOutline } from '../../../storage/routeOutline';
import { RouteView } from './RouteScreen.view';

export function RouteScreen({ route }: StackScreenProps<'Route'>) {
  const { journeyId, stopId } = route.params;
  const app = useRuntime();
  const goBack = useGoBack();
  const read = useStored(['routeOutline', journeyId], db =>
    readRouteOutline(db, journeyId),
  );
  const [shownId, setShownId] = useState<string | null>(null);
  if (read.data && shownId !== journeyId) setShownId(journeyId);
  const wasDeleted = shownId === journeyId && read.data === null;

  // After the first read, which a commit would restart. A full disk must not spoil reading.
  useEffect(() => {
    if (shownId) markJourneyOpened(app, shownId).catch(() => {});
  }, [app, shownId]);

  useEffect(() => {
    if (wasDeleted) goBack();
  }, [wasDeleted, goBack]);

  return read.data ? (
    <RouteView
      key={`${journeyId} ${stopId}`}
      outline={read.data}
      stopId={stopId}
    />
  ) : (
    <ScreenFrame header={<TitleBar title="" />}>
      {!wasDeleted && <ReadFallback read={read} />}
    </ScreenFrame>
  );
}
