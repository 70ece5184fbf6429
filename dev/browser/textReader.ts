import type { Language } from '@temavia/contract';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { TextReader } from '../../src/device/textReader';
import { browserFiles } from './files';
import {
  CORE_FILE,
  TESSERACT_LANGUAGES,
  TEXT_READER_PATH,
  WORKER_FILE,
} from './textReaderFiles';

/** Tesseract finds "text" in any texture, but with little confidence. */
const LEAST_CONFIDENCE = 50;

const workers = new Map<Language, Worker>();

/** The engine and a language's data load at the first photo in that language. */
async function startWorker(lang: Language): Promise<Worker> {
  const worker = await new Promise<Worker>((resolve, reject) =>
    createWorker(
      TESSERACT_LANGUAGES[lang],
      OEM.LSTM_ONLY,
      {
        workerPath: `${TEXT_READER_PATH}/${WORKER_FILE}`,
        corePath: `${TEXT_READER_PATH}/${CORE_FILE}`,
        langPath: TEXT_READER_PATH,
        workerBlobURL: false,
        cacheMethod: 'none',
        // When its data cannot be fetched, `createWorker` itself never settles.
        errorHandler: reject,
      },
      'debug_file /dev/null',
    ).then(resolve, reject),
  );
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    preserve_interword_spaces: '1',
  });
  workers.set(lang, worker);
  return worker;
}

export const browserTextReader: TextReader = {
  async read(imagePath, lang) {
    const worker = workers.get(lang) ?? (await startWorker(lang));
    const image = new Blob([
      new Uint8Array(await browserFiles.read(imagePath)),
    ]);
    const { data } = await worker.recognize(image);
    return data.confidence < LEAST_CONFIDENCE
      ? ''
      : data.text.replace(/\s*\n/g, '\n');
  },
};
