import {
  askToErase,
  openSettings,
  startButton,
} from '../dev/harness/settingsScreen';
import { facingSign, openCamera, shutter } from './support/camera';
import { addSampleLibrary, journeyCard } from './support/library';
import { button } from './support/locators';
import { openRoute, seedPlan } from './support/route';
import { goTo, seedRecord } from './support/seedRecord';
import { tapTwice, tapTwiceInto } from './support/tapTwice';
import { expect, openApp, test } from './support/test';
import {
  openTranslate,
  textToTranslate,
  translateButton,
} from './support/translate';

test.use(facingSign('latin'));
test.beforeEach(({ page }) => openApp(page));

const expectRows = (page, rows: string, count: number) =>
  expect
    .poll(() =>
      page.evaluate(
        from => temavia.app.db.read(`SELECT id FROM ${from}`),
        rows,
      ),
    )
    .toHaveLength(count);

const expectStack = (page, ...screens: string[]) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        temavia.navigation.getRootState().routes.map(route => route.name),
      ),
    )
    .toEqual(['Tabs', ...screens]);

test('one double tap does not answer both confirmations of Erase all', async ({
  page,
}) => {
  await seedPlan(page);
  await openSettings(page);
  await button(page, 'Erase all data').click();
  await tapTwiceInto(button(page, 'Continue'), "This can't be undone");
  await button(page, 'Cancel').click();
  await expectRows(page, 'journeys', 1);
});

test('a double tap neither closes the popup that it opens nor picks from it', async ({
  page,
}) => {
  await addSampleLibrary(page);
  const dialog = page.getByRole('dialog');
  await tapTwiceInto(button(page, /^More actions.*Kyoto/), 'Kyoto');
  await button(dialog, 'Close').click();
  await expect(journeyCard(page, 'Kyoto')).toHaveRole('button');

  await openSettings(page);
  await tapTwiceInto(button(page, /^Interface language/), 'Interface language');
  await dialog.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeVisible();
});

test('a route, its report and Settings do each thing once', async ({
  page,
}) => {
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

test("a journey's menu, Compare and Restore do each thing once", async ({
  page,
}) => {
  const dialog = page.getByRole('dialog');
  const pick = async (item: string | RegExp) => {
    await tapTwice(button(page, 'More actions'));
    await tapTwice(button(dialog, item));
  };
  const handedOver = [];
  page.on('download', () => handedOver.push('export'));
  page.on('filechooser', () => handedOver.push('picker'));
  await seedPlan(page, { city: 'Berlin' });
  const { journey, stops } = await seedPlan(page);

  await tapTwice(button(page, 'Select journeys'));
  for (const city of ['Kyoto', 'Berlin']) await journeyCard(page, city).click();
  await tapTwice(button(page, /^Compare/));
  await expectStack(page, 'Compare');

  await openRoute(page, journey.id);
  await pick('Mark completed');
  await expectRows(page, "journeys WHERE status = 'completed'", 1);
  await pick('Reopen');
  await expectRows(page, "journeys WHERE status = 'active'", 2);
  await pick('Export');
  await expect.poll(() => handedOver).toEqual(['export']);
  await pick('Edit stops');
  await tapTwice(button(page, `Move down: ${stops[0].placeName}`));
  await expectRows(
    page,
    `stops WHERE id = '${stops[0].id}' AND "order" = 1`,
    1,
  );
  await tapTwice(button(page, 'Done'));
  await pick('Delete');
  await dialog.getByText('Delete this journey?').waitFor();
  await tapTwice(button(dialog, 'Delete'));
  await expectRows(page, 'journeys', 1);
  await expectStack(page);

  await openSettings(page);
  await tapTwice(button(page, /^Restore from a file/));
  await expect.poll(() => handedOver).toEqual(['export', 'picker']);
});

test('the record does each thing once', async ({ page, standIn }) => {
  const dialog = page.getByRole('dialog');
  const { kyoto, berlin } = await seedRecord(page);
  await openRoute(page, kyoto.journey.id);
  await tapTwice(button(page, /^Record/));
  await tapTwice(button(page, 'Ask now'));
  await expectRows(page, 'photoQuestions WHERE answer IS NULL', 0);
  expect(await standIn.calls()).toHaveLength(1);

  await tapTwice(button(page, 'More actions: Photo question · 10:03'));
  await tapTwice(button(dialog, 'Move to another journey'));
  await tapTwice(dialog.getByRole('radio', { name: 'Berlin' }));
  await expectRows(
    page,
    `photoQuestions WHERE journeyId = '${berlin.journey.id}'`,
    1,
  );
  await tapTwice(button(page, /^More actions: Reflection/));
  await tapTwice(button(dialog, 'Delete'));
  await button(dialog, 'Cancel').waitFor();
  await tapTwice(button(dialog, 'Delete'));
  await expectRows(page, 'reflections', 2);

  await tapTwice(button(page, 'Add a note'));
  await expectStack(page, 'Route', 'Record', 'Reflection');
  await goTo(page, 'Photo', { photoQuestionId: 'deleted' });
  await tapTwice(button(page, 'Close'));
  await expectStack(page, 'Route', 'Record', 'Reflection');
});

test('Translate and Camera do each thing once', async ({
  page,
  context,
  standIn,
}) => {
  await openTranslate(page);
  await standIn.setFaults({ refuse: true });
  await textToTranslate(page).fill('Who built this bridge?');
  await tapTwice(translateButton(page));
  await button(page, 'Retry').waitFor();
  await standIn.setFaults({ refuse: false });
  await tapTwice(button(page, 'Retry'));
  await tapTwice(button(page, 'Star this phrase'));
  await expectRows(page, 'translations WHERE saved', 1);

  await openCamera(page);
  await tapTwice(shutter(page));
  await page
    .getByRole('textbox', { name: 'Ask more' })
    .fill('How old is it?', { timeout: 60_000 });
  await tapTwice(button(page, /^Send/));
  await expectRows(page, 'photoQuestions', 2);

  await context.setOffline(true);
  await tapTwice(shutter(page));
  await tapTwice(button(page, 'Keep photo, ask later'));
  await expectRows(page, 'photoQuestions WHERE answer IS NULL', 1);
  await context.setOffline(false);
  await page.waitForFunction(() => temavia.app.online.getState());
  await tapTwice(button(page, 'Ask now'));
  await expectRows(page, 'photoQuestions WHERE answer IS NOT NULL', 3);
  expect(await standIn.calls()).toHaveLength(5);
});
