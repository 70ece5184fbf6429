import { isPinned, type PlannedPlace } from '@temavia/contract';
import { Linking, Platform } from 'react-native';
import type { MapCity, MapService } from '../map';
import { buildSettings } from './buildSettings';
import { GoogleMapCanvas } from './GoogleMapCanvas';
import { onStreetMap } from './mapDatum';

// In a geo: link, a bracket would end the label.
const asUrlText = (text: string) =>
  encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

function mapsLink(place: PlannedPlace, { city, countryCode }: MapCity): string {
  const isApple = Platform.OS === 'ios';
  if (!isPinned(place)) {
    const query = asUrlText(`${place.localName || place.name}, ${city}`);
    return `${isApple ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${query}`;
  }
  const { lat, lon } = onStreetMap(place, countryCode);
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const label = asUrlText(place.name);
  return isApple
    ? `https://maps.apple.com/?ll=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}

export const nativeMap: MapService = {
  Canvas: buildSettings.hasMapsKey ? GoogleMapCanvas : null,
  openPlace: async (place, within) => Linking.openURL(mapsLink(place, within)),
};
