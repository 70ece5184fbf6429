import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/themedStyles';
import { RADIUS, SPACE, TONES, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon, trailingIcon }: Props) {
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[tint] }]}>
      {icon && <Glyph icon={icon} size={13} color={ink} />}
      <AppText variant="label" color={ink} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Glyph icon={trailingIcon} size={14} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
});
