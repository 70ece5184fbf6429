import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StatusBar, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { themedStyles } from '../../../theme/themedStyles';
import { SPACE } from '../../../theme/tokens';

const VIEWFINDER_SHARE = 0.48;

interface Props {
  /** The viewfinder. It fills the tab until there is a card to show under it. */
  children: ReactNode;
  cards: ReactNode[];
}

export function CameraStage({ children, cards }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const hasCards = cards.length > 0;

  // A follow-up's field lies low on the page, and iOS would leave it under the keyboard.
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (field)
        scroller.current?.scrollResponderScrollNativeHandleToKeyboard(
          field,
          SPACE.xl,
          true,
        );
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <ScreenFrame scroll={false} underStatusBar>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.grown}
      >
        <View
          style={
            hasCards ? { minHeight: height * VIEWFINDER_SHARE } : styles.grown
          }
        >
          {children}
        </View>
        {hasCards && <View style={styles.cards}>{cards}</View>}
      </ScrollView>
      <View style={[styles.statusBarShade, { height: top }]} />
    </ScreenFrame>
  );
}

const useStyles = themedStyles(colors => ({
  grown: { flexGrow: 1 },
  cards: { gap: SPACE.m, padding: SPACE.l },
  statusBarShade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.scrim,
  },
}));
