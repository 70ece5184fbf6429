import { useStore } from 'zustand';
import { currentStatus } from '../domain/status';
import { readJourneyHeadlines } from '../storage/journeys';
import { useRuntime, useToday } from './useRuntime';
import { useStored } from './useStored';

export const useJourneyHeadlines = () =>
  useStored(['journeyHeadlines'], readJourneyHeadlines);

/** Where Translate and Camera save: the learner's choice, else the active journey. */
export function useFiling() {
  const { transient } = useRuntime();
  const today = useToday();
  const choice = useStore(transient, state => state.filing);
  const { data: journeys = [], isPending } = useJourneyHeadlines();

  const chosen = journeys.find(journey => journey.id === choice?.journeyId);
  const active = journeys.find(
    journey => currentStatus(journey, today) === 'active',
  );

  return {
    /** Null means Unfiled. */
    journey: choice?.journeyId === null ? null : (chosen ?? active ?? null),
    isKnown: !isPending,
    fileUnder: (journeyId: string | null) =>
      transient.setState({ filing: { journeyId } }),
  };
}
