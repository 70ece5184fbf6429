import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { OutlineDay } from '../../../../domain/routeOutline';
import { SPACE } from '../../../../theme/tokens';
import type { useDayScroll } from '../../useDayScroll';
import { DaySection, type DaySectionProps } from './DaySection';

interface Props extends Omit<DaySectionProps, 'day' | 'onRowHeight'> {
  days: OutlineDay[];
  openingDay: number;
  /** Under the map or the editor, where it keeps its place and its folds. */
  isCovered: boolean;
  scroll: ReturnType<typeof useDayScroll>;
}

// A stop that arrives above what the learner is reading must not push it away.
const HOLD_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };

export function RouteList({
  days,
  openingDay,
  isCovered,
  scroll,
  ...section
}: Props) {
  // The first frame needs the opening day and the next. Later days render in the background,
  // unless arriving stops would keep restarting that work.
  const dayCount = useDeferredValue(
    days.length,
    section.isGenerating ? days.length : openingDay + 2,
  );
  // `inert` also keeps a keyboard's focus out, in the web renderer.
  const reach = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <View
      {...reach}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !scroll.isPlaced && styles.unplaced]}
    >
      <ScrollView
        {...scroll.scrollProps}
        id="route-list"
        tabIndex={0}
        maintainVisibleContentPosition={HOLD_FIRST_VISIBLE_ROW}
        contentContainerStyle={styles.content}
      >
        {days.slice(0, dayCount).map(day => (
          <DaySection
            key={day.index}
            {...section}
            day={day}
            onRowHeight={scroll.onRowHeight}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  unplaced: { opacity: 0 },
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
