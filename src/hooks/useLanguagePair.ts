import type { LanguagePair } from '@temavia/contract';
import { useMemo } from 'react';
import { changeSettings } from '../actions/settings';
import { startingPair } from '../domain/languagePair';
import { localLanguage } from '../domain/languages';
import { useAction } from './useAction';
import { useSetting } from './useRuntime';
import type { JourneyHeadline } from '../storage/journeys';

/** The pair follows the journey until the learner changes it. */
export function useLanguagePair(journey: JourneyHeadline | null) {
  const remembered = useSetting('translatePair');
  const nativeLang = useSetting('nativeLang');
  const setPair = useAction((app, translatePair: LanguagePair) =>
    changeSettings(app, { translatePair }),
  );
  const localLang = journey && localLanguage(journey.countryCode);
  const pair = useMemo(
    () => remembered ?? startingPair(nativeLang, localLang),
    [remembered, nativeLang, localLang],
  );
  return [pair, setPair] as const;
}
