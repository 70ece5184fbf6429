import {
  samplePhotoQuestion,
  samplePlan,
  sampleReport,
  storeSamples,
} from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { eraseAll } from '../../actions/erase';
import { resumeRoute } from '../../actions/generation';
import { deleteJourney } from '../../actions/journeys';
import { askFollowUp, askKeptPhoto } from '../../actions/photoQuestions';
import { createShot } from '../../actions/photoShot';
import { generateReport } from '../../actions/report';
import { takeSpokenTurn } from '../../actions/spokenTurn';
import { translateText } from '../../actions/translation';
import { newId } from '../../domain/ids';
import { createLatch } from '../../domain/latch';
import { readLibraryRows } from '../../storage/libraryRows';

const turnFor = journeyId =>
  ({ id: newId(), pair: { source: 'en', target: 'ja' }, journeyId }) as const;

/** Each way to make one of the four AI calls: its tap, and what one answer adds. */
const CALLS = [
  {
    name: 'a route',
    tap: ({ app, journeyId }) => resumeRoute(app, journeyId),
    adds: { stops: 4 },
  },
  {
    name: 'a typed translation',
    tap: ({ app, journeyId }) =>
      translateText(app, turnFor(journeyId), 'Hello.'),
    adds: { translations: 1 },
  },
  {
    name: 'a spoken translation',
    tap({ app, journeyId }) {
      const finished = createLatch();
      const speaker = { finished, onListening: finished.open, onWords() {} };
      return takeSpokenTurn(app, turnFor(journeyId), speaker);
    },
    adds: { translations: 1 },
  },
  {
    name: 'an unsent photo',
    tap: ({ shot }) => shot.retry().then(shot.state.getState),
    adds: { photoQuestions: 1 },
  },
  {
    name: 'a kept photo',
    tap: ({ app, photo }) => askKeptPhoto(app, photo.id),
    adds: { photoQuestions: 1 },
  },
  {
    name: 'a follow-up',
    tap: ({ app, photo }) => askFollowUp(app, photo, 'Who built it?'),
    adds: { photoQuestions: 1 },
  },
  {
    name: 'a report',
    tap: ({ app, journeyId }) => generateReport(app, journeyId),
    adds: { reports: 1 },
  },
];

/** Everything stored, less the time at which a journey was last touched. */
async function rowsOf({ db }) {
  const { journeys, ...rest } = await readLibraryRows(db);
  return {
    ...rest,
    journeys: journeys.map(row => ({ ...row, updatedAt: '' })),
  };
}

describe.each(CALLS)('while $name is asked for', ({ tap, adds }) => {
  let scene, before, asking;

  beforeEach(async () => {
    const { app, services } = await launchTestApp();
    const plan = samplePlan({ status: 'partial', routeComplete: false });
    const journeyId = plan.journey.id;
    const photo = samplePhotoQuestion({ journeyId, answer: null });
    await storeSamples(app, {
      ...plan,
      stops: plan.stops.slice(0, 2),
      photoQuestions: [photo],
      reports: [sampleReport({ journeyId })],
    });
    const shot = createShot(app, photo);
    services.network.setOnline(false);
    await shot.take(services.camera);
    services.network.setOnline(true);
    scene = { ...services, app, journeyId, photo, shot };
    before = await rowsOf(app);

    services.api.setFaults({ hold: true });
    asking = tap(scene);
    while (services.api.calls.length === 0)
      await new Promise(resolve => setTimeout(resolve));
  });

  function letTheReplyCome() {
    scene.api.setFaults({ hold: false });
    return asking;
  }

  test('a second tap asks and stores nothing more', async () => {
    await Promise.all([tap(scene), letTheReplyCome()]);
    expect(scene.api.calls).toHaveLength(1);
    const after = await rowsOf(scene.app);
    for (const [table, count] of Object.entries(adds)) {
      const isNew = row =>
        !JSON.stringify(before[table]).includes(JSON.stringify(row));
      expect(after[table].filter(isNew)).toHaveLength(count);
    }
  });

  test('going offline says so, changes nothing and asks nothing later', async () => {
    scene.network.setOnline(false);
    scene.network.setOnline(true);
    expect((await letTheReplyCome()).failure).toBe('offline');
    expect(await rowsOf(scene.app)).toEqual(before);
    expect(scene.api.calls).toMatchObject([{ aborted: true }]);
  });

  test.each([
    ['deleting the journey', deleteJourney],
    ['erasing', eraseAll],
  ])('%s aborts it quietly and leaves nothing', async (_, remove) => {
    await remove(scene.app, scene.journeyId);
    expect((await letTheReplyCome()).failure).toBeNull();
    expect(scene.api.calls).toMatchObject([{ aborted: true }]);
    expect(Object.values(await rowsOf(scene.app)).flat()).toEqual([]);
    if (scene.shot.isAt('unsaved')) await scene.shot.discard();
    expect([...scene.files.contents.keys()]).toEqual([]);
  });
});
