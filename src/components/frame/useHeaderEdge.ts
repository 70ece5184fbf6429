import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** Where the header of the screen in front ends. */
export const useHeaderEdge = create(() => 0);

/** Returns a header's `onLayout`. */
export function useReportHeaderEdge() {
  const navigation = useNavigation();
  const edge = useRef(0);
  const report = useCallback(() => useHeaderEdge.setState(edge.current), []);
  useFocusEffect(report);
  return ({ nativeEvent }: LayoutChangeEvent) => {
    edge.current = nativeEvent.layout.height;
    if (navigation.isFocused()) report();
  };
}
