import { View } from 'react-native';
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
const MARGIN = 7;

/** A route as joined dots, for a `CoverGround` with the same seed. */
export function CoverLine({ dots, seed, width, height }: Props) {
  const radius = dots.length > 12 ? 3 : 4.5;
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
        const halfTurn = `a${radius} ${radius} 0 1 0`;
        return `M${x - radius} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`;
      })
      .join('');

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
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
