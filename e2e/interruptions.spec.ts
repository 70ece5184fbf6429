import { facingSign, openCamera, shutter } from './support/camera';
import { journeyCard } from './support/library';
import { planJourney } from '../dev/harness/planJourney';
import { button } from './support/locators';
import { setDiskFull } from './support/seedRecord';
import { tapTwice } from './support/tapTwice';
import { expect, openApp, test } from './support/test';
import {
  openTranslate,
  textToTranslate,
  translateButton,
} from './support/translate';

test.use(facingSign('latin'));
test.beforeEach(({ page }) => openApp(page));

test('a route, a translation and a photo all arrive after their screens are left', async ({
  page,
  standIn,
}) => {
  await standIn.setFaults({ hold: true });
  await planJourney(page);
  await page.getByText('Planning this day').first().waitFor();
  await button(page, 'Back').click();
  await expect(journeyCard(page, 'Kyoto')).toContainText('Generating');

  await openTranslate(page);
  await textToTranslate(page).fill('Who built this bridge?');
  await tapTwice(translateButton(page));
  await openCamera(page);
  await tapTwice(shutter(page));
  await page.getByRole('progressbar', { name: 'Asking the AI' }).waitFor();
  await page.getByRole('tab', { name: 'Library' }).click();

  await standIn.setFaults({ hold: false });
  await expect(journeyCard(page, 'Kyoto')).toContainText(/Active.*0\/6 stops/);
  await expect(button(page, /^Unfiled/)).toContainText('2 items');
  const tasks = (await standIn.calls()).map(call => call.task);
  expect(tasks.filter(task => /translation|photo/.test(task))).toHaveLength(2);

  await openCamera(page);
  await expect(page.getByRole('article')).toContainText('Significance');
  await openTranslate(page);
  await expect(textToTranslate(page)).toHaveValue('');
});

test('a route that a full disk stops offers Resume on its screen and its card', async ({
  page,
  standIn,
}) => {
  await standIn.setFaults({ holdAfterStops: 2 });
  await planJourney(page);
  await expect(page.getByRole('checkbox', { name: 'Visited' })).toHaveCount(2);
  await setDiskFull(page, true);
  await standIn.setFaults({ holdAfterStops: null });
  await expect(button(page, 'Resume generation')).toBeVisible();
  await button(page, 'Back').click();
  await expect(journeyCard(page, 'Kyoto')).toContainText('Partial');

  await setDiskFull(page, false);
  await button(page, /^Resume · Kyoto/).click();
  await expect(journeyCard(page, 'Kyoto')).toContainText(/Active.*0\/6 stops/);
});
