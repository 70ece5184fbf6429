import { countCharacters, LIMITS, type LanguagePair } from '@temavia/contract';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  translateText,
  TRANSLATION_JOB,
  type TurnPlan,
} from '../../actions/translation';
import type { Translation } from '../../domain/entities';
import { newId } from '../../domain/ids';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useJob, useRuntime } from '../../hooks/useRuntime';
import type { JourneyHeadline } from '../../storage/journeys';
import { useMicrophone, type Recording } from './useMicrophone';

interface Draft {
  text: string;
  input: Translation['input'];
}

export type Hint = 'blank' | 'tooShort' | 'denied';
/** A recording has no text until the reply brings it. */
export type PendingTurn = TurnPlan & { text: string };
export type ComposerState = ReturnType<typeof useComposer>;

const NO_DRAFT: Draft = { text: '', input: 'text' };
/** A saved turn's placeholder stays while its row is read back, so nothing flickers. */
const HANDOVER_MS = 300;

/** The turn in the making: typed or spoken, then on its way, and kept if it fails. */
export function useComposer(journey: JourneyHeadline | null) {
  const app = useRuntime();
  const job = useJob(TRANSLATION_JOB);
  const microphone = useMicrophone();
  const [chosenPair, choosePair] = useLanguagePair(journey);
  // A reply turns the languages round for one turn only.
  const [replyPair, setReplyPair] = useState<LanguagePair | null>(null);
  const pair = replyPair ?? chosenPair;
  const [draft, setDraft] = useState(NO_DRAFT);
  const [hint, setHint] = useState<Hint | null>(null);
  const [pending, setPending] = useState<PendingTurn | null>(null);

  const setPair = useCallback(
    (picked: LanguagePair) => {
      setReplyPair(null);
      return choosePair(picked);
    },
    [choosePair],
  );

  function clearNotices() {
    setHint(null);
    if (job.failure) app.jobs.dismissFailure(TRANSLATION_JOB);
  }

  /** Null while another turn is under way. */
  function beginTurn(turnPair: LanguagePair): TurnPlan | null {
    if (app.jobs.statuses.getState()[TRANSLATION_JOB]?.running) return null;
    Keyboard.dismiss();
    clearNotices();
    return { id: newId(), pair: turnPair, journeyId: journey?.id ?? null };
  }

  async function send(plan: TurnPlan, sent: Draft) {
    const length = countCharacters(sent.text);
    if (length > LIMITS.translationCharacters) return;
    if (length === 0) {
      setDraft(NO_DRAFT);
      return setHint('blank');
    }
    setPending({ ...plan, text: sent.text.trim() });
    const { ok } = await translateText(app, plan, sent.text, sent.input);
    if (ok)
      setDraft(current => (current.text === sent.text ? NO_DRAFT : current));
    endTurn(plan, ok);
  }

  function endTurn({ id }: TurnPlan, saved: boolean) {
    const clear = () => setPending(turn => (turn?.id === id ? null : turn));
    if (!saved) return clear();
    setReplyPair(null);
    setTimeout(clear, HANDOVER_MS);
  }

  async function speak(gesture: Recording['gesture'], spokenPair = pair) {
    const plan = beginTurn(spokenPair);
    if (!plan) return;
    const outcome = await microphone.record(plan, gesture, () =>
      setPending({ ...plan, text: '' }),
    );
    const wasCancelled = !outcome.ok && !outcome.failure;
    if (wasCancelled) setReplyPair(null);
    const heard = outcome.ok ? outcome.value : null;
    endTurn(plan, heard?.kind === 'saved');
    if (heard?.kind === 'words') {
      const spoken: Draft = { text: heard.text, input: 'voice' };
      setDraft(current => (current.text ? current : spoken));
      await send(plan, spoken);
    } else if (heard && heard.kind !== 'saved') setHint(heard.kind);
  }

  return {
    pair,
    text: draft.text,
    hint,
    pending,
    busy: job.running,
    failure: job.failure,
    microphone,
    speak,
    reply(turnedPair: LanguagePair) {
      setReplyPair(turnedPair);
      return speak('tap', turnedPair);
    },
    setPair,
    type(text: string) {
      clearNotices();
      setDraft({ text, input: 'text' });
    },
    async submit() {
      const plan = beginTurn(pair);
      if (plan) await send(plan, draft);
    },
    cancel: () => app.jobs.cancel(TRANSLATION_JOB),
  };
}
