import { samplePhotoQuestion, storeSamples } from '../../../dev/samples';
import { launchTestApp } from '../../../dev/testing/launchTestApp';
import { stopPhotoSweep, sweepPhotos } from '../photoFiles';
import { changeSettings, SETTINGS_KEY } from '../settings';

async function phoneWithLeftovers() {
  const { app, services } = await launchTestApp();
  const photo = samplePhotoQuestion();
  await storeSamples(app, { photoQuestions: [photo] });
  const inUse = [photo.imagePath, photo.thumbnailPath];
  for (const path of [
    ...inUse,
    'photos/orphan.jpg',
    'scratch/voice.wav',
    'scratch/Kyoto.md',
  ]) {
    await services.files.write(path, new Uint8Array(1));
  }
  return { services, inUse };
}

test('launch sweeps orphaned photos, recordings and exports', async () => {
  const { services, inUse } = await phoneWithLeftovers();
  await launchTestApp(services);
  expect([...services.files.contents.keys()]).toEqual(inUse);
});

test('launch sweeps no photo when it cannot read which are in use', async () => {
  const { services } = await phoneWithLeftovers();
  const { read } = services.sql;
  services.sql.read = (sql, args) =>
    sql.includes('photoQuestions')
      ? Promise.reject(new Error('I/O'))
      : read(sql, args);
  await launchTestApp(services);
  expect(await services.files.list('photos')).toHaveLength(3);
});

test('a photo that arrives while the sweep is still listing is kept', async () => {
  const { app, services } = await launchTestApp();
  const { list } = services.files;
  services.files.list = folder =>
    new Promise(resolve => setTimeout(() => resolve(list(folder))));
  const swept = sweepPhotos(app);

  await stopPhotoSweep(app);
  await services.files.write('photos/new.jpg', new Uint8Array(1));
  await swept;

  expect(services.files.contents.has('photos/new.jpg')).toBe(true);
});

test('one unreadable setting costs no other', async () => {
  const { services } = await launchTestApp();
  await services.keyValues.setItem(
    SETTINGS_KEY,
    '{"uiLang":"xx","profile":"creator","onboarded":true}',
  );
  const { app } = await launchTestApp(services);
  expect(app.settings.getState()).toMatchObject({
    uiLang: 'en',
    profile: 'creator',
    onboarded: true,
  });
});

test('a setting that cannot be stored is taken back', async () => {
  const { app, services } = await launchTestApp();
  jest
    .spyOn(services.keyValues, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  await expect(changeSettings(app, { uiLang: 'ja' })).rejects.toMatchObject({
    reason: 'storageFull',
  });
  expect(app.settings.getState().uiLang).toBe('en');
});
