import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const stopCount = z.int().min(0).nullable();

export const faultsSchema = z.strictObject({
  /** The connection is cut after this many stops of one response; 0 means after its first day. */
  cutAfterStops: stopCount,
  /** Counted the same way. The stream pauses there until this is cleared or raised. */
  holdAfterStops: stopCount,
  /** Every AI reply waits until this is cleared. */
  hold: z.boolean(),
  refuse: z.boolean(),
  /** Every AI reply starts `SLOW_REPLY_MS` late. */
  slow: z.boolean(),
  malformed: z.boolean(),
  /** Every call loses its connection, those in flight too. */
  offline: z.boolean(),
  pace: z.enum(['natural', 'instant']),
});
export type Faults = z.infer<typeof faultsSchema>;

export const DEFAULT_FAULTS: Faults = {
  cutAfterStops: null,
  holdAfterStops: null,
  hold: false,
  refuse: false,
  slow: false,
  malformed: false,
  offline: false,
  pace: 'natural',
};

export const SLOW_REPLY_MS = 5000;

export type FaultStore = StoreApi<Faults>;

export const createFaultStore = (initial?: Partial<Faults>): FaultStore =>
  createStore(() => ({ ...DEFAULT_FAULTS, ...initial }));

/** Resolves when `watch` calls back, and rejects when the signal aborts first. */
function unlessAborted(
  signal: AbortSignal,
  watch: (done: () => void) => () => void,
) {
  return new Promise<void>((resolve, reject) => {
    if (signal.aborted) return reject(signal.reason);
    const unwatch = watch(settle);
    signal.addEventListener('abort', settle);

    function settle() {
      unwatch();
      signal.removeEventListener('abort', settle);
      if (signal.aborted) reject(signal.reason);
      else resolve();
    }
  });
}

/** On the global timers, so that a test's fake clock drives it. */
export const pause = (ms: number, signal: AbortSignal) =>
  unlessAborted(signal, done => {
    const timer = setTimeout(done, ms);
    return () => clearTimeout(timer);
  });

async function waitWhile(
  faults: FaultStore,
  isHeld: (now: Faults) => boolean,
  signal: AbortSignal,
) {
  if (!isHeld(faults.getState())) return;
  await unlessAborted(signal, done =>
    faults.subscribe(now => isHeld(now) || done()),
  );
}

/** Plays `hold` and `slow`, and then gives the faults that the reply must show. */
export async function beforeReply(faults: FaultStore, signal: AbortSignal) {
  await waitWhile(faults, now => now.hold, signal);
  if (faults.getState().slow) await pause(SLOW_REPLY_MS, signal);
  return faults.getState();
}

/** Plays `holdAfterStops` after a day or stop, and then says what becomes of the stream. */
export async function afterRoutePart(
  faults: FaultStore,
  stopsSent: number,
  signal: AbortSignal,
) {
  const reached = (limit: number | null) =>
    limit !== null && stopsSent >= limit;
  await waitWhile(
    faults,
    now => reached(now.holdAfterStops) && !reached(now.cutAfterStops),
    signal,
  );
  return reached(faults.getState().cutAfterStops) ? 'cut' : 'continue';
}

/** Calls `drop` now or when the network goes, until the result is called. */
export function whenOffline(faults: FaultStore, drop: () => void) {
  if (faults.getState().offline) drop();
  return faults.subscribe(now => now.offline && drop());
}
