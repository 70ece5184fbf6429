import type { Locator } from '@playwright/test';
import {
  askToErase,
  openSettings,
  startButton,
} from '../dev/harness/settingsScreen';
import { facingSign, openCamera, shutter } from './support/camera';
import { journeyCard } from './support/library';
import { planJourney } from '../dev/harness/planJourney';
import { seedPlan } from './support/route';
import { setDiskFull } from './support/seedRecord';
import { expect, openApp, test } from './support/test';
import {
  openTranslate,
  textToTranslate,
  translateButton,
} from './support/translate';

test.use(facingSign('latin'));
test.beforeEach(({ page }) => openApp(page));

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

/** Both taps land before the screen can answer the first. */
async function tapTwice(target: Locator) {
  await target.click({ trial: true });
  await target.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

const expectRows = (page, rows: string, count: number) =>
  expect
    .poll(() =>
      page.evaluate(
        from => temavia.app.db.read(`SELECT id FROM ${from}`),
        rows,
      ),
    )
    .toHaveLength(count);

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

test('a double tap does each thing once', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  const { stops } = await seedPlan(
    page,
    { status: 'partial', routeComplete: false },
    0,
    plan => plan.stops.pop(),
  );
  await tapTwice(journeyCard(page, 'Kyoto'));
  await tapTwice(button(page, 'Resume generation'));
  await expectRows(page, "journeys WHERE status = 'active'", 1);
  await tapTwice(page.getByRole('checkbox', { name: 'Visited' }).first());
  await expectRows(page, 'stops WHERE visited', 1);

  await tapTwice(button(page, /Write a reflection/).first());
  await page.getByRole('textbox').fill('sluice gate');
  await tapTwice(button(page, 'Back'));
  await expect(page.getByRole('textbox')).toBeHidden();
  await expectRows(page, 'reflections', 1);

  await tapTwice(button(page, 'More actions'));
  await tapTwice(button(dialog, 'Edit stops'));
  await tapTwice(button(page, `Remove: ${stops[1].placeName}`));
  await tapTwice(button(dialog, 'Remove'));
  await expectRows(page, 'stops', 5);
  await tapTwice(button(page, 'Add a stop · Day 1'));
  await page.getByRole('textbox').fill('The ninth sluice');
  await tapTwice(button(dialog, 'Add'));
  await expect(dialog).toBeHidden();
  await expectRows(page, 'stops', 6);
  await tapTwice(button(page, 'Done'));
  await tapTwice(button(page, 'Report'));
  await page.getByRole('region', { name: 'Summary' }).waitFor();
  await tapTwice(button(page, 'Back'));
  await expect(button(page, 'More actions')).toBeVisible();
  await tapTwice(button(page, 'Back'));

  const downloads = [];
  page.on('download', download => downloads.push(download));
  await openSettings(page);
  await tapTwice(button(page, /^Back up to a file/));
  await expect.poll(() => downloads.length).toBe(1);
  await tapTwice(await askToErase(page));
  await tapTwice(startButton(page));
  await expect(page.getByText('No journeys yet')).toBeVisible();
  await expect(dialog).toBeHidden();
  expect(downloads).toHaveLength(1);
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
