import CirclePause from 'lucide-react-native/icons/circle-pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resumeRoute, routeJobKey } from '../../../actions/generation';
import { TextGrowthLimit } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { routeTally } from '../../../domain/routeOutline';
import { showToast } from '../../../hooks/toast';
import { useAction } from '../../../hooks/useAction';
import { useJob, useOnline } from '../../../hooks/useRuntime';
import type { RouteOutline } from '../../../storage/routeOutline';
import { themedStyles } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';

export function ResumeBanner({
  outline: { journey, days },
}: {
  outline: RouteOutline;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { failure } = useJob(routeJobKey(journey.id));
  const resume = useAction(app =>
    online
      ? resumeRoute(app, journey.id)
      : showToast(t('common.failure.offline'), 'failed'),
  );

  function whatArrived() {
    const { plannedDays, plannedStops, stops } = routeTally(days);
    if (plannedDays === 0) return t('route.resume.nothing');
    return plannedDays === journey.days
      ? t('route.resume.stops', { arrived: stops, count: plannedStops })
      : t('route.resume.days', {
          count: stops,
          planned: plannedDays,
          days: journey.days,
        });
  }

  function whyItStopped() {
    if (!online) return t('common.failure.offline');
    if (failure === 'offline') return t('route.resume.connectionLost');
    return failure
      ? t(`common.failure.${failure}`)
      : t('route.resume.interrupted');
  }

  return (
    <View style={styles.banner}>
      <TextGrowthLimit value={1.2}>
        <Notice
          icon={online ? CirclePause : WifiOff}
          title={whatArrived()}
          message={whyItStopped()}
          action={{ label: t('route.resume.action'), onPress: resume }}
        />
      </TextGrowthLimit>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.paperBorder,
    backgroundColor: colors.amberTint,
  },
}));
