import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinFacts } from '../../i18n/joinFacts';
import type { RouteOutline } from '../../storage/routeOutline';

/** Has the screen reader name each day as it arrives, and say when the route is whole. */
export function useArrivalAnnouncements({ journey, days }: RouteOutline): void {
  const { t } = useTranslation();
  const [wasWhole] = useState(journey.routeComplete);
  const latest = days.filter(day => day.plan).pop()?.plan;

  useAnnouncement(
    latest && journey.status === 'generating'
      ? joinFacts(t('common.day', { number: latest.index + 1 }), latest.theme)
      : null,
  );
  useAnnouncement(
    journey.routeComplete && !wasWhole ? t('route.stream.whole') : null,
  );
}
