import type { Point } from '@temavia/contract';
import gcoord from 'gcoord';

/**
 * Street maps of mainland China are drawn in GCJ-02, some hundred metres off WGS-84. The country
 * decides, since the library's own test is a box that takes in Hong Kong, Seoul and Kyoto too.
 */
export function onStreetMap<T extends Point>(point: T, countryCode: string): T {
  if (countryCode !== 'CN') return point;
  const [lon, lat] = gcoord.transform<[number, number]>(
    [point.lon, point.lat],
    gcoord.WGS84,
    gcoord.GCJ02,
  );
  return { ...point, lat, lon };
}
