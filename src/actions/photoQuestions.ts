import { LIMITS } from '@temavia/contract';
import { throwIfAborted } from '../domain/abort';
import { captureTimes } from '../domain/dates';
import type { PhotoQuestion } from '../domain/entities';
import { throwStorageFailure } from '../domain/failure';
import { newId } from '../domain/ids';
import { readJourneyOf, readQuestionsAbout } from '../storage/photoQuestions';
import { photoQuestionTable } from '../storage/tables';
import type { JobOutcome } from './jobs';
import type { Runtime } from './runtime';

export const keptPhotoJobKey = (photoQuestionId: string) =>
  `keptPhoto:${photoQuestionId}`;

export const followUpJobKey = (imagePath: string) => `followUp:${imagePath}`;

function asEarlierTurns(questions: PhotoQuestion[]) {
  return questions
    .filter(({ answer }) => answer !== null)
    .slice(-LIMITS.earlierPhotoTurns)
    .map(({ question, answer, period, significance }) => ({
      question,
      answer: [answer, period, significance].filter(Boolean).join('\n'),
    }));
}

/** Sends the question with its picture, its journey and the earlier answers. It writes nothing. */
export async function fetchPhotoAnswer(
  { db, services, settings }: Runtime,
  asked: PhotoQuestion,
  signal: AbortSignal,
) {
  const { nativeLang } = settings.getState();
  const [journey, questions, image] = await Promise.all([
    readJourneyOf(db, asked),
    readQuestionsAbout(db, asked.imagePath),
    services.files
      .asUpload(asked.imagePath, 'image/jpeg')
      .catch(throwStorageFailure),
  ]);
  const reply = await services.api.askPhoto(
    {
      question: asked.question,
      ocrText: asked.ocrText,
      nativeLang,
      city: journey?.city,
      topic: journey?.topic,
      place: asked.placeName || undefined,
      earlierTurns: asEarlierTurns(questions),
    },
    image,
    signal,
  );
  throwIfAborted(signal);
  const { answer, period = '', significance = '' } = reply;
  return { answer, period, significance, answerLang: nativeLang };
}

/** After a failure or a refusal, the photo stays kept. */
export async function askKeptPhoto(
  app: Runtime,
  photoQuestionId: string,
): Promise<JobOutcome<void>> {
  const read = () => photoQuestionTable.find(app.db, photoQuestionId);
  const kept = await read();
  if (kept?.answer !== null) return { ok: false, failure: null };

  return app.jobs.run(
    {
      key: keptPhotoJobKey(photoQuestionId),
      journeyId: kept.journeyId,
      needsConnection: true,
    },
    async signal => {
      const answer = await fetchPhotoAnswer(app, kept, signal);
      // It may have been moved or deleted while the answer was on its way.
      await app.db.withWriteLock(async write => {
        const current = await read();
        if (!current) return;
        await write([photoQuestionTable.overwrite({ ...current, ...answer })]);
      });
    },
  );
}

/** The new question shares the files of the one that it follows. */
export function askFollowUp(
  app: Runtime,
  earlier: PhotoQuestion,
  question: string,
): Promise<JobOutcome<void>> {
  const { imagePath, journeyId } = earlier;
  const asked = { id: newId(), question: question.trim(), ...captureTimes() };

  return app.jobs.run(
    { key: followUpJobKey(imagePath), journeyId, needsConnection: true },
    async signal => {
      const answer = await fetchPhotoAnswer(
        app,
        { ...earlier, ...asked },
        signal,
      );
      await app.db.withWriteLock(async write => {
        const [current] = await readQuestionsAbout(app.db, imagePath);
        if (!current) return;
        await write([
          photoQuestionTable.insert({ ...current, ...asked, ...answer }),
        ]);
      });
    },
  );
}
