import {
  samplePhotoQuestion,
  samplePlan,
  sampleReflection,
  sampleTranslation,
  storeSamples,
} from '../../../dev/samples';
import {
  liveJourney,
  resumeRoute,
  routeJobKey,
} from '../../actions/generation';
import { isConsistent } from '../../domain/backup/consistency';
import { canResume } from '../../domain/status';
import { readLibraryRows } from '../../storage/libraryRows';
import { pathsOf } from '../../storage/photoFiles';
import { WHOLE_PHOTO } from './ledger';
import { FAULT_MOVES, LIBRARY_MOVES } from './phoneMoves';
import { RECORD_MOVES } from './recordMoves';
import { ROUTE_MOVES } from './routeMoves';
import { createWorld } from './world';

const ACTIONS = { ...ROUTE_MOVES, ...RECORD_MOVES, ...LIBRARY_MOVES };
export const MOVE_NAMES = Object.keys({ ...ACTIONS, ...FAULT_MOVES });

/** What the learner taps on, counted from the newest. It may be gone when its turn comes. */
function targets({ ledger: { rows }, open, backups }, { amount, coin }) {
  const pick = list => list.at(-1 - (amount % list.length));
  const asItems = (kind, list) => list.map(row => ({ ...row, kind }));
  return {
    amount,
    coin,
    journey: pick(rows.journeys),
    journeyId: pick([{ id: null }, ...rows.journeys]).id,
    day: pick(rows.days),
    stop: pick(rows.stops),
    note: pick(rows.reflections),
    translation: pick(rows.translations),
    photo: pick(rows.photoQuestions),
    keptPhoto: pick(rows.photoQuestions.filter(({ answer }) => !answer)),
    item: pick([
      ...asItems('reflection', rows.reflections),
      ...asItems('translation', rows.translations),
      ...asItems('photo', rows.photoQuestions),
    ]),
    editor: pick(open.editors),
    shot: pick(open.shots),
    unsavedShot: pick(open.shots.filter(shot => shot.isAt('unsaved'))),
    backup: pick(backups),
  };
}

/** A journey with one of everything, and a backup of it. */
async function moveIn(world) {
  await world.relaunch();
  await world.advance();
  const plan = samplePlan({ days: 1 });
  const journeyId = plan.journey.id;
  const photo = samplePhotoQuestion({ journeyId, answer: null });
  for (const [path, content] of Object.entries(WHOLE_PHOTO))
    await world.hardware.files.write(photo[path], Buffer.from(content));
  await world.finish(
    storeSamples(world.app, plan, {
      reflections: [sampleReflection({ journeyId })],
      translations: [sampleTranslation({ journeyId })],
      photoQuestions: [photo],
    }),
  );
  await world.finish(LIBRARY_MOVES.backUp(world));
}

function expectOnlyFilesInUse({ hardware, ledger }, folder = '') {
  const paths = [...hardware.files.contents.keys()];
  expect(new Set(paths.filter(path => path.startsWith(folder)))).toEqual(
    new Set(pathsOf(ledger.rows.photoQuestions)),
  );
}

/** Once the faults end, all that is unfinished can be finished, with no restart. */
async function expectRecovery(world) {
  const { app, open, phone } = world;
  await world.advance();
  phone.failWrites(0, 0);
  phone.failNextArrival(null);
  expect(open.actions.size).toBe(0);

  for (const editor of open.editors)
    expect(await world.finish(editor.flush())).toBe(true);
  for (const shot of open.shots) {
    await world.finish(shot.keep());
    expect(shot.isAt('saved', 'dropped')).toBe(true);
  }
  const { journeys } = await world.finish(readLibraryRows(app.db));
  for (const journey of journeys) {
    const job = app.jobs.statuses.getState()[routeJobKey(journey.id)];
    const shown = liveJourney(journey, job);
    expect(shown.status).not.toBe('generating');
    if (canResume(shown)) await world.finish(resumeRoute(app, journey.id));
  }
  if (!phone.hasFailedAWrite()) expectOnlyFilesInUse(world, 'photos');
}

async function expectCleanRelaunch(world) {
  const settingsShown = world.app.settings.getState();
  await world.relaunch();
  const library = await world.finish(readLibraryRows(world.app.db));
  expect(world.app.settings.getState()).toEqual(settingsShown);
  expect(isConsistent(library)).toBe(true);
  for (const { status, routeComplete } of library.journeys) {
    expect(['active', 'completed']).toContain(status);
    expect(routeComplete).toBe(true);
  }
  expectOnlyFilesInUse(world);
}

/** Makes each move, and takes its number of steps before the next. */
export async function play(scenario) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const world = createWorld(scenario);
  try {
    await moveIn(world);
    for (const move of scenario.moves) {
      const chosen = targets(world, move);
      if (move.name in ACTIONS) world.start(ACTIONS[move.name](world, chosen));
      else await FAULT_MOVES[move.name](world, chosen);
      await world.advance(move.steps);
    }
    await expectRecovery(world);
    await expectCleanRelaunch(world);
  } finally {
    jest.useRealTimers();
    await world.hardware.sql.destroy();
  }
}
