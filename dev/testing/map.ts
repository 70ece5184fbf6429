import type { MapService } from '../../src/device/map';

/** A phone built without a maps key. */
export function createFakeMap(): MapService {
  return { Canvas: null, async openPlace() {} };
}
