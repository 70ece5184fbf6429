import type { Model, TaskName } from '../../server/src/model/model';
import { draftPhotoAnswer } from '../content/photo';
import { SPOKEN_PHRASE } from '../content/phrasebook';
import { draftReport } from '../content/report';
import { draftStops, draftSyllabus } from '../content/route/drafts';
import { draftTranslation } from '../content/translation';
import { pause, type FaultStore } from '../faults';

const DRAFTS: Record<TaskName, (input: never) => object> = {
  syllabus: draftSyllabus,
  stops: draftStops,
  translation: draftTranslation,
  photo: draftPhotoAnswer,
  report: draftReport,
};

// A brisk hosted model: about 120 tokens a second.
const FIRST_TOKEN_MS = 400;
const MS_PER_BYTE = 2;
const CHUNK = /.{1,16}/gsu;

export function createStandInModel(faults: FaultStore): Model {
  async function paced(ms: number, signal: AbortSignal) {
    signal.throwIfAborted();
    if (faults.getState().pace === 'natural') await pause(ms, signal);
  }

  return {
    async *write({ task, input, signal }) {
      const reply = { accepted: true, ...DRAFTS[task](input as never) };
      await paced(FIRST_TOKEN_MS, signal);
      for (const [chunk] of JSON.stringify(reply).matchAll(CHUNK)) {
        await paced(Buffer.byteLength(chunk) * MS_PER_BYTE, signal);
        yield chunk;
      }
    },

    async transcribe({ language, signal }) {
      await paced(FIRST_TOKEN_MS, signal);
      return SPOKEN_PHRASE[language];
    },
  };
}
