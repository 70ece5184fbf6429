import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/themedStyles';

const DOTS = [
  [30, 88],
  [66, 48],
  [108, 72],
  [142, 30],
  [172, 62],
] as const;

const STREETS = 'M48 1V119M96 1V119M152 1V119M1 38H199M1 82H199';

export function DottedRoute() {
  const colors = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 200 120"
        style={StyleSheet.absoluteFill}
      >
        <Rect
          x={0.5}
          y={0.5}
          width={199}
          height={119}
          rx={18}
          fill={colors.block}
          stroke={colors.border}
        />
        <Path d={STREETS} stroke={colors.border} />
        <Polyline
          points={DOTS.join(' ')}
          fill="none"
          stroke={colors.blue}
          strokeWidth={2.5}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
        {DOTS.map(([x, y], index) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={6}
            fill={index === 0 ? colors.blue : colors.block}
            stroke={colors.blue}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Where height is short, the drawing gives way to the words.
  frame: { flexGrow: 1, width: 200, height: 60, maxHeight: 120 },
});
