import { sampleReflection, storeSamples } from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { roundedSize } from '../../domain/bytes';
import { contentsOf, phoneWithSamples } from '../backup/__tests__/phones';
import { eraseAll } from '../erase';
import { resumeRoute } from '../generation';
import { changeSettings } from '../settings';
import { readStorageUsed } from '../storageUsed';

async function usedPhone() {
  const phone = await phoneWithSamples();
  await changeSettings(phone.app, { onboarded: true, uiLang: 'ja' });
  await phone.services.files.write('scratch/voice.wav', new Uint8Array(9));
  phone.app.transient.setState({ filing: { journeyId: 'sample-paris' } });
  return phone;
}

async function expectAsNew(phone) {
  const fresh = await launchTestApp();
  expect(await contentsOf(phone)).toEqual(await contentsOf(fresh));
  expect(phone.services.keyValues.values.size).toBe(0);
  for (const store of ['settings', 'transient'])
    expect(phone.app[store].getState()).toEqual(fresh.app[store].getState());
  expect((await readStorageUsed(phone.app)).total).toBe(0);
}

test('storage used counts photos and text by their bytes, and no leftovers', async () => {
  const { app } = await usedPhone();
  const before = await readStorageUsed(app);
  expect(before.photos).toBe(3 * (1200 + 320));
  await app.db.write([{ sql: "UPDATE reports SET summary = summary || '水'" }]);
  expect((await readStorageUsed(app)).rest).toBe(before.rest + 2 * 3);
});

test.each([
  [0, 0, 'kb'],
  [1, 1, 'kb'],
  [999_500, 1, 'mb'],
  [18_440_000, 18.4, 'mb'],
  [999_960_000, 1, 'gb'],
])('%d bytes show as %d %s', (bytes, size, unit) => {
  expect(roundedSize(bytes)).toEqual({ size, unit });
});

test('Erase all stops a running request, and removes everything, cached reads too', async () => {
  const phone = await usedPhone();
  const { app, services } = phone;
  await app.reads.prefetchQuery({
    queryKey: ['note'],
    queryFn: () => 'sluice gate',
    gcTime: Infinity,
  });
  services.api.setFaults({ holdAfterStops: 1 });
  const resuming = resumeRoute(app, 'sample-berlin');
  await eraseAll(app);
  services.api.setFaults({ holdAfterStops: null });
  expect(await resuming).toEqual({ ok: false, failure: null });
  expect(app.reads.getQueryData(['note'])).toBeUndefined();
  await expectAsNew(phone);
});

test('a write or a request that begins during the erase leaves nothing either', async () => {
  const phone = await usedPhone();
  const { app, services } = phone;
  const { destroy } = services.sql;
  const save = () => storeSamples(app, { reflections: [sampleReflection()] });
  let late;
  services.sql.destroy = async () => {
    late = app.jobs.run({ key: 'late' }, async () => {
      await new Promise(resolve => setTimeout(resolve, 5));
      await services.files.write('photos/late.jpg', new Uint8Array(9));
      await save();
    });
    save().catch(() => {});
    await destroy();
  };
  await eraseAll(app);
  await late;
  await expectAsNew(phone);
});

test('a phone too full to note that it is erasing still erases', async () => {
  const phone = await usedPhone();
  phone.services.keyValues.setItem = () => Promise.reject(new Error('ENOSPC'));
  await eraseAll(phone.app);
  await expectAsNew(phone);
});

test('an erase that fails on a full phone is still finished by the next launch', async () => {
  const { app, services } = await usedPhone();
  jest
    .spyOn(services.keyValues, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  jest.spyOn(services.sql, 'destroy').mockRejectedValueOnce(new Error('EIO'));
  await expect(eraseAll(app)).rejects.toMatchObject({
    reason: 'storageFailed',
  });
  await expectAsNew(await launchTestApp(services));
});

describe.each([
  ['sql', 'destroy'],
  ['files', 'clear'],
  ['keyValues', 'removeItem'],
  ['sql', 'open'],
])('at %s.%s', (service, method) => {
  async function failedErase() {
    const phone = await usedPhone();
    jest
      .spyOn(phone.services[service], method)
      .mockRejectedValueOnce(new Error('EIO'));
    await expect(eraseAll(phone.app)).rejects.toMatchObject({
      reason: 'storageFailed',
    });
    return phone;
  }

  test('a failure is reported, and Retry finishes the erase', async () => {
    const phone = await failedErase();
    await eraseAll(phone.app);
    await expectAsNew(phone);
  });

  test('after a failure, the next launch finishes it', async () => {
    await expectAsNew(await launchTestApp((await failedErase()).services));
  });

  test('after a kill, the next launch finishes it, and only that launch', async () => {
    const { app, services } = await usedPhone();
    await new Promise(killed => {
      jest
        .spyOn(services[service], method)
        .mockImplementationOnce(() => new Promise(killed));
      void eraseAll(app);
    });
    const relaunched = await launchTestApp(services);
    await expectAsNew(relaunched);

    await storeSamples(relaunched.app, { reflections: [sampleReflection()] });
    const { reflections } = await contentsOf(await launchTestApp(services));
    expect(reflections).toHaveLength(1);
  });
});
