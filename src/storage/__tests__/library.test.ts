import fc from 'fast-check';
import {
  sampleJourney,
  samplePlan,
  sampleTranslation,
  seedLargeLibrary,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { addDays } from '../../domain/dates';
import { timingOf } from '../../domain/library';
import { currentStatus } from '../../domain/status';
import { readLibrary } from '../library';

const TODAY = '2027-04-07';
const idsOf = library => library.entries.map(({ journey }) => journey.id);

test("today's journey leads, then the coming, the reopened and the completed", async () => {
  const { app } = await launchTestApp();
  const journeys = [
    { id: 'last day today', startDate: '2027-04-05', days: 3 },
    { id: 'tomorrow', startDate: '2027-04-08', status: 'partial' },
    { id: 'next year', startDate: '2028-01-01' },
    { id: 'reopened', startDate: '2020-01-01', reopened: true },
    { id: 'marked completed', startDate: TODAY, status: 'completed' },
    { id: 'ended yesterday', startDate: '2027-04-05', days: 2 },
    { id: 'last year', startDate: '2026-05-12' },
  ].map(sampleJourney);
  await storeSamples(app, { journeys: [...journeys].reverse() });

  expect(idsOf(await readLibrary(app.db, TODAY, 20))).toEqual(
    journeys.map(({ id }) => id),
  );
});

test('the order in SQL agrees with the status rules, and a page is its beginning', async () => {
  const anyJourney = fc.record({
    startDate: fc.integer({ min: -8, max: 3 }).map(n => addDays(TODAY, n)),
    days: fc.integer({ min: 1, max: 7 }),
    status: fc.constantFrom('generating', 'partial', 'active', 'completed'),
    reopened: fc.boolean(),
  });
  const groupOf = entry =>
    currentStatus(entry.journey, TODAY) === 'completed'
      ? 3
      : ['today', 'coming', 'past'].indexOf(timingOf(entry, TODAY).when);

  await fc.assert(
    fc.asyncProperty(fc.array(anyJourney, { minLength: 12 }), async facts => {
      const { app } = await launchTestApp();
      await storeSamples(app, { journeys: facts.map(sampleJourney) });
      const whole = await readLibrary(app.db, TODAY, facts.length);
      const groups = whole.entries.map(groupOf);

      expect(groups).toEqual([...groups].sort());
      expect(idsOf(await readLibrary(app.db, TODAY, 5))).toEqual(
        idsOf(whole).slice(0, 5),
      );
    }),
    { seed: 4, numRuns: 20 },
  );
});

test('a card gets its own stops in walking order, however they arrived', async () => {
  const { app } = await launchTestApp();
  const plan = samplePlan({ startDate: TODAY }, 2);
  await storeSamples(
    app,
    { ...plan, stops: [...plan.stops].reverse() },
    samplePlan({ city: 'Paris', startDate: '2026-01-01' }),
    { translations: [sampleTranslation()] },
  );

  expect(await readLibrary(app.db, TODAY, 1)).toMatchObject({
    entries: [
      {
        journey: plan.journey,
        stops: plan.stops.map(({ placeName, visited, lat }) => ({
          placeName,
          visited,
          lat,
        })),
      },
    ],
    journeyCount: 2,
    unfiledCount: 1,
  });
});

test('thirty cards take no more queries than one', async () => {
  const { app, services } = await launchTestApp();
  await seedLargeLibrary(app, { journeys: 30, recordItems: 90 });
  const read = jest.spyOn(services.sql, 'read');

  await readLibrary(app.db, TODAY, 1);
  const queriesForOne = read.mock.calls.length;
  read.mockClear();

  expect((await readLibrary(app.db, TODAY, 30)).entries).toHaveLength(30);
  expect(read).toHaveBeenCalledTimes(queriesForOne);
});
