import type { Point } from '@temavia/contract';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { AppText } from '../../src/components/ui/AppText';
import { Touch } from '../../src/components/ui/Touch';
import type { MapCanvasProps } from '../../src/device/map';
import {
  degreesEast,
  fitFrame,
  frameAround,
  type MapSize,
} from '../../src/domain/mapFrame';
import { usePalette, useThemeName } from '../../src/theme/themedStyles';
import { SPACE } from '../../src/theme/tokens';

const GROUND = {
  light: { land: '#E8ECE4', street: '#FFFFFF' },
  dark: { land: '#14171F', street: '#232733' },
};
const BLOCK_PIXELS = 36;
const METRES_PER_DEGREE = 111_195;
const LONGEST_SCALE_PIXELS = 96;
const SCALE_METRES = [10_000, 1000, 100, 10].flatMap(unit =>
  [5, 2, 1].map(times => times * unit),
);

function gridPath({ width, height }: MapSize, step: number): string {
  const lines = (length: number, draw: (at: number) => string) =>
    Array.from({ length: Math.ceil(length / step) }, (_, index) =>
      draw((index + 1) * step),
    ).join('');
  return (
    lines(width, x => `M${x} 0V${height}`) +
    lines(height, y => `M0 ${y}H${width}`)
  );
}

/** Stands in for Google's map: true positions and scale, over a grid that is not real streets. */
export function GridMap({
  trails,
  size,
  insets,
  Pin,
  onSelect,
}: MapCanvasProps) {
  const colors = usePalette();
  const { land, street } = GROUND[useThemeName()];
  const pins = trails.flat();
  const frame = frameAround(pins);
  const { top, bottom, pixelsPerLat, pixelsPerLon } = fitFrame(
    frame,
    size,
    insets,
  );
  const toX = ({ lon }: Point) =>
    size.width / 2 + degreesEast(frame.lon, lon) * pixelsPerLon;
  const toY = ({ lat }: Point) =>
    (top + size.height - bottom) / 2 - (lat - frame.lat) * pixelsPerLat;

  const toPixels = (metres: number) =>
    (metres / METRES_PER_DEGREE) * pixelsPerLat;
  const scale =
    SCALE_METRES.find(metres => toPixels(metres) <= LONGEST_SCALE_PIXELS) ?? 1;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: land }]}
    >
      <Svg aria-hidden width={size.width} height={size.height}>
        <Path
          d={gridPath(size, BLOCK_PIXELS)}
          stroke={street}
          strokeWidth={1.5}
        />
        <Path
          d={gridPath(size, BLOCK_PIXELS * 3)}
          stroke={street}
          strokeWidth={5}
        />
        {trails.map((trail, index) => (
          <Polyline
            key={index}
            points={trail.map(pin => `${toX(pin)},${toY(pin)}`).join(' ')}
            fill="none"
            stroke={colors.blue}
            strokeWidth={3}
            strokeDasharray="1 7"
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View
        aria-hidden
        style={[styles.scale, { bottom: insets.bottom + SPACE.s }]}
      >
        <AppText variant="label" lang="en" maxFontSizeMultiplier={1}>
          {scale < 1000 ? `${scale} m` : `${scale / 1000} km`}
        </AppText>
        <View
          style={[
            styles.bar,
            { width: toPixels(scale), borderColor: colors.muted },
          ]}
        />
      </View>
      {pins.map(pin => (
        <Touch
          key={pin.number}
          aria-label={pin.label}
          onPress={() => onSelect(pin.number)}
          style={[
            styles.pin,
            { left: toX(pin), top: toY(pin), zIndex: Number(pin.selected) },
          ]}
        >
          <View style={styles.face}>
            <Pin {...pin} />
          </View>
        </Touch>
      ))}
    </View>
  );
}

// Only the disc takes taps, so that a pin can be reached right beside another.
const PIN_TARGET = 30;

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  scale: { position: 'absolute', left: SPACE.l },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
  pin: {
    position: 'absolute',
    width: PIN_TARGET,
    height: PIN_TARGET,
    margin: -PIN_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_TARGET,
  },
  face: { pointerEvents: 'none' },
});
