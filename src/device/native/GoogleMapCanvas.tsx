import type { Point } from '@temavia/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type MapStyleElement,
} from 'react-native-maps';
import { fitFrame, frameAround } from '../../domain/mapFrame';
import { useThemeName } from '../../theme/themedStyles';
import { PALETTES } from '../../theme/tokens';
import type { MapCanvasProps, MapPin } from '../map';
import { onStreetMap } from './mapDatum';

const MARKER_DRAWN_MS = 500;
const PIXELS_PER_LON_AT_ZOOM_0 = 256 / 360;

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
  size,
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
  const frame = frameAround(pins);
  const { top, bottom, pixelsPerLon } = fitFrame(frame, size, insets);
  // Not a region: Android crashes on one that comes before Google's own layout, or does not fit.
  const camera = {
    center: toLatLng(frame),
    zoom: Math.log2(pixelsPerLon / PIXELS_PER_LON_AT_ZOOM_0),
    heading: 0,
    pitch: 0,
  };
  const [initialCamera] = useState(camera);
  const showPins = useEffectEvent(() => map.current?.setCamera(camera));

  // By value, so that picking or ticking a pin leaves the map where the learner moved it.
  useEffect(() => {
    if (ready) showPins();
  }, [ready, frame.lat, frame.lon, frame.latSpan, frame.lonSpan]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      customMapStyle={MAP_STYLES[theme]}
      // Keeps Google's logo clear of the card.
      mapPadding={{ top, bottom, left: 0, right: 0 }}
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
      {/* Flattened, the disc and its number would reach the marker as separate views. */}
      <View collapsable={false}>
        <Pin {...pin} />
      </View>
    </Marker>
  );
}
