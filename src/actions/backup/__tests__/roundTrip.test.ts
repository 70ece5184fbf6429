import { unzipSync } from 'fflate';
import {
  samplePhotoQuestion,
  samplePlan,
  sampleReflection,
  seedLargeLibrary,
  storeSamples,
} from '../../../../dev/samples';
import { launchTestApp } from '../../../../dev/testing/launchTestApp';
import { BACKUP_LIMITS } from '../../../domain/backup/format';
import { pathsOf } from '../../../storage/photoFiles';
import { eraseAll } from '../../erase';
import { sweepPhotos } from '../../photoFiles';
import { backUp } from '../backUp';
import { BACKUP_JOB_KEY } from '../backupJob';
import {
  backupOf,
  contentsOf,
  noise,
  NOTHING_NEW,
  phoneWithSamples,
  restoreOn,
} from './phones';

// Hermes has no TextDecoder, so fflate must load without one here too.
jest.mock('fflate', () => {
  const { TextDecoder } = globalThis;
  delete globalThis.TextDecoder;
  const fflate = jest.requireActual('fflate');
  globalThis.TextDecoder = TextDecoder;
  return fflate;
});

async function phoneWithPhotos(count, contentOf) {
  const phone = await launchTestApp();
  const photoQuestions = Array.from({ length: count }, () =>
    samplePhotoQuestion(),
  );
  await storeSamples(phone.app, { photoQuestions });
  for (const path of pathsOf(photoQuestions))
    phone.services.files.contents.set(path, contentOf(path));
  return phone;
}

async function expectRoundTrip(oldPhone) {
  const newPhone = await launchTestApp();
  const backup = await backupOf(oldPhone);
  const outcome = await restoreOn(newPhone, backup);
  expect(outcome).toMatchObject({ ok: true });
  expect(await contentsOf(newPhone)).toEqual(await contentsOf(oldPhone));
  return { newPhone, backup, tally: outcome.value };
}

test('a library of many parts comes back with every row and photo equal', async () => {
  const phone = await phoneWithSamples();
  await seedLargeLibrary(phone.app, { journeys: 20, recordItems: 600 });
  const body = '𠮷田 수로 é 👩‍🔬\n"; DROP TABLE stops; --\\ \u2028';
  await storeSamples(phone.app, {
    reflections: [sampleReflection({ body, excess: '水'.repeat(150_000) })],
  });
  const { backup } = await expectRoundTrip(phone);
  expect(Object.keys(unzipSync(backup))).toEqual(
    expect.arrayContaining(['temavia.json', 'rows/translations-2.json']),
  );
});

test('50 photos restored twice on a clean install are exactly 50, with the same bytes', async () => {
  const oldPhone = await phoneWithPhotos(50, path => noise(path, 25_000));
  const appends = jest.spyOn(oldPhone.services.files, 'append');
  const { newPhone, backup, tally } = await expectRoundTrip(oldPhone);
  expect(tally.photos).toBe(50);

  const commits = jest.spyOn(newPhone.services.sql, 'write');
  const reads = jest.spyOn(newPhone.services.files, 'read');
  expect(await restoreOn(newPhone, backup)).toEqual(NOTHING_NEW);
  expect(commits).not.toHaveBeenCalled();
  expect(await contentsOf(newPhone)).toEqual(await contentsOf(oldPhone));

  const pieces = [
    ...appends.mock.calls.map(([, content]) => content.length),
    ...reads.mock.calls.map(([, range]) => range.length),
  ];
  expect(Math.max(...pieces)).toBeLessThan(backup.length / 2);
});

test("a photo that happens to contain zip's signatures survives", async () => {
  const signatures = 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06'.repeat(9);
  await expectRoundTrip(
    await phoneWithPhotos(2, () => Buffer.from(signatures)),
  );
});

test('a photo that the phone has lost stops no backup, and an older backup brings it back', async () => {
  const phone = await phoneWithPhotos(2, path => noise(path, 99));
  const [whole, backup] = [await contentsOf(phone), await backupOf(phone)];
  await phone.services.files.remove(whole.photoQuestions[0].imagePath);
  await expectRoundTrip(phone);

  expect((await restoreOn(phone, backup)).value.photos).toBe(1);
  expect(await contentsOf(phone)).toEqual(whole);
});

test('a slow sweep of orphans takes no photo from a restore', async () => {
  const phone = await phoneWithPhotos(1, path => noise(path, 99));
  const [whole, backup] = [await contentsOf(phone), await backupOf(phone)];
  await phone.app.db.write([{ sql: 'DELETE FROM photoQuestions' }]);
  const { remove } = phone.services.files;
  phone.services.files.remove = async path => {
    if (path.startsWith('photos/'))
      await new Promise(resolve => setTimeout(resolve, 100));
    return remove(path);
  };
  await Promise.all([sweepPhotos(phone.app), restoreOn(phone, backup)]);
  expect(await contentsOf(phone)).toEqual(whole);
});

test('a route that was still arriving comes back partial', async () => {
  const [oldPhone, newPhone] = [await launchTestApp(), await launchTestApp()];
  const plan = samplePlan({ status: 'generating', routeComplete: false });
  await storeSamples(oldPhone.app, plan);
  await restoreOn(newPhone, await backupOf(oldPhone));
  expect((await contentsOf(newPhone)).journeys[0].status).toBe('partial');
});

test('no backup is left behind that could not be restored, or finished', async () => {
  const huge = new Uint8Array(BACKUP_LIMITS.entryBytes + 1);
  const oversized = await phoneWithPhotos(1, () => huge);
  expect(await backUp(oversized.app)).toMatchObject({ problem: 'oversized' });

  const full = await phoneWithSamples();
  full.services.files.append = () => Promise.reject(new Error('ENOSPC'));
  expect(await backUp(full.app)).toMatchObject({ failure: 'storageFull' });

  for (const { services } of [oversized, full])
    expect(await services.files.list('scratch')).toEqual([]);
});

describe.each([
  ['a photo is written', 'files', 'write', 3],
  ['a photo is moved in', 'files', 'move', 4],
  ['the rows are written', 'sql', 'beforeStatement', 40],
])('while %s', (_, service, method, nthCall) => {
  async function restoreWith(mishap) {
    const backup = await backupOf(await phoneWithSamples());
    const phone = await phoneWithPhotos(1, path => noise(path, 99));
    const before = await contentsOf(phone);
    const usual = phone.services[service][method];
    let calls = 0;
    phone.services[service][method] = (...args) => {
      if (++calls === nthCall) mishap(phone.app);
      return usual(...args);
    };
    return { phone, before, backup, outcome: await restoreOn(phone, backup) };
  }

  test('a full disk leaves the library as it was, and a second try works', async () => {
    const { phone, before, backup, outcome } = await restoreWith(() => {
      throw new Error('ENOSPC');
    });
    expect(outcome).toEqual({ ok: false, failure: 'storageFull' });
    expect(await contentsOf(phone)).toEqual(before);
    expect((await restoreOn(phone, backup)).value.journeys).toBe(4);
  });

  test('Erase all leaves nothing', async () => {
    let erased;
    const { phone } = await restoreWith(app => (erased = eraseAll(app)));
    await erased;
    expect(await contentsOf(phone)).toEqual(
      await contentsOf(await launchTestApp()),
    );
  });

  if (service === 'sql') return;
  test('Cancel leaves the library as it was', async () => {
    const { phone, before, outcome } = await restoreWith(app =>
      app.jobs.cancel(BACKUP_JOB_KEY),
    );
    expect(outcome).toEqual({ ok: false, failure: null });
    expect(await contentsOf(phone)).toEqual(before);
  });
});
