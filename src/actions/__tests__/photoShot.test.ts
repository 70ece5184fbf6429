import { samplePlan, storeSamples } from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { Failure } from '../../domain/failure';
import { photoQuestionTable, stopTable } from '../../storage/tables';
import { eraseAll } from '../erase';
import { deleteJourney } from '../journeys';
import { encodePhoto } from '../photoEncoding';
import { sweepPhotos } from '../photoFiles';
import { askFollowUp, askKeptPhoto } from '../photoQuestions';
import { createShot } from '../photoShot';
import { deleteRecordItems, moveRecordItems } from '../recordItems';

const NOTHING = { rows: [], files: [] };
const diskFull = new Failure('storageFull');

async function until(condition) {
  while (!condition()) await new Promise(resolve => setTimeout(resolve));
}

async function atAStop() {
  const { app, services } = await launchTestApp();
  const plan = samplePlan();
  await storeSamples(app, plan);
  const [stop] = plan.stops;
  const shot = createShot(app, {
    question: 'What is this?',
    journeyId: stop.journeyId,
    stopId: stop.id,
    placeName: stop.placeName,
    ocrLang: 'ja',
  });
  return {
    ...services,
    app,
    stop,
    shot,
    take: () => shot.take(services.camera),
    keptFiles: [`photos/${shot.id}-thumb.jpg`, `photos/${shot.id}.jpg`],
    stored: async () => ({
      rows: await photoQuestionTable.select(app.db, 'ORDER BY rowid'),
      files: [...services.files.contents.keys()].sort(),
    }),
    /** Does `meanwhile` while the request that `ask` makes is in flight. */
    async during(ask, meanwhile) {
      const { api } = services;
      const earlierCalls = api.calls.length;
      api.setFaults({ hold: true });
      const asking = ask();
      await until(() => api.calls.length > earlierCalls);
      await meanwhile();
      api.setFaults({ hold: false });
      await asking;
    },
  };
}

async function withUnsentPhoto() {
  const phone = await atAStop();
  phone.network.setOnline(false);
  await phone.take();
  phone.network.setOnline(true);
  return phone;
}

describe('a shot', () => {
  test('goes through its steps, and is stored small with a thumbnail', async () => {
    const { shot, take, stop, api, files, stored, keptFiles } = await atAStop();
    const stages = new Set([shot.state.getState().stage]);
    shot.state.subscribe(({ stage }) => stages.add(stage));
    await take();

    expect([...stages]).toEqual(['preparing', 'reading', 'asking', 'saved']);
    const ocrText = 'Lake Biwa Canal, completed 1890';
    expect(api.calls).toMatchObject([
      {
        request: {
          ocrText,
          city: 'Kyoto',
          topic: 'Urban planning',
          place: stop.placeName,
        },
      },
    ]);
    expect(await stored()).toMatchObject({
      rows: [
        { stopId: stop.id, ocrText, period: expect.stringContaining('1890') },
      ],
      files: keptFiles,
    });
    expect(
      keptFiles.map(path => Buffer.from(files.contents.get(path)).toString()),
    ).toEqual(['240x320', '1200x1600']);
  });

  test('lowers the quality only until the photo is within 500 KB', async () => {
    const picture = {
      width: 4000,
      height: 3000,
      redraw: async () => picture,
      toJpeg: async quality => new Uint8Array(quality * 9000),
      release() {},
    };
    expect((await encodePhoto(picture)).image.length).toBe(450_000);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('not linked')), ''],
    ['finds a whole book', async () => '𠮷'.repeat(9000), '𠮷'.repeat(4000)],
  ])('is still asked when the text reader %s', async (_, read, ocrText) => {
    const { textReader, take, stored } = await atAStop();
    textReader.read = read;
    await take();
    expect((await stored()).rows).toMatchObject([
      { ocrText, answer: expect.any(String) },
    ]);
  });

  test('is still asked when the text reader hangs', async () => {
    const { textReader, take, shot } = await atAStop();
    textReader.read = () => new Promise(() => {});
    jest.useFakeTimers();
    await Promise.all([take(), jest.advanceTimersByTimeAsync(30_000)]).finally(
      jest.useRealTimers,
    );
    expect(shot.state.getState()).toMatchObject({
      stage: 'saved',
      draft: { ocrText: '' },
    });
  });

  test('is sent and saved once, however often Retry and Keep are tapped', async () => {
    const { shot, api, stored, keptFiles } = await withUnsentPhoto();
    expect(api.calls).toEqual([]);
    await Promise.all([shot.retry(), shot.retry(), shot.keep()]);
    await shot.retry();
    expect(api.calls).toHaveLength(1);
    expect(await stored()).toMatchObject({
      rows: [{ answer: expect.any(String) }],
      files: keptFiles,
    });
  });

  test.each([
    ['a refusal', ({ api }) => api.setFaults({ refuse: true })],
    ['discarding it', ({ shot }) => shot.discard()],
    [
      'deleting its journey',
      ({ app, stop }) => deleteJourney(app, stop.journeyId),
    ],
    ['Erase all', ({ app }) => eraseAll(app)],
  ])('leaves nothing after %s in mid-request', async (_, interrupt) => {
    const phone = await atAStop();
    await phone.during(phone.take, () => interrupt(phone));
    expect(phone.shot.isAt('dropped')).toBe(true);
    expect(await phone.stored()).toEqual(NOTHING);
  });

  test('loses no file to a sweep that is still running', async () => {
    const { app, files, shot, stored, keptFiles } = await withUnsentPhoto();
    const { list, move } = files;
    files.list = folder =>
      new Promise(resolve => setTimeout(() => resolve(list(folder))));
    const sweep = sweepPhotos(app);
    files.move = (from, to) => move(from, to).then(() => sweep);
    await shot.keep();
    expect((await stored()).files).toEqual(keptFiles);
  });

  test('can be kept after its stop is removed', async () => {
    const { app, shot, stop, stored } = await withUnsentPhoto();
    await app.db.write([stopTable.remove(stop.id)]);
    await shot.keep();
    expect((await stored()).rows).toMatchObject([
      { journeyId: stop.journeyId, stopId: null, placeName: stop.placeName },
    ]);
  });

  test('is kept in Unfiled after its journey is deleted', async () => {
    const { app, shot, stop, stored } = await withUnsentPhoto();
    await deleteJourney(app, stop.journeyId);
    await shot.keep();
    expect((await stored()).rows).toMatchObject([
      { journeyId: null, stopId: null },
    ]);
  });
});

