import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/themedStyles';
import { RADIUS, TONES, type Tone } from '../../theme/tokens';
import { Glyph } from './Glyph';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

const FAINT_ALPHA = '26';

export function IconTile({ icon, tone = 'blue', large }: Props) {
  const { ink, tint } = TONES[tone];
  const colors = usePalette();
  return (
    <View
      style={[
        styles.tile,
        large && styles.large,
        {
          backgroundColor: colors[tint],
          borderColor: colors[ink] + FAINT_ALPHA,
        },
      ]}
    >
      <Glyph icon={icon} color={ink} size={large ? 30 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  // It stands on the page, which a tint alone hardly differs from.
  large: { width: 68, height: 68, borderWidth: 1, borderRadius: RADIUS.card },
});
