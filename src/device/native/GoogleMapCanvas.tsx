import type { Point } from '@temavia/contract';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type MapStyleElement,
} from 'react-native-maps';
import { frameAround } from '../../domain/mapFrame';
import { useThemeName } from '../../theme/themedStyles';
import { PALETTES } from '../../theme/tokens';
import type { MapCanvasProps, MapPin } from '../map';
import { onStreetMap } from './mapDatum';

const MARKER_DRAWN_MS = 500;

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const NO_SHOPS = {
  featureType: 'poi.business',
  stylers: [{ visibility: 'off' }],
};

const { dark } = PALETTES;
const MAP_STYLES: Record<keyof typeof PALETTES, MapStyleElement[]> = {
  light: [NO_SHOPS],
  dark: [
    paint('all', 'geometry', dark.block),
    paint('all', 'labels.text.fill', dark.muted),
    paint('all', 'labels.text.stroke', dark.page),
    paint('poi.park', 'geometry', dark.greenTint),
    paint('road', 'geometry', dark.rail),
    paint('transit', 'geometry', dark.border),
    paint('water', 'geometry', dark.blueTint),
    NO_SHOPS,
  ],
};

const toLatLng = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

export function GoogleMapCanvas({
  trails,
  countryCode,
  insets,
  ...markerProps
}: MapCanvasProps) {
  const theme = useThemeName();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);

  const drawnTrails = trails.map(trail =>
    trail.map(pin => onStreetMap(pin, countryCode)),
  );
  const pins = drawnTrails.flat();
  const { lat, lon, latSpan, lonSpan } = frameAround(pins);
  // By value, so that picking or ticking a pin leaves the map where the learner moved it.
  const region = useMemo(
    () => ({
      ...toLatLng({ lat, lon }),
      latitudeDelta: latSpan,
      longitudeDelta: lonSpan,
    }),
    [lat, lon, latSpan, lonSpan],
  );

  // At once: on Android, a change of padding would stop an animation halfway.
  useEffect(() => {
    if (ready) map.current?.animateToRegion(region, 0);
  }, [ready, region]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      customMapStyle={MAP_STYLES[theme]}
      // Keeps Google's logo clear of the card.
      mapPadding={{ ...insets, left: 0, right: 0 }}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      style={StyleSheet.absoluteFill}
    >
      {drawnTrails
        .filter(trail => trail.length > 1)
        .map(trail => (
          <Polyline
            key={trail[0]?.number}
            coordinates={trail.map(toLatLng)}
            strokeColor={PALETTES[theme].blue}
            strokeWidth={3}
          />
        ))}
      {ready &&
        pins.map(pin => (
          <PinMarker
            key={`${pin.number} ${pin.state} ${pin.selected} ${theme}`}
            pin={pin}
            {...markerProps}
          />
        ))}
    </MapView>
  );
}

/** Google copies a tracked marker to a bitmap on every frame, so each look is drawn once. */
function PinMarker({
  pin,
  Pin,
  onSelect,
}: { pin: MapPin } & Pick<MapCanvasProps, 'Pin' | 'onSelect'>) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), MARKER_DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={toLatLng(pin)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={Number(pin.selected)}
      tracksViewChanges={!drawn}
      onPress={() => onSelect(pin.number)}
    >
      <Pin {...pin} />
    </Marker>
  );
}
