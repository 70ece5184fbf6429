import { isPinned } from '@temavia/contract';
import type { MapService } from '../../src/device/map';
import { showToast } from '../../src/hooks/toast';
import { GridMap } from './GridMap';

export const browserMap: MapService = {
  Canvas: GridMap,
  async openPlace(place, { city }) {
    showToast(
      isPinned(place)
        ? `A phone opens its maps app at ${place.name} (${place.lat}, ${place.lon}).`
        : `A phone searches its maps app for ${place.name} in ${city}.`,
    );
  },
};
