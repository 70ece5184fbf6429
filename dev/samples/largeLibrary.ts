import { LANGUAGES, LIMITS, PROFILES } from '@temavia/contract';
import { toByteArray } from 'base64-js';
import { stopPhotoSweep } from '../../src/actions/photoFiles';
import type { Runtime } from '../../src/actions/runtime';
import { addDays, deviceToday } from '../../src/domain/dates';
import type { JourneyPlan } from '../../src/domain/entities';
import { readJourneyHeadlines } from '../../src/storage/journeys';
import { pathsOf } from '../../src/storage/photoFiles';
import { SAMPLE_CITIES } from '../content/cities/sampleCities';
import { paragraph } from '../content/localized';
import { PHRASEBOOK } from '../content/phrasebook';
import {
  samplePhotoQuestion,
  samplePlan,
  sampleReflection,
  sampleTranslation,
} from './entities';
import {
  answerAbout,
  capturedAt,
  exchangeOf,
  spokenLanguage,
} from './fieldItems';
import { NOTES, SIGNS, TOPICS } from './fieldwork';
import { reportOn } from './reportOn';
import { storeSamples, type SampleRows } from './storeSamples';

const GREY_JPEG = toByteArray(
  '/9j/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////2wBDAVVaWnhpeOuCguv/////////////////////////////////////////////////////////////////////////wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAL/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAH/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCAFH//2Q==',
);
const JOURNEYS_PER_COMMIT = 25;

function seededChance(seed: number) {
  let state = seed;
  /** A whole number from 0 up to, but not including, `limit`. */
  function below(limit: number) {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }
  const pick = <Item>(items: readonly Item[]) =>
    items[below(items.length)] as Item;
  return { below, pick };
}
type Chance = ReturnType<typeof seededChance>;

function planNumber(index: number, { below, pick }: Chance) {
  const nativeLang = index === 0 ? 'en' : pick(LANGUAGES);
  const days = index === 0 ? 3 : 1 + below(LIMITS.maxDays);
  const isPast = index > 1;
  const startDate = addDays(deviceToday(), (isPast ? -8 : 30) * index);
  const planned = `${addDays(deviceToday(), -8 * index)}T00:00:00.000Z`;
  return samplePlan(
    {
      id: `large-${index}`,
      city: pick(SAMPLE_CITIES).names.en,
      topic: pick(Object.values(TOPICS))[nativeLang],
      profile: pick(PROFILES),
      nativeLang,
      days,
      startDate,
      createdAt: planned,
      updatedAt: planned,
      lastOpenedAt: planned,
    },
    isPast ? days * 2 + below(days * 2) : 0,
  );
}

/** Three notes and six translations to each photo question. */
function recordOf(
  { journey, stops }: JourneyPlan,
  itemCount: number,
  { below, pick }: Chance,
) {
  const { nativeLang } = journey;
  const some = <Item>(count: number, make: () => Item) =>
    Array.from({ length: count }, make);
  const captured = () => ({
    journeyId: journey.id,
    ...capturedAt(journey, (below(journey.days) * 24 + 9) * 60 + below(540)),
  });
  const photoCount = Math.round(itemCount * 0.1);
  const noteCount = Math.round(itemCount * 0.3);

  return {
    reflections: some(noteCount, () => {
      const { id, dayId, placeName, questions, whyItMatters } = pick(stops);
      const times = captured();
      const sentences = [
        pick(Object.values(NOTES))[nativeLang],
        pick(questions),
        whyItMatters,
      ];
      return sampleReflection({
        ...times,
        ...(below(2) === 0 && { stopId: id, dayId, placeName }),
        updatedAt: times.createdAt,
        body: paragraph(sentences.slice(0, 1 + below(3)), nativeLang),
      });
    }),
    translations: some(itemCount - noteCount - photoCount, () =>
      sampleTranslation({
        ...captured(),
        ...exchangeOf(pick(PHRASEBOOK), nativeLang, spokenLanguage(journey)),
        input: pick(['text', 'voice']),
        saved: below(5) === 0,
      }),
    ),
    photoQuestions: some(photoCount, () =>
      samplePhotoQuestion({
        ...captured(),
        ...answerAbout(pick(Object.values(SIGNS)), nativeLang),
      }),
    ),
  };
}

interface LibrarySize {
  journeys: number;
  recordItems: number;
  /** The content of every photo and thumbnail. Null writes no files, which is much quicker. */
  photo?: Uint8Array | null;
}

/**
 * Years of journeys in six languages, with the same texts on every run and the record
 * spread evenly. `large-0` starts today, `large-1` is coming, and the rest are past.
 * Journeys that are there already are left as they are.
 */
export async function seedLargeLibrary(
  app: Runtime,
  { journeys, recordItems, photo = GREY_JPEG }: LibrarySize,
): Promise<void> {
  await stopPhotoSweep(app);
  const chance = seededChance(794);
  const itemsBefore = (index: number) =>
    Math.round((recordItems * index) / journeys);
  const held = new Set(
    (await readJourneyHeadlines(app.db)).map(({ id }) => id),
  );
  let waiting: SampleRows[] = [];

  for (let index = 0; index < journeys; index++) {
    const plan = planNumber(index, chance);
    const itemCount = itemsBefore(index + 1) - itemsBefore(index);
    const record = recordOf(plan, itemCount, chance);
    if (held.has(plan.journey.id)) continue;
    const hasReport = index > 1 && index % 4 > 0 && itemCount > 1;
    const reports = hasReport ? [reportOn(plan, record)] : [];
    waiting.push({ ...plan, ...record, reports });

    if (photo) {
      await Promise.all(
        pathsOf(record.photoQuestions).map(path =>
          app.services.files.write(path, photo),
        ),
      );
    }
    if (waiting.length === JOURNEYS_PER_COMMIT) {
      await storeSamples(app, ...waiting);
      waiting = [];
    }
  }
  await storeSamples(app, ...waiting);
}
