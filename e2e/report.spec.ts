import { readFile } from 'node:fs/promises';
import {
  generateButton,
  pickCity,
  planJourney,
} from '../dev/harness/planJourney';
import { openRoute, seedPlan } from './support/route';
import { expect, openApp, restartApp, test } from './support/test';
import { translateTyped } from './support/translate';
import { button } from './support/locators';

const SECTIONS = [
  'Discoveries',
  'Daily highlights',
  'Connections',
  'Open questions',
  'Summary',
];

const section = (page, name) => page.getByRole('region', { name });
const storedReports = page =>
  page.evaluate(() => temavia.app.db.read('SELECT * FROM reports'));
const reportCalls = async standIn =>
  (await standIn.calls()).filter(call => call.task === 'report');

async function writeAndGoBack(page, text) {
  await page.getByRole('textbox').fill(text);
  await button(page, 'Back').click();
  await expect(page.getByRole('textbox')).toBeHidden();
}

/** A ticked stop unlocks Report, which then asks for a note. */
async function reportOnOneNote(page) {
  await openApp(page);
  const { journey } = await seedPlan(page, { topic: '水/治水: why?' }, 1);
  await openRoute(page, journey.id);
  await button(page, 'Report').click();
  await expect(
    page.getByText('Add notes, translations or photos first.'),
  ).toBeVisible();
  await button(page, 'Write a note').click();
  await writeAndGoBack(page, 'The sluice gate is still worked by hand.');
  await button(page, 'Generate report').click();
  await expect(section(page, 'Discoveries')).toContainText('sluice gate');
}

test('acceptance 10: a reflection and a translation give five sections that survive a restart', async ({
  page,
  context,
  standIn,
}) => {
  const kyotoCard = page.getByRole('button', { name: /^Kyoto/ });
  await openApp(page);
  await planJourney(page);
  await expect(page.getByText('0/6 stops').last()).toBeVisible();
  await expect(button(page, 'Report')).toBeDisabled();
  await page
    .getByRole('button', { name: 'Write a reflection' })
    .first()
    .click();
  await writeAndGoBack(page, 'The lanes ignore the grid.');
  await button(page, 'Back').click();
  await translateTyped(page, 'Who built this bridge?');
  await page.getByRole('tab', { name: 'Library' }).click();
  await kyotoCard.click();

  await standIn.setFaults({ hold: true });
  await button(page, 'Report').click();
  await expect(
    page.getByRole('progressbar', { name: 'Writing your report' }),
  ).toBeVisible();
  await button(page, 'Back').click();
  await standIn.setFaults({ hold: false });
  await expect.poll(() => storedReports(page)).toHaveLength(1);

  await restartApp(page);
  await context.setOffline(true);
  await kyotoCard.click();
  await button(page, 'Report').click();
  for (const name of SECTIONS)
    await expect(section(page, name)).toHaveText(new RegExp(`^${name}.{40,}`));
  await expect(page.getByText('Kyoto · from 2 record items')).toBeVisible();
  expect(await reportCalls(standIn)).toHaveLength(1);
});

test('a citation opens its note, the report notices edits, and a deleted note is no longer cited', async ({
  page,
  standIn,
}) => {
  await reportOnOneNote(page);
  const citation = button(page, 'Note · Day 1');
  await citation.click();
  await expect(page.getByRole('textbox')).toHaveValue(/sluice gate/);
  await writeAndGoBack(page, 'A motor turns the gate after all.');
  await expect(page.getByText('Your record has grown')).toBeVisible();

  await standIn.setFaults({ hold: true });
  await button(page, 'Regenerate').dblclick();
  await standIn.setFaults({ hold: false });
  await expect(section(page, 'Discoveries')).toContainText('A motor');
  await expect(page.getByText('Your record has grown')).toBeHidden();
  expect(await reportCalls(standIn)).toHaveLength(2);

  await citation.click();
  await writeAndGoBack(page, '');
  await expect(section(page, 'Discoveries')).toBeVisible();
  await expect(citation).toBeHidden();
});

test('every failure says why and leaves the old report untouched', async ({
  page,
  context,
  standIn,
}) => {
  await reportOnOneNote(page);
  const before = await storedReports(page);
  async function expectRegenerateToSay(message) {
    await button(page, 'Regenerate').click();
    await expect(page.getByText(message)).toBeVisible({ timeout: 45_000 });
    await expect(section(page, 'Summary')).toBeVisible();
  }

  await standIn.setFaults({ refuse: true });
  await expectRegenerateToSay("Couldn't answer this request");
  await standIn.setFaults({ refuse: false, malformed: true });
  await expectRegenerateToSay('The service gave no usable answer.');
  await standIn.setFaults({ malformed: false, hold: true });
  await expectRegenerateToSay('The answer took too long.');
  await context.setOffline(true);
  await expectRegenerateToSay('Needs a connection');
  expect(await storedReports(page)).toEqual(before);
});

test('a report is exported, and its questions shape the next route', async ({
  page,
  standIn,
}) => {
  await reportOnOneNote(page);
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /^# Kyoto · 水\/治水: why\?\n.*### Discoveries.*> The sluice gate/s,
  );

  const questions = JSON.parse((await storedReports(page))[0].openQuestions);
  await button(page, 'Take these to another city').click();
  await expect(page.getByRole('textbox', { name: 'Topic' })).toHaveValue(
    '水/治水: why?',
  );
  await button(page, `Remove: ${questions[0]}`).click();
  await pickCity(page, 'Amsterdam');
  await generateButton(page).click();

  expect(questions.length).toBeGreaterThan(1);
  await expect
    .poll(
      async () =>
        (await standIn.calls()).find(call => call.task === 'syllabus')?.input,
    )
    .toMatchObject({ city: 'Amsterdam', openQuestions: questions.slice(1) });
});
