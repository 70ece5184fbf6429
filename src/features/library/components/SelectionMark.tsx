import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/ui/Glyph';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS } from '../../../theme/tokens';

/** Lies over a card: a box to tick where its menu was, and an outline once it is ticked. */
export function SelectionMark({ selected }: { selected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.outline, selected && styles.outlined]}>
      <View style={[styles.box, selected && styles.ticked]}>
        {selected && <Glyph icon={Check} size={16} color="onAccent" />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  outline: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 10,
    paddingBottom: 8,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  outlined: { borderColor: colors.blue },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: RADIUS.round,
  },
  ticked: { borderColor: colors.blue, backgroundColor: colors.blue },
}));
