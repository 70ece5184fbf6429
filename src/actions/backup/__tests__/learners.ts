import { samplePlan, storeSamples } from '../../../../dev/samples';
import { launchTestApp } from '../../../../dev/testing/launchTestApp';
import { readJourneyPlan } from '../../../storage/journeys';
import { readReflectionPage } from '../../../storage/reflections';
import { resumeRoute } from '../../generation';
import { openReflectionDraft } from '../../reflectionDraft';
import { addOwnStop, moveStop, removeStop, setVisited } from '../../stops';
import { backupOf, restoreOn } from './phones';

export const JOURNEY = 'shared';

/** A phone and what its owner can do to the journey. Indexes wrap around. */
async function learnerWith(rows) {
  const phone = await launchTestApp();
  const { app, services } = phone;
  await storeSamples(app, rows);

  const plan = () => readJourneyPlan(app.db, JOURNEY);
  const on = (kind, act) => async (index, detail?) => {
    const held = (await plan())[kind];
    return held.length > 0 && act(held[index % held.length], detail);
  };
  async function write(target, text) {
    const page = await readReflectionPage(app.db, target);
    const draft = openReflectionDraft(app, page);
    draft.type(text);
    await draft.flush();
    return target;
  }

  return {
    ...phone,
    plan,
    takeFrom: async other => restoreOn(phone, await backupOf(other)),
    resume(cutAfterStops = null) {
      services.api.setFaults({ cutAfterStops });
      return resumeRoute(app, JOURNEY);
    },
    tick: on('stops', stop => setVisited(app, stop, !stop.visited)),
    move: on('stops', (stop, step) => moveStop(app, stop, step)),
    remove: on('stops', stop => removeStop(app, stop)),
    add: on('days', (day, name) => addOwnStop(app, day, name)),
    note: on('stops', (stop, text) => write({ stopId: stop.id }, text)),
    answer: on('days', (day, text) =>
      write({ dayId: day.id, prompt: day.reflectionPrompts[0] }, text),
    ),
  };
}

/** Both hold the same two-day journey of six stops, or as much of it as has arrived. */
export async function twoLearners(arrived?: { days: number; stops: number }) {
  const { journeys, days, stops } = samplePlan({
    id: JOURNEY,
    ...(arrived && { status: 'partial', routeComplete: false }),
  });
  const rows = {
    journeys,
    days: days.slice(0, arrived?.days),
    stops: stops.slice(0, arrived?.stops),
  };
  return [await learnerWith(rows), await learnerWith(rows)];
}
