import { inspectRecording, LIMITS } from '@temavia/contract';
import { obtainPermission } from '../device/obtainPermission';
import { throwIfAborted } from '../domain/abort';
import { Failure } from '../domain/failure';
import type { Latch } from '../domain/latch';
import type { Runtime } from './runtime';
import { runTurn, saveTurn, type TurnPlan } from './translation';

export interface Speaker {
  /** Opens when they have finished, or when the phone or the time limit finishes for them. */
  finished: Latch;
  onListening(): void;
  onWords(text: string): void;
}

/** `words` were recognised on the device, and go on as text so that a failure keeps them. */
export type SpokenOutcome =
  { kind: 'saved' | 'tooShort' | 'denied' } | { kind: 'words'; text: string };

/** Hearing nothing in less time than this is a slip of the finger, not silence. */
const SLIP_MS = 500;

const REFUSED_AS = {
  silent: 'noSpeech',
  tooLong: 'tooLarge',
  notAudio: 'speechUnavailable',
} as const;

async function sendRecording(
  app: Runtime,
  plan: TurnPlan,
  path: string,
  signal: AbortSignal,
): Promise<SpokenOutcome> {
  const { api, files } = app.services;
  const verdict = inspectRecording(await files.read(path));
  if (verdict === 'tooShort') return { kind: 'tooShort' };
  if (verdict !== 'speech') throw new Failure(REFUSED_AS[verdict]);

  const audio = await files.asUpload(path, 'audio/wav');
  const reply = await api.translateAudio(plan.pair, audio, signal);
  throwIfAborted(signal);
  await saveTurn(app, plan, reply, 'voice');
  return { kind: 'saved' };
}

/** Listens to one utterance. However it ends, its recording is deleted. */
export function takeSpokenTurn(app: Runtime, plan: TurnPlan, speaker: Speaker) {
  const { files, permissions, speechInput, speechOutput } = app.services;
  const recordingPath = `scratch/${plan.id}.wav`;

  async function listen(signal: AbortSignal): Promise<SpokenOutcome> {
    signal.addEventListener('abort', speaker.finished.open);
    const access = await obtainPermission(permissions, 'microphone');
    if (access === 'askable' || access === 'blocked') return { kind: 'denied' };
    // Either answer will do: without it, the speech is recorded.
    await obtainPermission(permissions, 'speechRecognition');
    await speechOutput.stop();
    throwIfAborted(signal);
    if (speaker.finished.isOpen()) return { kind: 'tooShort' };

    const listening = await speechInput.listen({
      lang: plan.pair.source,
      recordingPath,
      onWords: speaker.onWords,
      onEnded: speaker.finished.open,
    });
    const startedAt = Date.now();
    speaker.onListening();
    await speaker.finished.wait(LIMITS.recordingSeconds * 1000);
    const wasSlip = Date.now() - startedAt < SLIP_MS;
    const utterance = await listening.stop();
    throwIfAborted(signal);

    if (utterance.kind === 'recording')
      return sendRecording(app, plan, recordingPath, signal);
    if (utterance.text) return utterance;
    if (wasSlip) return { kind: 'tooShort' };
    throw new Failure('noSpeech');
  }

  return runTurn(app, plan, signal =>
    // A file that will not go is swept at the next launch, and must not fail a saved turn.
    listen(signal).finally(() => files.remove(recordingPath).catch(() => {})),
  );
}
