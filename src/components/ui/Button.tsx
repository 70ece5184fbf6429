import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/themedStyles';
import { RADIUS, SIZE, SPACE, TONES, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touch, type TouchProps } from './Touch';

const LOOKS = {
  filled: { ink: 'onAccent', tint: 'blue' },
  tinted: TONES.blue,
  quiet: { ink: 'text', tint: 'well' },
  danger: TONES.red,
  bare: { ink: 'text', tint: null },
  link: { ink: 'blue', tint: null },
} satisfies Record<string, { ink: ColorName; tint: ColorName | null }>;

type Look = keyof typeof LOOKS;

function useLook(look: Look) {
  const colors = usePalette();
  const { ink, tint } = LOOKS[look];
  return {
    ink,
    inkColor: colors[ink],
    fill: tint && { backgroundColor: colors[tint] },
  };
}

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  look?: Look;
}

export function Button({
  label,
  icon,
  look = 'filled',
  compact,
  busy,
  onPress,
  style,
  ...props
}: Props & { compact?: boolean; busy?: boolean }) {
  const { ink, inkColor, fill } = useLook(look);
  return (
    <Touch
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        fill ?? styles.unfilled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor} />
      ) : (
        icon && <Glyph icon={icon} color={ink} size={compact ? 17 : 20} />
      )}
      <AppText
        variant={compact ? 'small' : 'strong'}
        weight="bold"
        color={ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touch>
  );
}

/** `label` is its name for screen readers. */
export function IconButton({
  label,
  icon,
  look = 'quiet',
  style,
  ...props
}: Props & { icon: LucideIcon }) {
  const { ink, fill } = useLook(look);
  return (
    <Touch {...props} aria-label={label} style={[styles.square, fill, style]}>
      <Glyph icon={icon} color={ink} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZE.touch, gap: 6, borderRadius: RADIUS.tile },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  square: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
