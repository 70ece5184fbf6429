import {
  addSampleLibrary,
  dragLeft,
  journeyCard,
  scrollDownTo,
} from './support/library';
import { expect, openApp, restartApp, test } from './support/test';

async function pickFromMenu(page, city, item) {
  await page.getByRole('button', { name: `More actions · ${city}` }).click();
  const menu = page.getByRole('dialog', { name: city });
  await menu.getByRole('button', { name: item }).click();
  await menu.waitFor({ state: 'detached' });
}

test('acceptance 1: a first launch leads to the empty Library', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: /^Creator/ }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('No journeys yet')).toBeVisible();

  await restartApp(page);
  await expect(page.getByText('No journeys yet')).toBeVisible();
  await page.getByRole('button', { name: 'New journey' }).click();
  await expect(page.getByRole('button', { name: 'Creator' })).toBeVisible();
});

test('a swipe or the menu deletes a journey, after saying what goes', async ({
  page,
  context,
}) => {
  const question = page.getByRole('dialog', { name: 'Delete this journey?' });
  const answer = async name => {
    await question.getByRole('button', { name }).click();
    await question.waitFor({ state: 'detached' });
  };
  const kyoto = journeyCard(page, 'Kyoto');
  const unfiled = page.getByRole('button', { name: 'Unfiled' });
  await openApp(page);
  await addSampleLibrary(page);
  await expect(unfiled).toContainText('3 items');
  await context.setOffline(true);

  await dragLeft(kyoto, 200);
  await page.mouse.up();
  await expect(question).toContainText('2 reflections and notes');
  await expect(question).toContainText('1 photo question');
  await expect(question).toContainText('5 translations move to Unfiled.');
  await answer('Cancel');

  await dragLeft(kyoto, 200);
  await page.mouse.up();
  await answer('Delete');
  await expect(kyoto).toBeHidden();
  await expect(unfiled).toContainText('8 items');

  await pickFromMenu(page, 'Amsterdam', 'Delete');
  await expect(question).toContainText('the report');
  await answer('Delete');
  await expect
    .poll(() => page.evaluate(() => temavia.app.services.files.list('photos')))
    .toHaveLength(2);

  await context.setOffline(false);
  await restartApp(page);
  await expect(journeyCard(page, 'Paris')).toBeVisible();
  await expect(journeyCard(page, 'Amsterdam')).toBeHidden();
  await unfiled.click();
  await expect(
    page.getByText('Is this channel still in use?').first(),
  ).toBeVisible();
});

test('a partial card resumes on a tap and fills in live', async ({
  page,
  context,
  standIn,
}) => {
  const berlin = journeyCard(page, 'Berlin');
  const resume = page.getByRole('button', { name: 'Resume · Berlin' });
  await openApp(page);
  await addSampleLibrary(page);
  await expect(berlin).toContainText(/In 24 days.*Partial.*0\/4 stops/);

  await context.setOffline(true);
  await resume.click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await context.setOffline(false);
  await page.waitForFunction(() => temavia.app.online.getState());
  expect(await standIn.calls()).toEqual([]);

  await standIn.setFaults({ holdAfterStops: 2 });
  await resume.click();
  await expect(berlin).toContainText(/Generating.*0\/6 stops/);
  await standIn.setFaults({ holdAfterStops: null });
  await expect(berlin).toContainText(/Active.*0\/10 stops/);
  await expect(resume).toBeHidden();
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('status follows each midnight with the app open, and Reopen lasts', async ({
    page,
  }) => {
    const kyoto = journeyCard(page, 'Kyoto');
    async function passMidnightAfter(date) {
      await page.clock.setSystemTime(`${date}T23:59:30-07:00`);
      await page.clock.fastForward('01:01');
    }
    await page.clock.install({ time: '2027-04-04T22:00:00-07:00' });
    await openApp(page);
    await page.evaluate(() => {
      const { app, samples } = temavia;
      const plan = samples.samplePlan({ startDate: '2027-04-05' }, 1);
      return samples.storeSamples(app, plan);
    });
    await expect(kyoto).toContainText('5–6 Apr 2027 · Tomorrow');

    await passMidnightAfter('2027-04-04');
    await expect(kyoto).toContainText(/Nijō Castle.*Day 1 of 2.*Active/);
    await passMidnightAfter('2027-04-05');
    await expect(kyoto).toContainText(/Canal Museum.*Day 2 of 2.*Active/);
    await passMidnightAfter('2027-04-06');
    await expect(kyoto).toContainText('Completed');
    await expect(kyoto).not.toContainText('Next stop');

    await pickFromMenu(page, 'Kyoto', 'Reopen');
    await expect(kyoto).toContainText('Active');
    await restartApp(page);
    await expect(kyoto).toContainText('Active');
    await pickFromMenu(page, 'Kyoto', 'Mark completed');
    await expect(kyoto).toContainText('Completed');
  });
});

test('scrolling reads on to the oldest journey', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    const { app, samples } = temavia;
    await samples.seedLargeLibrary(app, { journeys: 45, recordItems: 0 });
    await samples.storeSamples(
      app,
      samples.samplePlan({ city: 'Nara', startDate: '2001-01-01' }),
    );
  });

  await scrollDownTo(journeyCard(page, 'Nara'));
  expect(await page.getByText(/\d+\/\d+ stops/).count()).toBeLessThan(20);
});

test("the dev page's sample button can be pressed twice", async ({ page }) => {
  const add = page.getByRole('button', { name: 'Add sample journeys' });
  await page.setViewportSize({ width: 1100, height: 880 });
  await openApp(page);

  await add.click();
  await journeyCard(page, 'Kyoto').waitFor();
  await add.click();
  await expect(add).toBeEnabled();

  await expect(journeyCard(page, 'Kyoto')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Unfiled' })).toContainText(
    '3 items',
  );
});
