import type { MapService } from '../../src/device/map';

export function createFakeMap() {
  return {} satisfies MapService;
}
