import { createStore } from 'zustand/vanilla';
import type { RunningCamera } from '../device/camera';
import type { Folder } from '../device/files';
import { throwIfAborted } from '../domain/abort';
import { captureTimes } from '../domain/dates';
import type { PhotoQuestion } from '../domain/entities';
import type { FailureReason } from '../domain/failure';
import { newId } from '../domain/ids';
import { withCurrentFiling } from '../storage/filing';
import { pathsOf, type PhotoFiles } from '../storage/photoFiles';
import { photoQuestionTable } from '../storage/tables';
import { encodePhoto } from './photoEncoding';
import { removeUnusedPhotos, stopPhotoSweep } from './photoFiles';
import { fetchPhotoAnswer } from './photoQuestions';
import { readPhotoText } from './photoText';
import type { Runtime } from './runtime';

export const SHOT_STEPS = ['preparing', 'reading', 'asking'] as const;
export type ShotStep = (typeof SHOT_STEPS)[number];

export interface ShotState {
  /** An `unsaved` shot waits for the learner's choice; a `dropped` one has left nothing behind. */
  stage: ShotStep | 'saving' | 'saved' | 'unsaved' | 'dropped';
  /** Its paths follow the files, from `scratch` to `photos`. */
  draft: PhotoQuestion;
  failure: FailureReason | null;
}

export type ShotRequest = Pick<
  PhotoQuestion,
  'question' | 'journeyId' | 'stopId' | 'placeName' | 'ocrLang'
>;

const filesIn = (folder: Folder, id: string): PhotoFiles => ({
  imagePath: `${folder}/${id}.jpg`,
  thumbnailPath: `${folder}/${id}-thumb.jpg`,
});

export type Shot = ReturnType<typeof createShot>;

/** One press of the shutter, from the capture until its photo is saved or dropped. */
export function createShot(app: Runtime, request: ShotRequest) {
  const { files } = app.services;
  const id = newId();
  const job = { key: `shot:${id}`, journeyId: request.journeyId };
  const [waiting, kept] = [filesIn('scratch', id), filesIn('photos', id)];
  const state = createStore<ShotState>(() => ({
    stage: 'preparing',
    failure: null,
    draft: {
      ...request,
      ...captureTimes(),
      ...waiting,
      id,
      ocrText: '',
      answer: null,
      period: '',
      significance: '',
      answerLang: app.settings.getState().nativeLang,
    },
  }));
  const draft = () => state.getState().draft;
  const revise = (changes: Partial<PhotoQuestion>) =>
    state.setState({ draft: { ...draft(), ...changes } });

  async function drop(failure: FailureReason | null) {
    state.setState({ stage: 'dropped', failure });
    await Promise.allSettled(
      pathsOf([waiting]).map(path => files.remove(path)),
    );
    await removeUnusedPhotos(app, pathsOf([kept]));
  }

  /** The files go first, so that no row is ever without them. */
  async function save() {
    await stopPhotoSweep(app);
    for (const file of ['imagePath', 'thumbnailPath'] as const) {
      if (draft()[file] === kept[file]) continue;
      await files.move(waiting[file], kept[file]);
      revise({ [file]: kept[file] });
    }
    await app.db.withWriteLock(async write => {
      revise(await withCurrentFiling(app.db, draft()));
      await write([photoQuestionTable.insert(draft())]);
    });
    state.setState({ stage: 'saved' });
  }

  async function finish({ ask }: { ask: boolean }) {
    state.setState({ stage: ask ? 'asking' : 'saving', failure: null });
    const outcome = await app.jobs.run(
      { ...job, needsConnection: ask },
      async signal => {
        if (ask) revise(await fetchPhotoAnswer(app, draft(), signal));
        await save();
      },
    );
    if (outcome.ok) return;
    const { failure } = outcome;
    if (failure === null || failure === 'refused') await drop(failure);
    else state.setState({ stage: 'unsaved', failure });
  }

  const isAt = (...stages: ShotState['stage'][]) =>
    stages.includes(state.getState().stage);

  return {
    id,
    state,
    isAt,

    async take(camera: Pick<RunningCamera, 'capture'>) {
      const outcome = await app.jobs.run(job, async signal => {
        const { image, thumbnail } = await encodePhoto(await camera.capture());
        await files.write(waiting.imagePath, image);
        await files.write(waiting.thumbnailPath, thumbnail);
        state.setState({ stage: 'reading' });
        revise({ ocrText: await readPhotoText(app, draft(), signal) });
        throwIfAborted(signal);
      });
      await (outcome.ok ? finish({ ask: true }) : drop(outcome.failure));
    },

    /** An answer that arrived but could not be saved is not asked for again. */
    async retry() {
      if (isAt('unsaved')) await finish({ ask: draft().answer === null });
    },

    async keep() {
      if (isAt('unsaved')) await finish({ ask: false });
    },

    /** Also takes back a photo that was saved while the learner was deciding. */
    discard: () =>
      app.jobs.whileStopped(
        ({ key }) => key === job.key,
        async () => {
          if (isAt('saved'))
            await app.db.write([photoQuestionTable.remove(id)]);
          await drop(null);
        },
      ),
  };
}
