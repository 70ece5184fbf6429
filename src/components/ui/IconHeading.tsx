import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACE, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface Props {
  icon: LucideIcon;
  title: string;
  /** The icon's. */
  color?: ColorName;
}

/** Opens a passage inside a block. */
export function IconHeading({ icon, title, color = 'blue' }: Props) {
  return (
    <View style={styles.heading}>
      <Glyph icon={icon} size={18} color={color} />
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A title too long to stand beside the icon goes under it, where its words stay whole.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
  },
  title: { maxWidth: '100%' },
});
