import { queryOptions, useQuery } from '@tanstack/react-query';
import { placeNameSchema, type City } from '@temavia/contract';
import { useState } from 'react';
import { failureReason, type FailureReason } from '../../domain/failure';
import { useDebounced } from '../../hooks/useDebounced';
import { useOnline, useRuntime, useSetting } from '../../hooks/useRuntime';

const TYPING_PAUSE_MS = 220;

export type CityChoice = ReturnType<typeof useCityChoice>;

/** A geocoder that gives no answer reads as offline, never as an unknown city. */
function lookupFailure(error: unknown): FailureReason {
  return failureReason(error) === 'rateLimited' ? 'rateLimited' : 'offline';
}

/** The city is the suggestion that was picked, or else the one whose exact name was typed. */
export function useCityChoice(initial: City | null) {
  const { services, reads } = useRuntime();
  const lang = useSetting('uiLang');
  const online = useOnline();
  const [picked, setPicked] = useState(initial);
  const [text, setText] = useState(initial?.name ?? '');
  const typed = text.trim();
  const asked = useDebounced(typed, TYPING_PAUSE_MS);

  const lookupOf = (name: string) =>
    queryOptions({
      queryKey: ['city', name, lang],
      queryFn: ({ signal }) =>
        placeNameSchema.safeParse(name).success
          ? services.api.findCity(name, lang, signal)
          : null,
    });

  const lookup = useQuery({
    ...lookupOf(asked),
    enabled: online && !picked && asked !== '',
    placeholderData: earlier => earlier,
  });
  const isCurrent = asked === typed && !lookup.isPlaceholderData;
  const match = typed === '' ? null : lookup.data;
  const city = picked ?? (isCurrent && match?.exact ? match : null);
  const found = match ? [match, ...match.alternatives] : [];

  return {
    text,
    city,
    suggestions: picked && !match ? [picked] : found,
    isUnknown: !picked && typed !== '' && isCurrent && lookup.data === null,
    failure: !online
      ? ('offline' as const)
      : !picked && lookup.error
        ? lookupFailure(lookup.error)
        : null,
    retry: online ? () => lookup.refetch() : undefined,

    type(nextText: string) {
      setText(nextText);
      setPicked(null);
    },

    pick(suggestion: City) {
      setText(suggestion.name);
      setPicked(suggestion);
    },

    /** Does not wait for the typing pause. A failure shows through `failure`. */
    async resolve(): Promise<City | null> {
      if (city) return city;
      const latest = await reads.fetchQuery(lookupOf(typed)).catch(() => null);
      return latest?.exact ? latest : null;
    },
  };
}
