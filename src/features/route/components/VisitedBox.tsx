import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setVisited } from '../../../actions/stops';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import type { Stop } from '../../../domain/entities';
import { useAction } from '../../../hooks/useAction';
import { joinFacts } from '../../../i18n/joinFacts';
import { themedStyles } from '../../../theme/themedStyles';
import { SIZE } from '../../../theme/tokens';

export function VisitedBox({ stop }: { stop: Stop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The box answers the tap at once, until the commit brings a new `stop` or fails.
  const [tapped, setTapped] = useState<Stop | null>(null);
  const visited = tapped === stop ? !stop.visited : stop.visited;
  const toggle = useAction(app => {
    setTapped(stop);
    return setVisited(app, stop, !stop.visited).catch(error => {
      setTapped(null);
      throw error;
    });
  });
  const label = t('route.stop.visited');
  return (
    <Touch
      role="checkbox"
      aria-checked={visited}
      aria-label={joinFacts(label, stop.placeName)}
      onPress={toggle}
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
