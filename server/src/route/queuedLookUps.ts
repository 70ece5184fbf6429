import PQueue from 'p-queue';
import type { Gazetteer } from '../places/gazetteer';

type LookUps = Pick<Gazetteer, 'findPlace'>;

/** Fewer than the database's connections. */
const AT_ONCE = 16;
/** A gazetteer that hangs costs the pins, not the route. */
const LONGEST_WAIT_MS = 10_000;

/**
 * When many days close together, their look-ups would otherwise hold the event
 * loop and every database connection, ahead of all other requests.
 */
export function queuedLookUps(gazetteer: LookUps): LookUps {
  const queue = new PQueue({ concurrency: AT_ONCE });
  return {
    findPlace(names, bbox) {
      const deadline = Date.now() + LONGEST_WAIT_MS;
      return queue.add(async () =>
        Date.now() < deadline ? gazetteer.findPlace(names, bbox) : null,
      );
    },
  };
}
