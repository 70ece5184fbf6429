import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** Anything that can be tapped. It is a button unless given another role. */
export function Touch({
  style,
  onPress,
  role = 'button',
  ...props
}: TouchProps) {
  const reducedMotion = useReducedMotion();
  return (
    <Pressable
      {...props}
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        style,
        props.disabled && styles.disabled,
        pressed && styles.dimmed,
        pressed && !reducedMotion && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: MOTION.pressedScale }] },
});
