import { themedStyles } from '../../theme/themedStyles';
import { SIZE, SPACE } from '../../theme/tokens';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface Props {
  label: string;
  /** Given for a filter, which makes it a radio button. */
  selected?: boolean;
  onPress: () => void;
}

export function Pill({ label, selected, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <AppText
          variant="small"
          weight="semibold"
          color={selected ? 'onAccent' : 'muted'}
        >
          {label}
        </AppText>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    minHeight: SIZE.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  pill: {
    minWidth: SIZE.touch,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: 18,
    borderColor: colors.border,
    backgroundColor: colors.block,
  },
  selected: { borderColor: colors.blue, backgroundColor: colors.blue },
}));
