import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CoverDot } from '../../domain/cover';
import { coverColor, PALETTES } from '../../theme/tokens';

interface Props {
  dots: CoverDot[];
  seed: number;
  width: number;
  height: number;
}

const INK = PALETTES.light.onCover;
const DOT_RADIUS = 4.5;
const MARGIN = 6;

/** A route as joined dots, for a `CoverGround` with the same seed. It shrinks to fit its parent. */
export function CoverLine({ dots, seed, width, height }: Props) {
  const placed = dots.map(dot => ({
    ...dot,
    x: MARGIN + dot.x * (width - 2 * MARGIN),
    y: MARGIN + dot.y * (height - 2 * MARGIN),
  }));
  // One path for many circles keeps a long library cheap to draw.
  const circles = (filled: boolean) =>
    placed
      .filter(dot => dot.filled === filled)
      .map(({ x, y }) => {
        const halfTurn = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
        return `M${x - DOT_RADIUS} ${y}${halfTurn} ${2 * DOT_RADIUS} 0${halfTurn} ${-2 * DOT_RADIUS} 0z`;
      })
      .join('');

  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        stroke={INK}
        strokeWidth={2}
        strokeLinejoin="round"
      >
        <Path
          d={`M${placed.map(({ x, y }) => `${x} ${y}`).join('L')}`}
          fill="none"
          strokeOpacity={0.85}
        />
        <Path d={circles(false)} fill={coverColor(seed)} />
        <Path d={circles(true)} fill={INK} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { maxWidth: '100%' } });
