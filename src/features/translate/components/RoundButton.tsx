import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { Touch, type TouchProps } from '../../../components/ui/Touch';
import { usePalette } from '../../../theme/themedStyles';
import { RADIUS } from '../../../theme/tokens';

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  icon: LucideIcon;
  caption: string;
  color?: 'blue' | 'red';
}

/** The composer's one button, under the thumb. */
export function RoundButton({
  icon,
  caption,
  color = 'blue',
  ...touch
}: Props) {
  return (
    <Touch {...touch} style={styles.target}>
      <View style={[styles.disc, { backgroundColor: usePalette()[color] }]}>
        <Glyph icon={icon} size={24} color="onAccent" />
      </View>
      <AppText
        variant="label"
        weight="regular"
        color="text"
        maxFontSizeMultiplier={1.2}
        selectable={false}
      >
        {caption}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 64, alignItems: 'center', gap: 2 },
  disc: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    // The icon changes in mid-press, and a touch ends with the view that it began on.
    pointerEvents: 'none',
  },
});
