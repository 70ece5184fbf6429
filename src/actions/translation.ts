import {
  translateTextRequestSchema,
  type LanguagePair,
  type TranslateReply,
} from '@temavia/contract';
import { throwIfAborted } from '../domain/abort';
import { captureTimes } from '../domain/dates';
import type { Translation } from '../domain/entities';
import { Failure } from '../domain/failure';
import { withCurrentFiling } from '../storage/filing';
import { translationTable } from '../storage/tables';
import type { Runtime } from './runtime';

export const TRANSLATION_JOB = 'translation';

/** What is fixed at the tap: the new row's id, its languages and where it is saved. */
export interface TurnPlan {
  id: string;
  pair: LanguagePair;
  journeyId: string | null;
}

/** Typed or spoken, one turn is under way at a time. */
export function runTurn<T>(
  app: Runtime,
  { journeyId }: TurnPlan,
  work: (signal: AbortSignal) => Promise<T>,
) {
  return app.jobs.run(
    { key: TRANSLATION_JOB, journeyId, needsConnection: true },
    work,
  );
}

export function saveTurn(
  { db }: Runtime,
  { id, pair, journeyId }: TurnPlan,
  { sourceText, targetText, reading = '' }: TranslateReply,
  input: Translation['input'],
): Promise<void> {
  const turn: Translation = {
    id,
    journeyId,
    ...captureTimes(),
    sourceLang: pair.source,
    targetLang: pair.target,
    sourceText,
    targetText,
    reading,
    input,
    saved: false,
  };
  return db.withWriteLock(async write =>
    write([translationTable.insert(await withCurrentFiling(db, turn))]),
  );
}

export function translateText(
  app: Runtime,
  plan: TurnPlan,
  text: string,
  input: Translation['input'] = 'text',
) {
  return runTurn(app, plan, async signal => {
    const request = translateTextRequestSchema.safeParse({
      ...plan.pair,
      text,
    });
    if (!request.success) throw new Failure('invalid');
    const reply = await app.services.api.translateText(request.data, signal);
    throwIfAborted(signal);
    await saveTurn(app, plan, reply, input);
  });
}

export function setStarred(
  app: Runtime,
  translationId: string,
  saved: boolean,
): Promise<void> {
  return app.db.write([translationTable.update(translationId, { saved })]);
}
