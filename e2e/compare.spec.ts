import { addSampleLibrary, journeyCard, scrollDownTo } from './support/library';
import { planJourney } from '../dev/harness/planJourney';
import { expect, openApp, test } from './support/test';
import { button } from './support/locators';

const cell = (page, section, side) =>
  page
    .getByRole('region', { name: section })
    .getByRole('group', { name: side });

async function studyAndReport(page, { city, topic, thought }) {
  await planJourney(page, { city, topic, days: 1 });
  const prompt = page
    .getByRole('button', { name: 'Write a reflection' })
    .first();
  await page.getByRole('checkbox').first().waitFor();
  await scrollDownTo(prompt);
  await prompt.click();
  await page.getByRole('textbox', { name: 'Your reflection' }).fill(thought);
  await button(page, 'Back').click();
  await button(page, 'Report').click();
  await page.getByRole('heading', { name: 'Discoveries' }).waitFor();
  await button(page, 'Back').click();
  await button(page, 'Report').waitFor();
  await button(page, 'Back').click();
}

test('acceptance 11: two journeys with reports stand side by side', async ({
  page,
  context,
}) => {
  const studies = [
    { city: 'Kyoto', topic: 'urban planning', thought: 'Lanes beat avenues.' },
    { city: 'Amsterdam', topic: 'water', thought: 'Piles must stay wet.' },
  ];
  await openApp(page);
  for (const study of studies) await studyAndReport(page, study);
  await context.setOffline(true);

  await button(page, 'Select journeys').click();
  await journeyCard(page, 'Kyoto').click();
  await expect(button(page, 'Compare')).toBeDisabled();
  await journeyCard(page, 'Amsterdam').click();
  await button(page, 'Compare').click();

  for (const { city, topic, thought } of studies) {
    await expect(cell(page, 'Topic', city)).toHaveText(topic);
    await expect(cell(page, 'Discoveries', city)).toContainText(thought);
    await expect(cell(page, 'Open questions', city)).toContainText(topic);
    await expect(cell(page, 'Record', city)).toContainText('1 note');
  }
  await expect(cell(page, 'Objectives', 'Kyoto')).toContainText('plan of 794');
  const left = await cell(page, 'Discoveries', 'Kyoto').boundingBox();
  const right = await cell(page, 'Discoveries', 'Amsterdam').boundingBox();
  expect(right.y).toBe(left.y);
  expect(right.x).toBeGreaterThan(left.x + left.width);
});

test('a third choice replaces the oldest, and Compare writes a missing report', async ({
  page,
  standIn,
}) => {
  const kyoto = cell(page, 'Discoveries', 'Kyoto');
  const berlin = cell(page, 'Discoveries', 'Berlin');
  const generate = kyoto.getByRole('button', { name: 'Generate report' });
  await openApp(page);
  await addSampleLibrary(page);

  await journeyCard(page, 'Amsterdam').getByText('Amsterdam').hover();
  await page.mouse.down();
  await page.getByText('Amsterdam and one more').waitFor();
  await page.mouse.up();
  await journeyCard(page, 'Kyoto').check();
  await expect(page.getByText('Amsterdam · Kyoto')).toBeVisible();
  await journeyCard(page, 'Berlin').check();
  await expect(journeyCard(page, 'Amsterdam')).not.toBeChecked();
  await button(page, 'Compare').click();

  await button(page, 'Show all 3 days').click();
  await expect(cell(page, 'Objectives', 'Kyoto')).toHaveCount(3);
  await expect(berlin).toContainText(
    'Add notes, translations or photos first.',
  );
  await expect(berlin.getByRole('button')).toHaveCount(0);
  expect(await standIn.calls()).toEqual([]);

  await standIn.setFaults({ refuse: true });
  await generate.click();
  await expect(kyoto).toContainText("Couldn't answer this request");

  await standIn.setFaults({ refuse: false, hold: true });
  await generate.dblclick();
  await expect(kyoto).toContainText('Writing your report');
  await standIn.setFaults({ hold: false });
  await expect(kyoto).toContainText('The gap between moat and street');
  expect(await standIn.calls()).toHaveLength(2);

  await kyoto.getByRole('button', { name: 'Open report' }).click();
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
});

test('with large text, one side goes above the other, and a city twice is told apart', async ({
  page,
}) => {
  await openApp(page, {}, '/?textScale=2');
  await page.evaluate(async () => {
    const { app, samples, navigation } = temavia;
    const journeyIds = ['Tea', 'Gardens'];
    const plans = journeyIds.map(id => samples.samplePlan({ id, topic: id }));
    await samples.storeSamples(app, ...plans);
    navigation.navigate('Compare', { journeyIds });
  });

  const tea = cell(page, 'Record', 'Kyoto · Tea');
  const gardens = cell(page, 'Record', 'Kyoto · Gardens');
  await expect(tea).toContainText('Kyoto · Tea');
  expect((await gardens.boundingBox()).x).toBe((await tea.boundingBox()).x);
});
