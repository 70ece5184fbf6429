import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACE, type ColorName } from '../../theme/tokens';
import type { Weight } from '../../theme/typography';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface Props {
  icon: LucideIcon;
  text: string;
  /** The icon's. */
  color: ColorName;
  weight?: Weight;
}

export function IconLine({ icon, text, color, weight }: Props) {
  return (
    <View style={styles.line}>
      <Glyph icon={icon} color={color} />
      <AppText variant="small" weight={weight} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  text: { flex: 1 },
});
