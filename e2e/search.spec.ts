import { goTo, seedRecord } from './support/seedRecord';
import { expect, openApp, test } from './support/test';
import { buttonContaining } from './support/locators';

test.use({ viewport: { width: 390, height: 1500 } });

const back = page => buttonContaining(page, /^Back$/).click();
const frontScreen = page =>
  page.evaluate(() => temavia.navigation.getCurrentRoute());

test('from the Library, offline, every kind of result is marked and opens', async ({
  page,
  context,
}) => {
  await openApp(page);
  const { kyoto, berlin } = await seedRecord(page);
  await buttonContaining(page, 'Search').click();
  await context.setOffline(true);
  const field = page.getByRole('searchbox');

  await field.pressSequentially('SLUICE kyōto');
  const reflection = buttonContaining(page, 'behind the temple');
  await expect(reflection.getByTestId('match')).toHaveText(['sluice', 'Kyoto']);
  await reflection.click();
  await page
    .getByRole('textbox', { name: 'Your reflection' })
    .fill('It was a weir.');
  await back(page);
  await expect(page.getByText('Nothing found')).toBeVisible();

  const castle = kyoto.stops[1];
  for (const [query, result, screen] of [
    ['飲み水　市民', 'the city drinks from it', { name: 'Conversation' }],
    [
      'ｔａｎａｂｅ',
      'Who designed it?',
      { name: 'Photo', params: { photoQuestionId: 'follow-up' } },
    ],
    [
      'planning berlin',
      /^Berlin/,
      { name: 'Route', params: { journeyId: berlin.journey.id } },
    ],
    ['nijo', castle.title, { name: 'Route', params: { stopId: castle.id } }],
  ] as const) {
    await field.fill(query);
    await buttonContaining(page, result).click();
    await expect.poll(() => frontScreen(page)).toMatchObject(screen);
    await back(page);
    await expect(field).toHaveValue(query);
  }
});

test('a search within a record keeps to it, shows more, and can widen', async ({
  page,
}) => {
  await openApp(page);
  const { berlin } = await seedRecord(page);
  await page.evaluate(journeyId => {
    const { app, samples } = temavia;
    return samples.storeSamples(app, {
      reflections: Array.from({ length: 7 }, (_, index) =>
        samples.sampleReflection({ journeyId, body: `Rent rose ${index}%` }),
      ),
    });
  }, berlin.journey.id);
  await goTo(page, 'Record', { journeyId: berlin.journey.id });
  await buttonContaining(page, 'Search this record').click();
  const field = page.getByRole('searchbox');

  await field.fill('%');
  await expect(buttonContaining(page, 'Rent rose')).toHaveCount(5);
  await buttonContaining(page, 'Show more').click();
  await expect(buttonContaining(page, 'Rent rose')).toHaveCount(7);
  await expect(buttonContaining(page, 'Show more')).toBeHidden();

  await field.fill('gravel raked');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await buttonContaining(page, 'Search the whole library').click();
  await expect(buttonContaining(page, 'south gate')).toBeVisible();

  await field.fill('x'.repeat(201));
  await expect(page.getByText('This search is too long')).toBeVisible();
  await buttonContaining(page, 'Clear search').click();
  await expect(page.getByText('What are you looking for?')).toBeVisible();
});
