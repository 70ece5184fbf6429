import { useFocusEffect } from '@react-navigation/native';
import type { Language } from '@temavia/contract';
import { useCallback, useRef, useState } from 'react';
import { takeSpokenTurn } from '../../actions/spokenTurn';
import { TRANSLATION_JOB, type TurnPlan } from '../../actions/translation';
import { createLatch, type Latch } from '../../domain/latch';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useRuntime } from '../../hooks/useRuntime';

export interface Recording {
  lang: Language;
  /** A hold ends on release; a tap ends on the next tap. */
  gesture: 'hold' | 'tap';
  /** Null until the microphone is open. */
  startedAt: number | null;
  words: string;
}

export function useMicrophone() {
  const app = useRuntime();
  const [recording, setRecording] = useState<Recording | null>(null);
  const utterance = useRef<Latch | null>(null);

  const cancel = useCallback(() => {
    if (!utterance.current) return;
    utterance.current = null;
    void app.jobs.cancel(TRANSLATION_JOB);
  }, [app]);

  const cancelIfListening = useCallback(() => {
    if (!utterance.current?.isOpen()) cancel();
  }, [cancel]);

  useFocusEffect(useCallback(() => cancelIfListening, [cancelIfListening]));
  useAppStateChange(state => {
    // A suspended app could not delete the recording, so its upload goes too.
    if (state === 'background') cancel();
    else if (state === 'inactive') cancelIfListening();
  });

  const update = (changes: Partial<Recording>) =>
    setRecording(current => current && { ...current, ...changes });

  async function record(
    plan: TurnPlan,
    gesture: Recording['gesture'],
    onSpoken: () => void,
  ) {
    const finished = (utterance.current = createLatch());

    setRecording({
      lang: plan.pair.source,
      gesture,
      startedAt: null,
      words: '',
    });
    void finished.wait().then(() => {
      setRecording(null);
      if (utterance.current) onSpoken();
    });
    const outcome = await takeSpokenTurn(app, plan, {
      finished,
      onListening: () => update({ startedAt: Date.now() }),
      onWords: words => update({ words }),
    });
    utterance.current = null;
    setRecording(null);
    return outcome;
  }

  return {
    recording,
    record,
    cancel,
    finish: () => utterance.current?.open(),
    goHandsFree: () => update({ gesture: 'tap' }),
  };
}
