import { chromiumOptions } from '../../dev/harness/chromium';
import {
  openCameraAtStop,
  openPhoto,
  storedPhotos,
  storePlan,
} from '../support/camera';
import { expect, tour } from './tour';

// With no camera at all, the preview shows the sample sign.
tour.use({
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream=device-count=0',
  ]),
});

tour('camera', async ({ page, context, standIn, lang, open, shoot, t }) => {
  const button = (key: string) =>
    page.getByRole('button', { name: t(key) }).first();
  async function shootAt(name: string, locator) {
    await locator.scrollIntoViewIfNeeded();
    await shoot(name);
  }
  await open();
  const { stops } = await storePlan(page, { nativeLang: lang });
  await openCameraAtStop(page, stops[0].id);
  await button('camera.shutter').click({ trial: true });
  await shoot('camera');
  await button('camera.script.title').click();
  await shoot('camera-script');
  await page.getByRole('radio').first().click();

  await standIn.setFaults({ hold: true });
  await button('camera.shutter').click();
  await shootAt(
    'camera-progress',
    page.getByRole('progressbar', { name: t('camera.step.asking') }),
  );
  await standIn.setFaults({ hold: false });
  const followUp = page.getByRole('textbox', { name: t('camera.followUp') });
  await followUp.waitFor();
  await expect(page.getByRole('article')).toContainText('Lake Biwa Canal');
  await shoot('camera-answer');

  await followUp.fill(`${t('camera.period')}?`);
  await button('camera.send').click();
  await expect(followUp).toHaveValue('');
  await shootAt('camera-follow-up', followUp);
  await button('camera.openPhoto').click();
  await shoot('camera-full-screen');
  await button('camera.magnify').click();
  await shoot('camera-magnified');
  await page.keyboard.press('Escape');

  await standIn.setFaults({ refuse: true });
  await button('camera.shutter').click();
  await shootAt('camera-refused', page.getByText(t('common.failure.refused')));

  await context.setOffline(true);
  await page.getByRole('switch').check();
  await button('camera.shutter').click();
  await shootAt('camera-offline', button('camera.keep'));
  await button('camera.keep').click();
  await shootAt('camera-kept', button('record.askNow'));

  const { rows } = await storedPhotos(page);
  for (const [index, name] of [
    'photo',
    'photo-follow-up',
    'photo-kept',
  ].entries()) {
    await openPhoto(page, rows[index].id);
    await button('common.more').waitFor();
    await shoot(name);
    await button('common.back').click();
  }
});

tour('camera obstacles', async ({ page, open, shoot, t }) => {
  const openTab = (name: string) =>
    page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();
  async function arriveWith(permission: string) {
    await page.evaluate((state: any) => {
      const { permissions } = temavia.app.services;
      permissions.check = permissions.request = async () => state;
    }, permission);
    await openTab('Library');
    await openTab('Camera');
  }
  async function shootObstacle(name: string) {
    await page
      .getByRole('heading', { name: t(`camera.obstacle.${name}.title`) })
      .waitFor();
    await shoot(`camera-${name}`);
  }
  await open();
  for (const permission of ['blocked', 'unavailable', 'askable']) {
    await arriveWith(permission);
    await shootObstacle(permission);
  }
  await page.getByRole('button', { name: t('camera.continue') }).click();
  await shootObstacle('denied');

  // A webcam that is listed, but will not open.
  await page.evaluate(() => {
    navigator.mediaDevices.enumerateDevices = async () => [
      { kind: 'videoinput' } as any,
    ];
  });
  await arriveWith('granted');
  await shootObstacle('failed');
});
