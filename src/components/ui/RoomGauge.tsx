import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

// Two columns then hold about 17 letters each: a 320-point phone at the usual text size.
const LINE_HEIGHTS_FOR_TWO_COLUMNS = 14.5;
const BLANK_LINE = '\u00a0';
const NO_LIMIT = 0;

/** Tells whether its parent is too narrow for two columns of text at the learner's text size. */
export function RoomGauge({
  onMeasure,
}: {
  onMeasure: (cramped: boolean) => void;
}) {
  return (
    <AppText
      aria-hidden
      variant="small"
      maxFontSizeMultiplier={NO_LIMIT}
      style={styles.gauge}
      onLayout={({ nativeEvent: { layout } }) =>
        onMeasure(layout.width < layout.height * LINE_HEIGHTS_FOR_TWO_COLUMNS)
      }
    >
      {BLANK_LINE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  gauge: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
