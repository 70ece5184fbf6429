// Writes one small library as a database and as a backup, for later versions to prove themselves on.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import app from '../package.json' with { type: 'json' };
import { createPacer } from '../src/domain/pacer';
import { writeBackup } from '../src/storage/backup/writeBackup';
import { createDatabase } from '../src/storage/database';
import { readLibraryRows } from '../src/storage/libraryRows';
import { pathsOf } from '../src/storage/photoFiles';
import * as samples from './samples';
import { createMemoryFiles } from './testing/files';
import { createTestSql } from './testing/sql';

const FOLDER = `${import.meta.dirname}/../src/actions/backup/__tests__/fixtures/${app.version}`;

/** Every table, and each optional field both empty and filled. */
function smallLibrary(): samples.SampleRows[] {
  const whole = samples.samplePlan({ days: 1, reopened: true }, 1);
  const cut = samples.samplePlan({
    city: 'Seoul',
    topic: '水/治水: why?',
    nativeLang: 'ko',
    carriedQuestions: ['Who owns the lanes?'],
    status: 'partial',
    routeComplete: false,
  });
  const [stop] = whole.stops;
  if (!stop) throw new Error('The sample route has no stops');
  const { id: stopId, journeyId, dayId, placeName } = stop;
  const atStop = { journeyId, stopId, placeName };
  const note = samples.sampleReflection({ ...atStop, dayId });
  const photo = samples.samplePhotoQuestion(atStop);
  const ownStop = {
    id: 'own',
    order: 3,
    placeName: 'Tea house',
    lat: null,
    lon: null,
  };
  const prompt = whole.days[0]?.reflectionPrompts[0];

  return [
    whole,
    { ...cut, days: cut.days.slice(0, 1), stops: cut.stops.slice(0, 1) },
    {
      stops: [{ ...stop, ...ownStop, addedByLearner: true }],
      reflections: [
        note,
        samples.sampleReflection({ journeyId, dayId, prompt }),
        samples.sampleReflection({ body: '𠮷田 수로 é\n"', excess: ' more' }),
      ],
      translations: [
        samples.sampleTranslation({ journeyId, saved: true, input: 'voice' }),
        samples.sampleTranslation(),
      ],
      photoQuestions: [
        photo,
        { ...photo, id: 'follow-up', question: 'Who paid for it?' },
        samples.samplePhotoQuestion({ answer: null }),
      ],
      reports: [samples.sampleReport({ journeyId, evidence: [[note.id]] })],
    },
  ];
}

const [sql, files] = [createTestSql(), createMemoryFiles()];
const db = createDatabase(sql);
await db.open();
await samples.storeSamples({ db }, ...smallLibrary());
const library = await readLibraryRows(db);
for (const [index, path] of pathsOf(library.photoQuestions).entries()) {
  const picture = sharp({
    create: { width: 8 + index, height: 8, channels: 3, background: 'teal' },
  });
  await files.write(path, await picture.jpeg().toBuffer());
}
const pacer = createPacer(new AbortController().signal, () => {});
await writeBackup(files, 'scratch/backup.zip', library, pacer);

await mkdir(FOLDER, { recursive: true });
await writeFile(`${FOLDER}/backup.zip`, await files.read('scratch/backup.zip'));
await writeFile(`${FOLDER}/temavia.db`, sql.asFile());