describe('a full disk', () => {
  function failWrite(files, number) {
    const { write } = files;
    let writes = 0;
    files.write = async (path, content) => {
      if (++writes !== number) return write(path, content);
      await write(path, content.slice(0, 1));
      throw diskFull;
    };
  }

  function failInsert(sql) {
    sql.beforeStatement = jest.fn().mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });
  }

  test.each([
    ['image', 1],
    ['thumbnail', 2],
  ])(
    'while writing the %s says so, sends nothing and leaves nothing',
    async (_, number) => {
      const { files, take, shot, api, stored } = await atAStop();
      failWrite(files, number);
      await take();
      expect(shot.state.getState()).toMatchObject({
        stage: 'dropped',
        failure: 'storageFull',
      });
      expect(api.calls).toEqual([]);
      expect(await stored()).toEqual(NOTHING);
    },
  );

  describe.each([
    ['moving the image', ({ files }) => failWrite(files, 3)],
    ['moving the thumbnail', ({ files }) => failWrite(files, 4)],
    ['writing the row', ({ sql }) => failInsert(sql)],
  ])('while %s', (_, fillDisk) => {
    let phone;
    beforeEach(async () => {
      phone = await atAStop();
      fillDisk(phone);
      await phone.take();
    });

    test('stores no row, and Retry saves the answer without asking again', async () => {
      const { shot, api, stored, keptFiles, files } = phone;
      expect(shot.state.getState()).toMatchObject({
        stage: 'unsaved',
        failure: 'storageFull',
      });
      expect((await stored()).rows).toEqual([]);
      await shot.retry();
      expect(api.calls).toHaveLength(1);
      expect(await stored()).toMatchObject({
        rows: [{ answer: expect.any(String) }],
        files: keptFiles,
      });
      expect(
        keptFiles.map(path => files.contents.get(path).length),
      ).not.toContain(1);
    });

    test('leaves nothing once the photo is discarded', async () => {
      await phone.shot.discard();
      expect(await phone.stored()).toEqual(NOTHING);
    });
  });
});

describe('a saved photo', () => {
  async function withKeptPhoto() {
    const phone = await withUnsentPhoto();
    await phone.shot.keep();
    const { id } = phone.shot;
    return {
      ...phone,
      items: [{ kind: 'photo' as const, id }],
      askNow: () => askKeptPhoto(phone.app, id),
    };
  }

  test('stays kept after a refusal', async () => {
    const { api, askNow, stored } = await withKeptPhoto();
    const before = await stored();
    api.setFaults({ refuse: true });
    expect(await askNow()).toEqual({ ok: false, failure: 'refused' });
    expect(await stored()).toEqual(before);
  });

  test('stays where it was moved while its answer was on the way', async () => {
    const { app, items, askNow, during, stored } = await withKeptPhoto();
    await during(askNow, () => moveRecordItems(app, items, null));
    expect((await stored()).rows).toMatchObject([
      { journeyId: null, answer: expect.any(String) },
    ]);
  });

  test('is not brought back by a late answer', async () => {
    const { app, items, askNow, during, stored } = await withKeptPhoto();
    await askNow();
    const [first] = (await stored()).rows;
    await during(
      () => askFollowUp(app, first, 'Why?'),
      () => deleteRecordItems(app, items),
    );
    expect(await stored()).toEqual(NOTHING);
  });

  test('takes follow-ups on the same files, and sends the latest six turns', async () => {
    const { app, take, api, stored, keptFiles } = await atAStop();
    await take();
    const [first] = (await stored()).rows;
    for (const question of '1234567') await askFollowUp(app, first, question);

    const { request, upload } = api.calls.at(-1);
    expect(request.earlierTurns.map(turn => turn.question)).toEqual([
      ...'123456',
    ]);
    expect(upload.uri).toContain(first.imagePath);
    expect(await stored()).toMatchObject({
      rows: Array(8).fill({ imagePath: first.imagePath }),
      files: keptFiles,
    });
  });
});
