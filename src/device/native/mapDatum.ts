import type { Point } from '@temavia/contract';
import { polygonContains } from 'd3-polygon';
import gcoord from 'gcoord';

type LonLat = [number, number];

/** Journeys in Shenzhen and Zhuhai reach across these borders, and the other way round. */
const BESIDE_THE_MAINLAND: Record<string, LonLat[]> = {
  HK: [
    [113.82, 22.13],
    [113.82, 22.23],
    [113.87, 22.34],
    [113.87, 22.43],
    [113.95, 22.473],
    [113.99, 22.503],
    [114.055, 22.503],
    [114.06, 22.513],
    [114.072, 22.518],
    [114.078, 22.529],
    [114.092, 22.536],
    [114.113, 22.529],
    [114.13, 22.541],
    [114.145, 22.542],
    [114.16, 22.561],
    [114.18, 22.554],
    [114.22, 22.555],
    [114.228, 22.543],
    [114.27, 22.563],
    [114.43, 22.562],
    [114.5, 22.37],
    [114.5, 22.13],
  ],
  MO: [
    [113.55, 22.105],
    [113.549, 22.121],
    [113.54, 22.124],
    [113.54, 22.134],
    [113.55, 22.14],
    [113.528, 22.18],
    [113.535, 22.198],
    [113.533, 22.213],
    [113.544, 22.217],
    [113.552, 22.217],
    [113.57, 22.208],
    [113.61, 22.204],
    [113.63, 22.105],
  ],
};

/** The library's own test is a box that takes in Hong Kong, Seoul and Kyoto too. */
const isOnMainland = (position: LonLat, journeyCountry: string) =>
  (journeyCountry === 'CN' || journeyCountry in BESIDE_THE_MAINLAND) &&
  !Object.values(BESIDE_THE_MAINLAND).some(outline =>
    polygonContains(outline, position),
  );

/** Street maps of mainland China are drawn in GCJ-02, some hundred metres off WGS-84. */
export function onStreetMap<T extends Point>(point: T, countryCode: string): T {
  const position: LonLat = [point.lon, point.lat];
  if (!isOnMainland(position, countryCode)) return point;
  const [lon, lat] = gcoord.transform(position, gcoord.WGS84, gcoord.GCJ02);
  return { ...point, lat, lon };
}
