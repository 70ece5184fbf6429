import {
  fillJourneyForm,
  generateButton,
  pickCity,
  planJourney,
} from '../dev/harness/planJourney';
import { expect, openApp, test } from './support/test';

const OFFLINE_NOTICE = 'Route generation needs a connection.';
const storedJourneys = page =>
  page.evaluate(() => temavia.app.db.read('SELECT * FROM journeys'));
const topicField = page => page.getByRole('textbox', { name: 'Topic' });
const cityRow = page => page.getByRole('button', { name: /^City/ });

async function typeCityAndClose(page, text) {
  await cityRow(page).click();
  await page.getByRole('textbox', { name: 'Search for a city' }).fill(text);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 3: offline, Generate is disabled and says why', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'New journey' }).click();
  await expect(page.getByText(OFFLINE_NOTICE)).toBeVisible();
  await expect(generateButton(page)).toBeDisabled();

  await context.setOffline(false);
  await expect(generateButton(page)).toBeEnabled();
});

test('typed text is a city only by its exact name, and bad answers create nothing', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: 'New journey' }).click();
  await generateButton(page).click();
  await expect(page.getByText('Choose a city.')).toBeVisible();
  await expect(page.getByText('Enter a topic, or pick an idea.')).toBeVisible();
  await page.getByRole('button', { name: 'Water' }).click();

  await typeCityAndClose(page, 'Qxzzvw');
  await generateButton(page).click();
  await expect(page.getByText('No city found with this name.')).toBeVisible();

  await typeCityAndClose(page, 'Amsterd');
  await generateButton(page).click();
  await expect(
    page.getByText('Pick your city from the suggestions.'),
  ).toBeVisible();

  await standIn.setFaults({ offline: true });
  await typeCityAndClose(page, ' AMSTERDAM ');
  await expect(page.getByText(OFFLINE_NOTICE)).toBeVisible();
  expect(await storedJourneys(page)).toEqual([]);
  expect(await standIn.calls()).toEqual([]);

  await standIn.setFaults({ offline: false });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(cityRow(page)).toContainText('Netherlands');
  await generateButton(page).dblclick();
  await expect
    .poll(() => storedJourneys(page))
    .toMatchObject([{ city: 'Amsterdam', days: 3, status: 'active' }]);
});

test('the picked namesake is the one that is planned', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await fillJourneyForm(page);
  await pickCity(page, 'Cambridge', /Massachusetts/);
  await generateButton(page).click();

  await expect
    .poll(() => storedJourneys(page))
    .toMatchObject([{ lon: expect.closeTo(-71.1, 1), status: 'active' }]);
  expect(JSON.stringify((await standIn.calls())[0].input)).toContain(
    'Massachusetts',
  );
});

test('a topic is never cut: 81 characters block, and a syllable composed as the 80th is whole', async ({
  page,
}) => {
  await openApp(page);
  await planJourney(page, { topic: '𠮷'.repeat(81) });
  await expect(page.getByText('1 character too many')).toBeVisible();
  expect(await storedJourneys(page)).toEqual([]);

  await topicField(page).fill('𠮷'.repeat(79));
  const ime = await page.context().newCDPSession(page);
  for (const text of ['ㅈ', '지', '집']) {
    await ime.send('Input.imeSetComposition', {
      text,
      selectionStart: 1,
      selectionEnd: 1,
    });
  }
  await ime.send('Input.insertText', { text: '집' });
  await expect(page.getByText('80 / 80')).toBeVisible();
  await generateButton(page).click();
  await expect
    .poll(() => storedJourneys(page))
    .toMatchObject([{ topic: `${'𠮷'.repeat(79)}집` }]);
});

test('after a refusal or a Wi-Fi login page, the form comes back filled in', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await standIn.setFaults({ refuse: true });
  await planJourney(page, { topic: 'sluice gates', days: 5 });
  await expect(page.getByText("Couldn't answer this request")).toBeVisible();

  await page.route('**/api/route', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  );
  await generateButton(page).click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(topicField(page)).toHaveValue('sluice gates');
  await expect(cityRow(page)).toContainText('Kyoto');
  await expect(page.getByRole('radio', { name: '5 days' })).toBeChecked();
  await expect.poll(() => storedJourneys(page)).toEqual([]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('No journeys yet')).toBeVisible();
});

for (const { timezoneId, now, dates } of [
  {
    timezoneId: 'America/Los_Angeles',
    now: '2027-04-06T05:00Z',
    dates: ['Monday 5 April'],
  },
  {
    timezoneId: 'Europe/Berlin',
    now: '2027-10-27T22:30Z',
    dates: [
      'Thursday 28 October',
      'Friday 29 October',
      'Saturday 30 October',
      'Sunday 31 October',
      'Monday 1 November',
    ],
  },
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('each day falls on its calendar date', async ({ page }) => {
      await page.clock.setSystemTime(now);
      await openApp(page);
      await planJourney(page, { days: dates.length });
      await expect
        .poll(() => storedJourneys(page))
        .toMatchObject([{ status: 'active' }]);
      for (const [index, date] of dates.entries()) {
        if (index > 0)
          await page.getByRole('tab', { name: `Day ${index + 1}` }).click();
        await expect(
          page.getByText(`Day ${index + 1} · ${date}`),
        ).toBeVisible();
      }
    });
  });
}
