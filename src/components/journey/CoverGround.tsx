import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { coverColor, PALETTES } from '../../theme/tokens';

const REACH = 300;

function streets(spacing: number): string {
  let path = '';
  for (let at = -REACH; at <= REACH; at += spacing) {
    path += `M${at} ${-REACH}V${REACH}M${-REACH} ${at}H${REACH}`;
  }
  return path;
}

const LANES = streets(30);
const AVENUES = streets(120);

const StreetGrid = memo(function StreetGrid({ angle }: { angle: number }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-200 -200 400 400"
        preserveAspectRatio="xMidYMid slice"
      >
        <G
          transform={`rotate(${angle})`}
          stroke={PALETTES.light.onCover}
          strokeOpacity={0.09}
        >
          <Path d={LANES} />
          <Path d={AVENUES} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
});

/** A city's colour and faint street grid, from its `citySeed`. */
export function CoverGround({
  seed,
  style,
  children,
  ...props
}: ViewProps & { seed: number }) {
  return (
    <View
      {...props}
      style={[styles.ground, { backgroundColor: coverColor(seed) }, style]}
    >
      <StreetGrid angle={(seed % 47) - 12} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { overflow: 'hidden' } });
