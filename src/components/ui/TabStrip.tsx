import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { themedStyles } from '../../theme/themedStyles';
import { SIZE, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface Props<Key> {
  tabs: { key: Key; label: string }[];
  selected: Key;
  onSelect: (key: Key) => void;
}

const NEIGHBOUR_PEEK = 72;

/** Tabs that share the width, and scroll to keep the selected one in view when they cannot. */
export function TabStrip<Key extends string | number>({
  tabs,
  selected,
  onSelect,
}: Props<Key>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [offsets, setOffsets] = useState<Partial<Record<Key, number>>>({});
  const selectedOffset = offsets[selected] ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({
      x: Math.max(0, selectedOffset - NEIGHBOUR_PEEK),
      animated,
    });
  }, [selectedOffset, animated]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ key, label }) => (
          <Touch
            key={key}
            role="tab"
            aria-selected={key === selected}
            onPress={() => onSelect(key)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets(known => ({ ...known, [key]: layout.x }))
            }
            style={[styles.tab, key === selected && styles.selected]}
          >
            <AppText
              variant="small"
              weight="semibold"
              color={key === selected ? 'blue' : 'muted'}
            >
              {label}
            </AppText>
          </Touch>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: SPACE.l },
  tab: {
    flexGrow: 1,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.blue },
}));
