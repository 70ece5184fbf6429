import type { Page } from '@playwright/test';
import { chromiumOptions } from '../../dev/harness/chromium';
import { cameraSeeing, signFile } from '../../dev/harness/fakeCamera';

/** For `test.use`: an allowed camera that points at a printed sign. */
export const facingSign = (script: 'latin' | 'japanese') => ({
  launchOptions: chromiumOptions(cameraSeeing(signFile(script))),
  permissions: ['camera'],
});

export const openCamera = (page: Page) =>
  page.getByRole('tab', { name: 'Camera' }).click();

export const shutter = (page: Page) =>
  page.getByRole('button', { name: 'Take photo and ask' });

export const storePlan = (page: Page, journey = {}) =>
  page.evaluate(async changes => {
    const plan = temavia.samples.samplePlan(changes);
    await temavia.samples.storeSamples(temavia.app, plan);
    return plan;
  }, journey);

export const storedPhotos = (page: Page) =>
  page.evaluate(async () => {
    const { db, services } = temavia.app;
    const files = [
      ...(await services.files.list('photos')),
      ...(await services.files.list('scratch')),
    ];
    return {
      rows: await db.read<any>(
        'SELECT * FROM photoQuestions ORDER BY createdAt',
      ),
      files: files.map(file => file.path).sort(),
    };
  });

export const openPhoto = (page: Page, id: string) =>
  page.evaluate(
    photoQuestionId =>
      temavia.navigation.navigate('Photo', { photoQuestionId }),
    id,
  );

export const openCameraAtStop = (page: Page, id: string) =>
  page.evaluate(
    stopId =>
      temavia.navigation.navigate('Tabs', {
        screen: 'Camera',
        params: { stopId },
      }),
    id,
  );
