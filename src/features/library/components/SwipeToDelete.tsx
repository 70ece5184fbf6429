import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Glyph } from '../../../components/ui/Glyph';
import { themedStyles } from '../../../theme/themedStyles';
import { RADIUS, SPACE } from '../../../theme/tokens';

interface Props {
  enabled: boolean;
  onSwiping: (underWay: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

function Bin({ progress }: { progress: SharedValue<number> }) {
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[useStyles().bin, fade]}>
      <Glyph icon={Trash} size={26} color="onAccent" />
    </Animated.View>
  );
}

const renderBin = (progress: SharedValue<number>) => (
  <Bin progress={progress} />
);

/** The row springs back as it asks, so a recycled row is never left open. */
export function SwipeToDelete({
  enabled,
  onSwiping,
  onDelete,
  children,
}: Props) {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      rightThreshold={72}
      overshootFriction={6}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onDelete();
      }}
      containerStyle={useStyles().row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { overflow: 'visible' },
  bin: {
    width: 88,
    marginLeft: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.red,
  },
}));
