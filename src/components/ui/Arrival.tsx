import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';

/** Fades its content in on mounting. Reanimated skips the fade under Reduce Motion. */
export function Arrival({ style, ...props }: ViewProps) {
  // On a phone, a CSS animation would show the content for one frame before it begins.
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withTiming(1, { duration: MOTION.rowInMs })),
    [opacity],
  );
  return <Animated.View {...props} style={[style, fade]} />;
}
