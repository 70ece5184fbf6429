import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import type { Stop } from '../../../domain/entities';
import { joinFacts } from '../../../i18n/joinFacts';
import { themedStyles } from '../../../theme/themedStyles';
import { SIZE } from '../../../theme/tokens';
import { useRouteScope } from '../routeScope';

export function VisitedBox({ stop }: { stop: Stop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tick } = useRouteScope();
  const { visited } = stop;
  const label = t('route.stop.visited');
  return (
    <Touch
      role="checkbox"
      aria-checked={visited}
      aria-label={joinFacts(label, stop.placeName)}
      onPress={() => tick(stop, !visited)}
      style={styles.target}
    >
      <View style={[styles.box, visited && styles.ticked]}>
        {visited && <Glyph icon={Check} size={15} color="onAccent" />}
      </View>
      <AppText
        variant="small"
        weight="semibold"
        color={visited ? 'green' : 'text'}
      >
        {label}
      </AppText>
    </Touch>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: SIZE.touch,
  },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 5,
    borderColor: colors.muted,
  },
  ticked: { borderColor: colors.green, backgroundColor: colors.green },
}));
