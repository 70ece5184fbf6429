import { useEffect } from 'react';
import type { Runtime } from '../actions/runtime';
import { deviceToday, msUntilMidnight } from '../domain/dates';
import { useAppStateChange } from './useAppStateChange';

// Sleep and time zone changes move midnight, so no timer is trusted for long.
const LONGEST_WAIT_MS = 60_000;

/** Keeps the runtime's connection state and its "today" current. */
export function useSurroundings({ services, online, today }: Runtime): void {
  useEffect(
    () => services.network.watch(isOnline => online.setState(isOnline)),
    [services, online],
  );

  useAppStateChange(() => today.setState(deviceToday()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refresh() {
      today.setState(deviceToday());
      timer = setTimeout(refresh, Math.min(msUntilMidnight(), LONGEST_WAIT_MS));
    }
    refresh();
    return () => clearTimeout(timer);
  }, [today]);
}
