import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import type { PinLook } from '../../../../device/map';
import { themedStyles } from '../../../../theme/themedStyles';
import { RADIUS } from '../../../../theme/tokens';

/** Unlike the rail's disc, a visited pin keeps its number. */
export function PinDisc({ number, state, selected }: PinLook) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles[state], selected && styles.selected]}>
      <AppText
        variant={selected ? 'strong' : 'caption'}
        weight="bold"
        lang="en"
        color={state === 'waiting' ? 'blue' : 'onAccent'}
        maxFontSizeMultiplier={1}
      >
        {number}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.block,
  },
  selected: { width: 44, height: 44, borderWidth: 3 },
  open: { backgroundColor: colors.blue },
  done: { backgroundColor: colors.green },
  waiting: { backgroundColor: colors.blueTint, borderColor: colors.blue },
}));
