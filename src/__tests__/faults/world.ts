import { createTestServices } from '../../../dev/testing/services';
import { createTestSql } from '../../../dev/testing/sql';
import { createSteppedPhone } from '../../../dev/testing/steppedPhone';
import { launch } from '../../actions/launch';
import { sweepPhotos } from '../../actions/photoFiles';
import { createRuntime } from '../../actions/runtime';
import { createLedger } from './ledger';

const STEP_MS = 20;
const PLANNED_FAILURES = ['storageFull', 'offline', 'refused'];

/** One learner's phone, with the app on it and the ledger watching. It needs fake timers. */
export function createWorld({ foreignKeys, laneChoices }) {
  const sql = createTestSql({ foreignKeys });
  const hardware = { ...createTestServices(), sql };
  const ledger = createLedger(hardware);
  // The app catches what its storage throws, so findings wait here for the next step.
  const findings = [];
  const report = finding => void findings.push(finding);
  const phone = createSteppedPhone({
    ...hardware,
    sql: {
      ...sql,
      async write(statements) {
        await sql.write(statements);
        await ledger.checkCommit(statements).catch(report);
      },
      destroy: () => sql.destroy().then(ledger.forgetRows),
    },
  });
  let [stepsTaken, names] = [0, 0];

  const isPlanned = reason =>
    PLANNED_FAILURES.includes(reason) ||
    (world.isErasing && reason === 'storageFailed');

  const world = {
    hardware,
    phone,
    ledger,
    report,
    app: null,
    /** What the process holds in memory, and loses when it is killed. */
    open: null,
    backups: [],
    /** An erase removes the photos even when the database will not go. */
    isErasing: false,
    unique: word => `${word} ${++names}`,

    /** Leaves an action running. It may fail only in a way that the test has arranged. */
    start(action) {
      const { actions } = world.open;
      const running = Promise.resolve(action)
        .then(outcome => {
          const reason = outcome?.problem ?? outcome?.failure;
          if (reason) throw Object.assign(new Error(reason), { reason });
        })
        .catch(error => isPlanned(error.reason) || report(error))
        .finally(() => actions.delete(running));
      actions.add(running);
    },

    async advance(steps = Infinity) {
      for (let left = steps; left > 0; left--) {
        const choice = laneChoices[stepsTaken++ % laneChoices.length];
        const tookOne = await phone.step(choice);
        if (findings.length > 0) throw findings[0];
        if (!tookOne) return;
        if (!world.isErasing) ledger.checkFiles();
        jest.advanceTimersByTime(STEP_MS);
      }
    },

    /** Steps until the action has ended. One that waits for nothing is stuck. */
    async finish(action) {
      let ended = false;
      void Promise.allSettled([action]).then(() => (ended = true));
      await world.advance();
      if (!ended) throw new Error('An action is stuck');
      return action;
    },

    /** Kills the app and launches it. After a failed launch, the learner frees space. */
    async relaunch() {
      ledger.licences.clear();
      world.open = { actions: new Set(), editors: [], shots: [] };
      const app = (world.app = createRuntime(phone.startProcess()));
      await world.finish(
        launch(app).catch(() => {
          phone.failWrites(0, 0);
          return launch(app);
        }),
      );
      world.start(sweepPhotos(app));
    },
  };
  return world;
}
