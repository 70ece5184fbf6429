import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { FailureReason } from '../../domain/failure';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACE, TONES, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** A message in the flow of a screen, announced when it appears. */
export function Notice({
  title,
  message,
  tone = 'amber',
  icon = Info,
  action,
  style,
}: Props) {
  const colors = usePalette();
  const { ink, tint } = TONES[tone];
  useAnnouncement(title);
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }, style]}>
      <View role="alert" style={styles.statement}>
        <Glyph icon={icon} size={18} color={ink} />
        <View style={styles.words}>
          <AppText variant="small" weight="semibold" color={ink}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color={ink}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <Touch
          onPress={action.onPress}
          style={[styles.action, { backgroundColor: colors[ink] }]}
        >
          <AppText
            variant="small"
            weight="bold"
            color="onAccent"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touch>
      )}
    </View>
  );
}

interface FailureProps extends Pick<Props, 'style'> {
  failure: FailureReason;
  onRetry?: () => unknown;
}

export function FailureNotice({ failure, onRetry, style }: FailureProps) {
  const { t } = useTranslation();
  const offline = failure === 'offline';
  return (
    <Notice
      title={t(`common.failure.${failure}`)}
      tone={offline ? 'amber' : 'red'}
      icon={offline ? WifiOff : CircleAlert}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  // It takes all the spare width, so the action stretches only on a line of its own.
  statement: {
    flexGrow: 1000,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  actionLabel: { textAlign: 'center' },
  words: { flex: 1 },
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
});
