import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const CLOSE_UP = 2.5;
const CLOSEST = 5;

/** Pinch, double tap and drag for a view that fills its frame. */
export function useMagnifier() {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // From -1 to 1 of the room that the scale leaves, so zooming out centres the picture again.
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);

  const room = (side: number) => {
    'worklet';
    return (side * (scale.get() - 1)) / 2;
  };

  const toggle = () => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : CLOSE_UP));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, CLOSEST));
    },
  });
  const drag = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      if (scale.get() === 1) return;
      shiftX.set(clamp(shiftX.get() + changeX / room(width), -1, 1));
      shiftY.set(clamp(shiftY.get() + changeY / room(height), -1, 1));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: toggle,
  });

  return {
    toggle,
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setFrame(nativeEvent.layout),
    style: useAnimatedStyle(() => ({
      transform: [
        { translateX: shiftX.get() * room(width) },
        { translateY: shiftY.get() * room(height) },
        { scale: scale.get() },
      ],
    })),
  };
}
