import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';

/** Fades its content in on mounting. */
export function Arrival({ style, ...props }: ViewProps) {
  const reducedMotion = useReducedMotion();
  return (
    <Animated.View {...props} style={[style, !reducedMotion && styles.fade]} />
  );
}

const styles = css.create({
  fade: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: MOTION.rowInMs,
  },
});
