import type { PinLook } from '../../device/map';
import type { Slot } from '../../domain/routeOutline';

/** How a slot's disc looks, on the rail and on the map. */
export function slotState({ stop }: Pick<Slot, 'stop'>): PinLook['state'] {
  if (!stop) return 'waiting';
  return stop.visited ? 'done' : 'open';
}
