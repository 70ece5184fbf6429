import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TitleBar } from '../../../components/frame/TitleBar';
import { AppText } from '../../../components/ui/AppText';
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

const SEPARATOR = '\u00a0·\u00a0';

export function RouteTitle({ outline: { journey, days }, children }: Props) {
  const { t } = useTranslation();
  const status = currentStatus(useLiveJourney(journey), useToday());
  const { stops, visitedStops } = routeTally(days);
  const progress = joinFacts(
    stops > 0 &&
      t('common.stopProgress', { visited: visitedStops, count: stops }),
    (stops === 0 || status === 'completed') && t(`common.status.${status}`),
  );

  // The progress wraps as a whole, and no topic is long enough to push it out.
  const subtitle = (
    <View style={styles.subtitle}>
      <AppText
        variant="caption"
        lang={journey.nativeLang}
        numberOfLines={1}
        style={styles.fact}
      >
        {journey.topic + SEPARATOR}
      </AppText>
      <AppText variant="caption" style={styles.fact}>
        {progress}
      </AppText>
    </View>
  );

  return (
    <TitleBar title={journey.city} subtitle={subtitle}>
      {children}
    </TitleBar>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { maxWidth: '100%' },
});
