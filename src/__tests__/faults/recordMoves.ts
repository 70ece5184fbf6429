import { askFollowUp, askKeptPhoto } from '../../actions/photoQuestions';
import { createShot } from '../../actions/photoShot';
import { deleteRecordItems, moveRecordItems } from '../../actions/recordItems';
import { openReflectionDraft } from '../../actions/reflectionDraft';
import { generateReport } from '../../actions/report';
import { setStarred, translateText } from '../../actions/translation';
import { readReflectionPage } from '../../storage/reflections';
import { photoQuestionTable } from '../../storage/tables';

/** Each text may be stored once, so an older one never comes back over a newer. */
function typeInto({ ledger, unique }, editor, leavesAtOnce) {
  const body = unique('Note');
  ledger.licences.add(
    ({ column, next }) =>
      column === 'body' &&
      next.body === body &&
      !ledger.wasStored('reflections', { body }),
  );
  editor.type(body);
  return leavesAtOnce && editor.flush();
}

async function write(world, target, leavesAtOnce) {
  const { app, ledger, open, report } = world;
  const { editors } = open;
  const page = await readReflectionPage(app.db, target);
  const hasLeft = editors !== open.editors;
  if (!page || hasLeft) return;
  const editor = openReflectionDraft(app, page);
  editors.push(editor);
  editor.state.subscribe(({ savedText: body }) => {
    if (body && !ledger.wasStored('reflections', { body }))
      report(new Error(`"${body}" was called saved, but never stored`));
  });
  await typeInto(world, editor, leavesAtOnce);
}

async function followShot({ ledger }, shot, action) {
  await action;
  if (shot.isAt('saved')) ledger.acknowledge('photoQuestions', { id: shot.id });
  return shot.state.getState();
}

export const RECORD_MOVES = {
  writeNote: (world, { journeyId, coin }) => write(world, { journeyId }, coin),

  writeAtStop: (world, { stop, coin }) =>
    stop && write(world, { stopId: stop.id }, coin),

  answerPrompt: (world, { day, coin }) =>
    day && write(world, { dayId: day.id, prompt: 'Why here?' }, coin),

  editNote: (world, { note, coin }) =>
    note && write(world, { reflectionId: note.id }, coin),

  typeOn: (world, { editor, coin }) => editor && typeInto(world, editor, coin),

  async translate({ app, ledger, unique }, { journeyId }) {
    const id = unique('turn');
    const pair = { source: 'en', target: 'ja' } as const;
    const outcome = await translateText(app, { id, pair, journeyId }, 'Hello.');
    if (outcome.ok) ledger.acknowledge('translations', { id });
    return outcome;
  },

  star: ({ app, ledger }, { translation }) =>
    translation &&
    ledger.allowing(
      ({ row, column }) => row.id === translation.id && column === 'saved',
      () => setStarred(app, translation.id, !translation.saved),
    ),

  photograph(world, { journeyId, stop, coin }) {
    const at = coin ? stop : undefined;
    const shot = createShot(world.app, {
      question: world.unique('Question'),
      journeyId: at?.journeyId ?? journeyId,
      stopId: at?.id ?? null,
      placeName: at?.placeName ?? '',
      ocrLang: 'en',
    });
    world.open.shots.push(shot);
    return followShot(world, shot, shot.take(world.hardware.camera));
  },

  keepOrRetryPhoto: (world, { unsavedShot: shot, coin }) =>
    shot && followShot(world, shot, coin ? shot.keep() : shot.retry()),

  discardPhoto: ({ ledger }, { shot }) =>
    shot &&
    ledger.allowing(
      ({ row, gone }) => gone && row.id === shot.id,
      shot.discard,
    ),

  askKeptPhoto: ({ app, ledger }, { keptPhoto: photo }) =>
    photo &&
    ledger.allowing(
      ({ row, column }) => row.id === photo.id && column === 'answer',
      () => askKeptPhoto(app, photo.id),
    ),

  async followUp({ app, unique }, { photo }) {
    const earlier = photo && (await photoQuestionTable.find(app.db, photo.id));
    return earlier && askFollowUp(app, earlier, unique('Follow-up'));
  },

  report: ({ app, ledger }, { journey }) =>
    journey &&
    ledger.allowing(
      ({ table, row }) => table === 'reports' && row.journeyId === journey.id,
      () => generateReport(app, journey.id),
    ),

  async refile({ app, ledger }, { item, journeyId }) {
    if (!item) return;
    try {
      await ledger.allowing(
        ({ row, column, next }) =>
          column === 'journeyId' &&
          next.journeyId === journeyId &&
          (row.imagePath ?? row.id) === (item.imagePath ?? item.id),
        () => moveRecordItems(app, [item], journeyId),
      );
    } catch (error) {
      const isGone = !ledger.rows.journeys.some(({ id }) => id === journeyId);
      if (journeyId === null || !isGone) throw error;
    }
  },

  deleteItem: ({ app, ledger }, { item }) =>
    item &&
    ledger.allowing(
      ({ row, gone }) => gone && row.id === item.id,
      () => deleteRecordItems(app, [item]),
    ),
};
