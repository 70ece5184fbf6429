import { backUp } from '../../actions/backup/backUp';
import { restore } from '../../actions/backup/restore';
import { eraseAll } from '../../actions/erase';
import { changeSettings, SETTINGS_KEY } from '../../actions/settings';

/** The merge's own tests hold its rules for routes. Of the record, it takes nothing away. */
function mayRestore({ table, row, column, next, gone }) {
  if (gone) return ['days', 'stops', 'reports'].includes(table);
  return column === 'body' ? next.updatedAt > row.updatedAt : !row[column];
}

export const LIBRARY_MOVES = {
  async backUp({ app, hardware, backups }) {
    const outcome = await backUp(app);
    if (outcome.ok) backups.push(hardware.files.contents.get(outcome.value));
    return outcome;
  },

  restore: ({ app, ledger }, { backup }) =>
    backup &&
    ledger.allowing(mayRestore, () =>
      restore(app, {
        bytes: backup.length,
        saveAs: path => app.services.files.write(path, backup),
      }),
    ),

  changeSettings: ({ app, unique }, { coin }) =>
    changeSettings(
      app,
      coin
        ? { toldLanguageMissing: [unique('Country')] }
        : { onboarded: !app.settings.getState().onboarded },
    ),
};

/** The learner waits for Erase all, and asks again if it fails or is killed unmarked. */
async function erase(world, { amount, coin: isKilled }) {
  const { hardware, ledger, open, phone } = world;
  // Settings cannot be reached until each editor has saved, or its text has been given up.
  const { editors } = open;
  Object.assign(open, { editors: [], shots: [] });
  for (const editor of editors) {
    await world.finish(editor.flush());
    editor.discard();
  }

  let isErased = false;
  world.isErasing = true;
  world.start(eraseAll(world.app).then(() => (isErased = true)));
  await world.advance(isKilled ? amount : Infinity);
  if (isKilled) {
    const keys = [...hardware.keyValues.values.keys()];
    isErased ||= keys.some(key => key !== SETTINGS_KEY);
    await world.relaunch();
  }
  if (!isErased) {
    phone.failWrites(0, 0);
    await world.finish(eraseAll(world.app));
  }
  world.isErasing = false;
  expect([
    ...Object.values(ledger.rows).flat(),
    ...hardware.files.contents.keys(),
    ...hardware.keyValues.values.keys(),
  ]).toEqual([]);
}

/** No other move is made until one of these has ended. */
export const FAULT_MOVES = {
  failAWrite: ({ phone }, { amount }) => phone.failWrites(amount % 4, 1),
  fillDisk: ({ phone }, { amount }) => phone.failWrites(amount, 5),
  cutOrRefuse: ({ phone }, { coin }) =>
    phone.failNextArrival(coin ? 'offline' : 'refused'),
  dropConnection({ app }) {
    app.online.setState(false);
    app.online.setState(true);
  },
  kill: world => world.relaunch(),
  erase,
};
