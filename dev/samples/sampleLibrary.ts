import type { Language } from '@temavia/contract';
import { stopPhotoSweep } from '../../src/actions/photoFiles';
import type { Runtime } from '../../src/actions/runtime';
import { addDays, deviceToday } from '../../src/domain/dates';
import type { Journey } from '../../src/domain/entities';
import { journeyTable } from '../../src/storage/tables';
import type { Localized } from '../content/localized';
import { drawSign } from './drawSign';
import { samplePlan } from './entities';
import { NOTES, SIGNS, TOPICS } from './fieldwork';
import { notebookFor } from './notebook';
import { reportOn } from './reportOn';
import { storeSamples, type SampleRows } from './storeSamples';

type SampleJourney = SampleRows & { journey: Journey };

interface Trip {
  city: string;
  topic: Localized;
  days: number;
  daysAgo: number;
  visited: number;
}

function planOf({ city, topic, days, daysAgo, visited }: Trip, lang: Language) {
  const midnight = (ago: number) =>
    `${addDays(deviceToday(), -ago)}T00:00:00.000Z`;
  return samplePlan(
    {
      id: `sample-${city.toLowerCase()}`,
      city,
      topic: topic[lang],
      nativeLang: lang,
      days,
      startDate: addDays(deviceToday(), -daysAgo),
      createdAt: midnight(Math.abs(daysAgo) + 14),
      lastOpenedAt: midnight(Math.abs(daysAgo)),
    },
    visited,
  );
}

const kyotoPlan = (lang: Language) =>
  planOf(
    { city: 'Kyoto', topic: TOPICS.planning, days: 3, daysAgo: 1, visited: 4 },
    lang,
  );

function kyoto(lang: Language): SampleJourney {
  const plan = kyotoPlan(lang);
  const { reflection, note, conversation, photo } = notebookFor(plan);
  return {
    ...plan,
    reflections: [note(1, NOTES.moat), reflection(0, NOTES.grid)],
    translations: [
      ...conversation(0, 10, [
        ['heard', 'Are you looking for something?'],
        ['said', 'I am looking for old maps of the city.'],
        ['starred', 'May I see the original?'],
      ]),
      ...conversation(0, 14, [
        ['starred', 'Is this channel still in use?'],
        ['heard', 'Yes, it is still in use.'],
      ]),
    ],
    photoQuestions: [photo(3, SIGNS.biwaCanal)],
  };
}

/** Its stream was cut after four stops. */
function berlin(lang: Language): SampleJourney {
  const { journey, days, stops } = planOf(
    { city: 'Berlin', topic: TOPICS.memory, days: 3, daysAgo: -24, visited: 0 },
    lang,
  );
  return {
    journey,
    journeys: [{ ...journey, status: 'partial', routeComplete: false }],
    days,
    stops: stops.slice(0, 4),
  };
}

function amsterdam(lang: Language): SampleJourney {
  const plan = planOf(
    {
      city: 'Amsterdam',
      topic: TOPICS.water,
      days: 3,
      daysAgo: 96,
      visited: 9,
    },
    lang,
  );
  const { reflection, conversation, photo } = notebookFor(plan);
  const record = {
    reflections: [NOTES.piles, NOTES.canals, NOTES.sluices].map(
      (body, dayIndex) => reflection(dayIndex, body),
    ),
    translations: conversation(1, 13, [
      ['starred', 'Who built this bridge?'],
      ['said', 'Could you speak more slowly?'],
    ]),
    photoQuestions: [photo(2, SIGNS.datum)],
  };
  return { ...plan, ...record, reports: [reportOn(plan, record)] };
}

function paris(lang: Language): SampleJourney {
  const plan = planOf(
    {
      city: 'Paris',
      topic: TOPICS.revolution,
      days: 2,
      daysAgo: 420,
      visited: 6,
    },
    lang,
  );
  const { reflection, note, conversation, photo } = notebookFor(plan);
  const record = {
    reflections: [reflection(0, NOTES.souvenirs), note(4, NOTES.windows)],
    translations: conversation(0, 11, [
      ['starred', 'Where is the archive?'],
      ['said', 'May I take a photo?'],
      ['said', 'Thank you.'],
    ]),
    photoQuestions: [photo(4, SIGNS.pantheon)],
  };
  return { ...plan, ...record, reports: [reportOn(plan, record)] };
}

/** Phrases looked up at home, before Kyoto. */
function unfiled(lang: Language): SampleRows {
  const { conversation } = notebookFor(kyotoPlan(lang));
  return {
    translations: [
      ...conversation(-20, 19, [['starred', 'Do I need a reservation?']]),
      ...conversation(-18, 21, [
        ['said', 'Hello.'],
        ['said', 'When was this built?'],
      ]),
    ].map((item, index) => ({
      ...item,
      id: `sample-unfiled-${index}`,
      journeyId: null,
    })),
  };
}

const [PHOTO_WIDTH, THUMBNAIL_WIDTH] = [1200, 320];

/**
 * Adds whichever of four model-written journeys are missing, in the answer language:
 * `sample-kyoto`, `sample-berlin`, `sample-amsterdam` and `sample-paris`.
 * Outside a browser, hand in another `drawPhoto`.
 */
export async function seedSampleLibrary(
  app: Runtime,
  drawPhoto = drawSign,
): Promise<void> {
  await stopPhotoSweep(app);
  const { files } = app.services;
  const { nativeLang } = app.settings.getState();
  const missing: SampleRows[] = [];

  for (const write of [kyoto, berlin, amsterdam, paris]) {
    const sample = write(nativeLang);
    if (await journeyTable.find(app.db, sample.journey.id)) continue;
    missing.push(sample);
    for (const photo of sample.photoQuestions ?? []) {
      const draw = (width: number) => drawPhoto(photo.ocrText, width);
      await files.write(photo.imagePath, await draw(PHOTO_WIDTH));
      await files.write(photo.thumbnailPath, await draw(THUMBNAIL_WIDTH));
    }
  }
  await storeSamples(app, ...missing, unfiled(nativeLang));
}
