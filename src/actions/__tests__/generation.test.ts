import { findSampleCity } from '../../../dev/sampleGazetteer';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { Failure } from '../../domain/failure';
import { readJourneyPlan } from '../../storage/journeys';
import { stopTable } from '../../storage/tables';
import { resumeRoute, routeJobKey, startJourney } from '../generation';
import { deleteJourney } from '../journeys';
import { changeSettings } from '../settings';

const draft = {
  city: findSampleCity('Kyoto', 'en'),
  topic: 'urban planning',
  days: 2,
  startDate: '2099-04-05',
  profile: 'creator' as const,
  carriedQuestions: ['Who owns the lanes?'],
};

async function start(faults = {}, prepare = _services => {}) {
  const { app, services } = await launchTestApp();
  services.api.setFaults(faults);
  prepare(services);
  const { journeyId, finished } = await startJourney(app, draft);
  const plan = () => readJourneyPlan(app.db, journeyId);
  async function untilStops(count) {
    while ((await plan()).stops.length < count)
      await new Promise(resolve => setTimeout(resolve, 1));
  }
  return { app, services, journeyId, finished, plan, untilStops };
}

test('a whole stream makes the journey active', async () => {
  const { finished, plan } = await start();
  await finished;
  const { journey, days, stops } = await plan();
  expect(journey).toMatchObject({
    city: 'Kyoto',
    status: 'active',
    routeComplete: true,
  });
  expect([days.length, stops.length]).toEqual([2, 6]);
});

test("Resume sends what is held and the stored choices, not today's settings", async () => {
  const { app, services, journeyId, finished, plan } = await start({
    cutAfterStops: 4,
  });
  await finished;
  expect((await plan()).journey.status).toBe('partial');
  await changeSettings(app, { nativeLang: 'de', profile: 'student' });
  services.api.setFaults({ cutAfterStops: null });

  await Promise.all([resumeRoute(app, journeyId), resumeRoute(app, journeyId)]);

  expect(services.api.calls).toHaveLength(2);
  expect(services.api.calls[1].request).toMatchObject({
    nativeLang: 'en',
    profile: 'creator',
    openQuestions: draft.carriedQuestions,
    held: [{ stopOrders: [0, 1, 2] }, { stopOrders: [0] }],
  });
  expect((await plan()).stops).toHaveLength(6);
});

test.each([
  [{ refuse: true }, 'refused'],
  [{ offline: true }, 'offline'],
])(
  'a failure before the first event (%j) leaves no journey and returns the form',
  async (faults, failure) => {
    const { app, finished, plan } = await start(faults);
    await finished;
    expect(await plan()).toBeNull();
    expect(app.transient.getState().returnedDraft).toMatchObject({
      draft,
      failure,
    });
  },
);

test.each([false, true])(
  'a refusal in mid-route keeps the journey only if it was ticked (%s)',
  async ticked => {
    let refuse;
    const { app, finished, plan, untilStops } = await start(
      { holdAfterStops: 2 },
      ({ api }) => {
        const { streamRoute } = api;
        api.streamRoute = (...args) =>
          Promise.race([
            streamRoute(...args),
            new Promise((_, reject) => (refuse = reject)),
          ]);
      },
    );
    await untilStops(2);
    await app.db.write([
      stopTable.update((await plan()).stops[0].id, { visited: ticked }),
    ]);
    refuse(new Failure('refused'));
    await finished;
    expect((await plan())?.journey.status).toBe(ticked ? 'partial' : undefined);
  },
);

test('a refused Resume keeps what was held', async () => {
  const { app, services, journeyId, finished, plan } = await start({
    cutAfterStops: 2,
  });
  await finished;
  services.api.setFaults({ refuse: true });
  expect(await resumeRoute(app, journeyId)).toEqual({
    ok: false,
    failure: 'refused',
  });
  expect((await plan()).stops).toHaveLength(2);
});

test('going offline ends the stream at once, and coming back resumes nothing', async () => {
  const { app, services, journeyId, finished, plan, untilStops } = await start({
    holdAfterStops: 2,
  });
  await untilStops(2);
  services.network.setOnline(false);
  await finished;
  services.network.setOnline(true);

  expect((await plan()).journey.status).toBe('partial');
  expect(app.jobs.statuses.getState()[routeJobKey(journeyId)].failure).toBe(
    'offline',
  );
  expect(services.api.calls).toHaveLength(1);
});

test('killed after two stops, the app restarts partial and calls nothing', async () => {
  const { services, plan, untilStops } = await start({ holdAfterStops: 2 });
  await untilStops(2);
  await launchTestApp(services);
  const { journey, stops } = await plan();
  expect([journey.status, stops.length, services.api.calls.length]).toEqual([
    'partial',
    2,
    1,
  ]);
});

test('deleting a generating journey stops it, and nothing is written later', async () => {
  const { app, services, journeyId, finished, untilStops } = await start({
    holdAfterStops: 2,
  });
  await untilStops(2);
  await deleteJourney(app, journeyId);
  services.api.setFaults({ holdAfterStops: null });
  await finished;
  expect(services.api.calls[0].aborted).toBe(true);
  expect(await app.db.read('SELECT id FROM stops')).toEqual([]);
  expect(app.transient.getState().returnedDraft).toBeNull();
});

test('a full disk stops the stream, says so and keeps what was stored', async () => {
  const { app, journeyId, finished, plan } = await start({}, ({ sql }) => {
    let stops = 0;
    sql.beforeStatement = statement => {
      if (statement.includes('INTO stops') && ++stops > 2)
        throw new Error('database or disk is full');
    };
  });
  await finished;
  expect(app.jobs.statuses.getState()[routeJobKey(journeyId)].failure).toBe(
    'storageFull',
  );
  expect((await plan()).stops).toHaveLength(2);
});
