import type { Network } from '../../src/device/network';

let switchedOff = false;

/** The dev page's airplane mode. */
export function switchNetworkOff(off: boolean): void {
  switchedOff = off;
  window.dispatchEvent(new Event(off ? 'offline' : 'online'));
}

export const browserNetwork: Network = {
  watch(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine && !switchedOff);
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
