import { firstCharacters } from '@temavia/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TitleBar } from '../../../components/frame/TitleBar';
import { routeTally } from '../../../domain/routeOutline';
import { currentStatus } from '../../../domain/status';
import { useToday } from '../../../hooks/useRuntime';
import { joinFacts } from '../../../i18n/joinFacts';
import type { RouteOutline } from '../../../storage/routeOutline';

interface Props {
  outline: RouteOutline;
  children: ReactNode;
}

// A longer topic would push the progress out of the subtitle's two lines.
const TOPIC_SHOWN = 28;

export function RouteTitle({ outline: { journey, days }, children }: Props) {
  const { t } = useTranslation();
  const status = currentStatus(journey, useToday());
  const { stops, visitedStops } = routeTally(days);
  const topic = firstCharacters(journey.topic, TOPIC_SHOWN);

  return (
    <TitleBar
      title={journey.city}
      subtitle={joinFacts(
        topic === journey.topic ? topic : `${topic.trimEnd()}…`,
        stops > 0 &&
          t('common.stopProgress', { visited: visitedStops, count: stops }),
        (stops === 0 || status === 'completed') && t(`common.status.${status}`),
      )}
    >
      {children}
    </TitleBar>
  );
}
