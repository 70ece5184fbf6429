import { readFile } from 'node:fs/promises';
import {
  askToErase,
  downloadBackup,
  openSettings,
  pickBackup,
  startButton,
} from '../dev/harness/settingsScreen';
import { addSampleLibrary, journeyCard } from './support/library';
import { seedPlan } from './support/route';
import { expect, openApp, restartApp, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name });
const dialog = (page, name) => page.getByRole('dialog', { name });

/** Searches the bytes of every file in the browser's private file system, SQLite's included. */
const filesContaining = (page, text) =>
  page.evaluate(async wanted => {
    const found = [];
    async function search(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await search(entry);
        else if ((await (await entry.getFile()).text()).includes(wanted))
          found.push(entry.name);
      }
    }
    await search(await navigator.storage.getDirectory());
    return found;
  }, text);

const everything = page =>
  page.evaluate(async () => {
    const { db, services } = temavia.app;
    const contents: any = {};
    const tables = "SELECT name FROM sqlite_master WHERE type = 'table'";
    for (const { name } of await db.read(tables))
      contents[name] = await db.read(`SELECT * FROM ${name} ORDER BY id`);
    for (const { path } of await services.files.list('photos'))
      contents[path] = (await services.files.read(path)).join();
    return contents;
  });

test('acceptance 12: after Erase all and a relaunch, Onboarding appears and storage shows 0', async ({
  page,
}) => {
  const secret = 'the heron at the ninth sluice';
  await openApp(page, { profile: 'creator' });
  await addSampleLibrary(page);
  await page.evaluate(body => {
    const { storeSamples, sampleReflection } = temavia.samples;
    return storeSamples(temavia.app, {
      reflections: [sampleReflection({ body })],
    });
  }, secret);
  await openSettings(page);
  await expect(page.getByText(/^Photos [1-9]/)).toBeVisible();
  await expect(page.getByText(/^Routes and notes [1-9]/)).toBeVisible();
  await (await downloadBackup(page)).path();
  const traces = [secret, 'JFIF', 'temavia.json'];

  await askToErase(page);
  await button(page, 'Cancel').click();
  for (const trace of traces)
    expect(await filesContaining(page, trace)).not.toEqual([]);

  await (await askToErase(page)).click();
  await expect(startButton(page)).toBeVisible();
  for (const trace of traces)
    expect(await filesContaining(page, trace)).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await restartApp(page);
  await startButton(page).click();
  await expect(page.getByText('No journeys yet')).toBeVisible();
  await openSettings(page);
  await expect(page.getByText('0 KB', { exact: true })).toBeVisible();
});

test('backup, erase and restore from Onboarding give back every row and photo', async ({
  page,
}) => {
  await openApp(page);
  await addSampleLibrary(page);
  const before = await everything(page);
  await openSettings(page);
  const download = await downloadBackup(page);
  const name = download.suggestedFilename();
  expect(name).toMatch(/^Temavia-\d{4}-\d\d-\d\d-\d{4}\.zip$/);
  const buffer = await readFile(await download.path());
  const backup = { name, mimeType: 'application/zip', buffer };
  await (await askToErase(page)).click();
  await startButton(page).waitFor();

  await pickBackup(page, { ...backup, buffer: buffer.subarray(0, -100) });
  await expect(dialog(page, "Couldn't restore")).toContainText(
    'The end of this file is missing.',
  );
  await button(page, /^OK$/).click();

  await pickBackup(page, backup);
  await expect(dialog(page, 'Backup restored')).toContainText(
    /4 journeys.*3 photos/,
  );
  await button(page, /^OK$/).click();
  await startButton(page).click();
  await expect(journeyCard(page, 'Amsterdam')).toBeVisible();

  await restartApp(page);
  await openSettings(page);
  await pickBackup(page, backup);
  await expect(dialog(page, 'Nothing to restore')).toBeVisible();
  expect(await everything(page)).toEqual(before);
});

test('the interface switches language at once, dates included, and settings survive a restart', async ({
  page,
}) => {
  await openApp(page);
  await seedPlan(page, { startDate: '2099-10-06' });
  await expect(page.getByText('6–7 Oct 2099')).toBeVisible();
  await openSettings(page);
  for (const [row, choice] of [
    ['Learner profile', 'Creator'],
    ['Answers in', '한국어'],
    ['Interface language', 'Deutsch'],
  ]) {
    await button(page, row).click();
    await page.getByRole('dialog').getByText(choice).click();
  }
  await expect(button(page, 'Alle Daten löschen')).toBeVisible();
  await page.getByRole('tab', { name: 'Bibliothek' }).click();
  await expect(page.getByText('6.–7. Okt. 2099')).toBeVisible();

  await restartApp(page);
  expect(
    await page.evaluate(() => temavia.app.settings.getState()),
  ).toMatchObject({ uiLang: 'de', nativeLang: 'ko', profile: 'creator' });
});

test.describe('on a small German phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

  test('at 200% text, Start and both confirmations of Erase all can be reached', async ({
    page,
  }) => {
    async function tapInView(name) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      await button(page, name).click();
    }
    await page.goto('/?textScale=2');
    await tapInView('Starten');
    await page.getByRole('tab', { name: 'Einstellungen' }).click();
    await button(page, 'Alle Daten löschen').click();
    await tapInView('Weiter');
    await tapInView('Alles löschen');
    await expect(button(page, 'Starten')).toBeInViewport({ ratio: 1 });
  });
});
