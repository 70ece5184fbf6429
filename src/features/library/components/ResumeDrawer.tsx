import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch } from '../../../components/ui/Touch';
import { joinFacts } from '../../../i18n/joinFacts';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';

interface Props {
  city: string;
  disabled: boolean;
  onResume: () => void;
}

/** Sticks out from under the card of an unfinished route. */
export function ResumeDrawer({ city, disabled, onResume }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [action, reason] = [t('library.resume'), t('library.unfinished')];
  return (
    <Touch
      aria-label={joinFacts(action, city, reason)}
      disabled={disabled}
      onPress={onResume}
      style={styles.drawer}
    >
      <AppText variant="caption" color="amber" style={styles.reason}>
        {reason}
      </AppText>
      <View style={styles.action}>
        <Glyph icon={RefreshCw} size={15} color="amber" />
        <AppText variant="small" weight="bold" color="amber">
          {action}
        </AppText>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(colors => ({
  drawer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
    minHeight: SIZE.touch + RADIUS.card,
    marginTop: -RADIUS.card,
    paddingTop: RADIUS.card + SPACE.s,
    paddingBottom: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.amberTint,
  },
  reason: { maxWidth: '100%' },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
