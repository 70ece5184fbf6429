import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import type { Connect, Plugin } from 'vite';
import {
  CORE_FILE,
  TESSERACT_LANGUAGES,
  TEXT_READER_PATH,
  WORKER_FILE,
} from './browser/textReaderFiles';

const { resolve } = createRequire(import.meta.url);

const PACKAGED_FILES = [
  `tesseract.js/dist/${WORKER_FILE}`,
  `tesseract.js-core/${CORE_FILE}`,
  ...Object.values(TESSERACT_LANGUAGES)
    .flat()
    .map(
      code =>
        `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`,
    ),
];

function serve({ middlewares }: { middlewares: Connect.Server }) {
  middlewares.use(TEXT_READER_PATH, ({ url }, response, next) => {
    const file = PACKAGED_FILES.find(path => url === `/${basename(path)}`);
    if (!file) return next();
    response.setHeader(
      'Content-Type',
      file.endsWith('.js') ? 'text/javascript' : 'application/gzip',
    );
    createReadStream(resolve(file)).on('error', next).pipe(response);
  });
}

/** Serves tesseract.js from its packages, so it asks no other host and a build copies nothing. */
export const serveTextReader: Plugin = {
  name: 'serve-text-reader',
  configureServer: serve,
  configurePreviewServer: serve,
};
