import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Pill } from './Pill';

interface Props<Key> {
  /** What the pills choose, for screen readers. */
  label: string;
  pills: { key: Key; label: string }[];
  selected: Key;
  onSelect: (key: Key) => void;
}

/** One choice among a few, under a screen's title. It scrolls when they do not fit. */
export function PillStrip<Key extends string>({
  label,
  pills,
  selected,
  onSelect,
}: Props<Key>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={label} style={styles.pills}>
        {pills.map(pill => (
          <Pill
            key={pill.key}
            label={pill.label}
            selected={pill.key === selected}
            onPress={() => onSelect(pill.key)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  pills: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.l,
    paddingBottom: 6,
  },
});
