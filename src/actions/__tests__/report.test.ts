import { reportRequestSchema } from '@temavia/contract';
import {
  samplePhotoQuestion,
  samplePlan,
  sampleReflection,
  sampleTranslation,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { hasRecordGrown } from '../../domain/report';
import { readStudy } from '../../storage/study';
import { deleteJourney } from '../journeys';
import { generateReport } from '../report';

async function journeyWith(rowsFor) {
  const { app, services } = await launchTestApp();
  const plan = samplePlan({ startDate: '2027-04-05' }, 1);
  const journeyId = plan.journey.id;
  await storeSamples(app, plan, rowsFor({ ...plan, journeyId }));
  return {
    app,
    api: services.api,
    plan,
    journeyId,
    study: () => readStudy(app.db, journeyId),
  };
}

const oneNote = ({ journeyId }) => ({
  reflections: [sampleReflection({ journeyId })],
});

test('each item is sent with the day that it is about', async () => {
  const { app, api, plan, journeyId } = await journeyWith(
    ({ journeyId, days, stops }) => ({
      reflections: [
        sampleReflection({
          journeyId,
          dayId: days[0].id,
          prompt: 'Why?',
          localTime: '2027-04-06T08:00',
          excess: 'draft',
        }),
      ],
      translations: [
        sampleTranslation({ journeyId, localTime: '2027-04-01T08:00' }),
      ],
      photoQuestions: [
        samplePhotoQuestion({ journeyId, stopId: stops[5].id, answer: null }),
      ],
    }),
  );
  await generateReport(app, journeyId);

  const { days, items } = reportRequestSchema.parse(api.calls[0].request);
  expect(days.map(day => day.visited)).toEqual([[plan.stops[0].placeName], []]);
  expect(
    items.map(({ kind, dayIndex, about }) => [kind, dayIndex, about]),
  ).toEqual([
    ['reflection', 0, 'Why?'],
    ['translation', null, undefined],
    ['photo', 1, 'What am I looking at?'],
  ]);
  expect(JSON.stringify(items)).not.toContain('draft');
});

test('of 320 long items the latest 200 are sent, and the report remembers the 320', async () => {
  const { app, api, journeyId, study } = await journeyWith(({ journeyId }) => ({
    reflections: Array.from({ length: 320 }, (_, n) =>
      sampleReflection({
        id: `n${n}`,
        journeyId,
        body: '𠮷'.repeat(5000),
        createdAt: new Date(n).toISOString(),
      }),
    ),
  }));
  await generateReport(app, journeyId);

  const { items } = reportRequestSchema.parse(api.calls[0].request);
  expect([items.length, items[0].id, items[199].id]).toEqual([
    200,
    'n120',
    'n319',
  ]);
  expect((await study()).report.recordSize).toBe(320);
});

test('an empty record calls no AI', async () => {
  const { app, api, journeyId } = await journeyWith(() => ({}));
  await generateReport(app, journeyId);
  expect(api.calls).toEqual([]);
});

test('the record has grown with a new item, and no longer after Regenerate', async () => {
  const { app, journeyId, study } = await journeyWith(oneNote);
  const hasGrown = () =>
    study().then(({ report, record }) => hasRecordGrown(report, record));
  await generateReport(app, journeyId);
  expect(await hasGrown()).toBe(false);
  await storeSamples(app, { translations: [sampleTranslation({ journeyId })] });
  expect(await hasGrown()).toBe(true);
  await generateReport(app, journeyId);
  expect(await hasGrown()).toBe(false);
});

test('deleting the journey cancels its report', async () => {
  const { app, api, journeyId } = await journeyWith(oneNote);
  api.setFaults({ hold: true });
  const outcome = generateReport(app, journeyId);
  await deleteJourney(app, journeyId);
  expect(await outcome).toEqual({ ok: false, failure: null });
  expect(await app.db.read('SELECT id FROM reports')).toEqual([]);
});
