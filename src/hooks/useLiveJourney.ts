import { useMemo } from 'react';
import { liveJourney, routeJobKey } from '../actions/generation';
import type { Journey } from '../domain/entities';
import { useJob } from './useRuntime';

/** Pass a stored journey through this before showing its status or offering Resume. */
export function useLiveJourney(journey: Journey): Journey {
  const job = useJob(routeJobKey(journey.id));
  return useMemo(() => liveJourney(journey, job), [journey, job]);
}
