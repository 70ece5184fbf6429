import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { RADIUS } from '../../theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export const DISC_SIZE = 26;

interface Props {
  number: number;
  state?: 'open' | 'done' | 'waiting';
}

/** The numbered disc that sits on a rail. */
export function Disc({ number, state = 'open' }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles[state]]}>
      {state === 'done' ? (
        <Glyph icon={Check} size={15} color="onAccent" />
      ) : (
        <AppText
          variant="label"
          lang="en"
          maxFontSizeMultiplier={1.2}
          color={state === 'open' ? 'onAccent' : 'blue'}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  open: { backgroundColor: colors.blue },
  done: { backgroundColor: colors.green },
  waiting: {
    backgroundColor: colors.blueTint,
    borderWidth: 2,
    borderColor: colors.blueBorder,
  },
}));
