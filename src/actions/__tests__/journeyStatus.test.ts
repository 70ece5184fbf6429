import {
  samplePlan,
  sampleReflection,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { currentStatus } from '../../domain/status';
import { readJourneyPlan } from '../../storage/journeys';
import { readRecord } from '../../storage/record';
import { journeyTable } from '../../storage/tables';
import { resumeRoute } from '../generation';
import { markCompleted, reopenJourney } from '../journeyStatus';
import { moveStartDate } from '../startDate';

async function setUp(today: string, changes = {}) {
  const { app, services } = await launchTestApp();
  app.today.setState(today);
  const plan = samplePlan({ startDate: '2027-04-05', ...changes }, 2);
  await storeSamples(app, plan);
  const { id } = plan.journey;
  const statusOn = async (date = today) =>
    currentStatus(await journeyTable.find(app.db, id), date);
  return { app, services, plan, id, statusOn };
}

test('moving 6 stops, 2 ticks and a note by a week keeps them all', async () => {
  const { app, plan, id } = await setUp('2027-04-01');
  const note = sampleReflection({ journeyId: id, stopId: plan.stops[0].id });
  await storeSamples(app, { reflections: [note] });

  await moveStartDate(app, id, '2027-04-12');

  expect(await readJourneyPlan(app.db, id)).toMatchObject({
    journey: { startDate: '2027-04-12' },
    days: plan.days,
    stops: plan.stops,
  });
  expect(await readRecord(app.db, id)).toMatchObject([note]);
});

test('reopened during the trip, a journey still completes after its last day', async () => {
  const { app, id, statusOn } = await setUp('2027-04-06');
  await markCompleted(app, id);
  expect(await statusOn()).toBe('completed');
  await reopenJourney(app, id);
  expect(await statusOn()).toBe('active');
  expect(await statusOn('2027-04-07')).toBe('completed');
});

test('a past journey stays reopened until it is given new dates', async () => {
  const { app, id, statusOn } = await setUp('2027-05-01');
  await reopenJourney(app, id);
  await moveStartDate(app, id, '2027-04-12');
  expect(await statusOn()).toBe('active');

  await moveStartDate(app, id, '2027-06-01');
  expect(await statusOn('2027-06-02')).toBe('active');
  expect(await statusOn('2027-06-03')).toBe('completed');
});

test('Mark completed stops a running route, and Reopen leaves it partial', async () => {
  const { app, services, id, statusOn } = await setUp('2027-04-05', {
    status: 'partial',
    routeComplete: false,
  });
  services.api.setFaults({ hold: true });
  const running = resumeRoute(app, id);

  await markCompleted(app, id);
  expect(await running).toEqual({ ok: false, failure: null });
  expect(await statusOn()).toBe('completed');
  await reopenJourney(app, id);
  expect(await statusOn()).toBe('partial');
});
