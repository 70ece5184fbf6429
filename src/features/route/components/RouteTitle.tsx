import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TitleBar } from '../../../components/frame/TitleBar';
import { Facts } from '../../../components/ui/Facts';
import { routeTally } from '../../../domain/routeOutline';
import { currentStatus } from '../../../domain/status';
import { useLiveJourney } from '../../../hooks/useLiveJourney';
import { useToday } from '../../../hooks/useRuntime';
import { joinFacts } from '../../../i18n/joinFacts';
import type { RouteOutline } from '../../../storage/routeOutline';

interface Props {
  outline: RouteOutline;
  children: ReactNode;
}

export function RouteTitle({ outline: { journey, days }, children }: Props) {
  const { t } = useTranslation();
  const status = currentStatus(useLiveJourney(journey), useToday());
  const { stops, visitedStops } = routeTally(days);
  const progress = joinFacts(
    stops > 0 &&
      t('common.stopProgress', { visited: visitedStops, count: stops }),
    (stops === 0 || status === 'completed') && t(`common.status.${status}`),
  );

  // On one line, no topic is long enough to push the progress out.
  const topic = {
    text: journey.topic,
    lang: journey.nativeLang,
    numberOfLines: 1,
  };
  const subtitle = <Facts facts={[topic, { text: progress }]} />;

  return (
    <TitleBar title={journey.city} subtitle={subtitle}>
      {children}
    </TitleBar>
  );
}
