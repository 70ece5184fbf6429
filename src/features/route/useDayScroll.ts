import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { OutlineDay, RouteSpot } from '../../domain/routeOutline';

/** Within a day: its heading, the slot at a position, or its reflection prompts. */
export type RowName = 'heading' | number | 'prompts';
export type OnRowHeight = (
  dayIndex: number,
  row: RowName,
  height: number,
) => void;

/** A day is the current one once its heading is in this top share of the list. */
const READING_LINE = 0.25;

/** Jumps to a day or stop, opens on one, and tells which day the learner has scrolled to. */
export function useDayScroll(
  days: OutlineDay[],
  opening: RouteSpot,
  onDayChange: (dayIndex: number) => void,
) {
  const scroller = useRef<ScrollView>(null);
  const reducedMotion = useReducedMotion();
  // Heights, not positions: the web renderer reports no row that has only moved.
  const heights = useRef(new Map<string, number>());
  const offset = useRef(0);
  const jumpTarget = useRef<number | null>(null);
  const opensAtTop = opening.dayIndex === 0 && opening.position === undefined;
  const pendingJump = useRef(
    opensAtTop ? null : { spot: opening, animated: false },
  );
  const [isPlaced, setPlaced] = useState(opensAtTop);

  /** NaN until every row above the spot has been measured. */
  function offsetOf({ dayIndex, position }: RouteSpot): number {
    let y = 0;
    for (const { index, slots } of days) {
      const rows: RowName[] = ['heading', ...slots.keys(), 'prompts'];
      for (const row of rows) {
        if (index === dayIndex && row === (position ?? 'heading')) return y;
        y += heights.current.get(`${index} ${row}`) ?? NaN;
      }
    }
    return y;
  }

  /** A jump waits until its day, and all above it, has been laid out. */
  function tryPendingJump() {
    if (!pendingJump.current) return;
    const { spot, animated } = pendingJump.current;
    if (Number.isNaN(offsetOf({ dayIndex: spot.dayIndex + 1 }))) return;
    pendingJump.current = null;
    jumpTarget.current = offsetOf(spot);
    scroller.current?.scrollTo({ y: jumpTarget.current, animated });
    setPlaced(true);
  }

  function jumpTo(spot: RouteSpot, animated = !reducedMotion) {
    pendingJump.current = { spot, animated };
    tryPendingJump();
  }

  const afterLayout = useRef(tryPendingJump);
  useLayoutEffect(() => {
    afterLayout.current = tryPendingJump;
  });

  const onRowHeight = useCallback<OnRowHeight>((dayIndex, row, height) => {
    heights.current.set(`${dayIndex} ${row}`, height);
    afterLayout.current();
  }, []);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const {
      contentOffset: { y },
      contentSize,
      layoutMeasurement: { height },
    } = nativeEvent;
    const target = jumpTarget.current;
    const isJumping =
      target !== null &&
      Math.abs(target - y) <= Math.abs(target - offset.current);
    offset.current = y;
    // The tabs must not flicker through the days that a jump passes.
    if (isJumping || !isPlaced) return;
    jumpTarget.current = null;

    const isAtEnd = y > 0 && y + height >= contentSize.height - 1;
    const line = y + height * (isAtEnd ? 1 : READING_LINE);
    const begun = days.filter(
      ({ index }) => offsetOf({ dayIndex: index }) <= line,
    );
    onDayChange(Math.max(0, begun.length - 1));
  };

  return {
    isPlaced,
    jumpTo,
    onRowHeight,
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 50,
      onScroll,
      onScrollBeginDrag: () => void (jumpTarget.current = null),
    },
  };
}
