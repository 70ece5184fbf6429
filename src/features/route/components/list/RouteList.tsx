import { ScrollView, StyleSheet, View } from 'react-native';
import type { OutlineDay } from '../../../../domain/routeOutline';
import { SPACE } from '../../../../theme/tokens';
import type { useDayScroll } from '../../useDayScroll';
import { DaySection, type DaySectionProps } from './DaySection';

interface Props extends Omit<DaySectionProps, 'day' | 'onRowHeight'> {
  days: OutlineDay[];
  /** Under the map or the editor, where it keeps its place and its folds. */
  isCovered: boolean;
  scroll: ReturnType<typeof useDayScroll>;
}

// A stop that arrives above what the learner is reading must not push it away.
const HOLD_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };

export function RouteList({ days, isCovered, scroll, ...section }: Props) {
  // `inert` also keeps a keyboard's focus out, in the web renderer.
  const reach = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <View
      {...reach}
      collapsable={false}
      style={[styles.list, !scroll.isPlaced && styles.unplaced]}
    >
      <ScrollView
        {...scroll.scrollProps}
        tabIndex={0}
        maintainVisibleContentPosition={HOLD_FIRST_VISIBLE_ROW}
        contentContainerStyle={styles.content}
      >
        {days.map(day => (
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
  list: { flex: 1 },
  unplaced: { opacity: 0 },
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
