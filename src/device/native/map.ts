import type { MapService } from '../map';

export const nativeMap: MapService = {};
