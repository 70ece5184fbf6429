import { View, type DimensionValue } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

/** Holds the place of text that is on its way. */
export function GhostLines({
  widths = ['70%', '45%', '100%'],
}: {
  widths?: DimensionValue[];
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.lines}>
      {widths.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  lines: { gap: SPACE.s },
  line: {
    height: 12,
    borderRadius: RADIUS.round,
    // See-through, so that it shows on a tint as well as on a block.
    opacity: 0.16,
    backgroundColor: colors.muted,
  },
}));
