import type { MapService } from '../../src/device/map';

export const browserMap: MapService = {};
