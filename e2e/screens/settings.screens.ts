import { pickBackup } from '../../dev/harness/settingsScreen';
import { expect, tour } from './tour';

/** Makes the nth next call of a file operation wait, until the result ends it with or without an error. */
async function holdFiles(page, method: string, nthCall = 1) {
  const gate = await page.evaluateHandle(
    ([name, nth]) => {
      const { files } = temavia.app.services;
      const usual = files[name];
      const held = Promise.withResolvers();
      let calls = 0;
      files[name] = async (...args) => {
        // Slow enough for the progress bar to move.
        await new Promise(resume => setTimeout(resume, 50));
        if (++calls === nth) {
          files[name] = usual;
          const error = await held.promise;
          if (error) throw error;
        }
        return usual(...args);
      };
      return held;
    },
    [method, nthCall],
  );
  return (error?: string) =>
    gate.evaluate((held, reason) => held.resolve(reason), error);
}

tour('settings', async ({ page, open, shoot, t }) => {
  const button = (key: string) =>
    page.getByRole('button', { name: t(key), exact: true });
  const scrollTo = (key: string) =>
    page
      .getByText(t(key))
      .last()
      .evaluate(text => text.scrollIntoView({ block: 'center' }));
  async function shootPopup(name: string, titleKey: string) {
    await page
      .getByRole('dialog', { name: t(titleKey), exact: true })
      .waitFor();
    await shoot(name);
  }
  async function shootOutcome(name: string, titleKey: string) {
    await shootPopup(name, titleKey);
    await button('settings.understood').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  const restoreFrom = file =>
    pickBackup(page, file, t('settings.restore.action'));

  await open();
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await shoot('settings-empty');
  await page.evaluate(() => temavia.samples.seedSampleLibrary(temavia.app));
  await shoot('settings');
  await scrollTo('settings.backup.action');
  await shoot('settings-data');
  await scrollTo('settings.about.title');
  await shoot('settings-end');

  await button('settings.about.title').click();
  await shoot('about');
  await button('common.back').click();
  await button('settings.privacy.title').click();
  await shoot('privacy');
  await scrollTo('settings.privacy.parties.textReader.role');
  await shoot('privacy-recipients');
  await button('common.back').click();

  const finishReading = await holdFiles(page, 'read', 4);
  await button('settings.backup.action').click();
  await shootPopup('backup-progress', 'settings.backup.running');
  const download = page.waitForEvent('download');
  await finishReading();
  const backup = await (await download).path();

  const buffer = Buffer.from('not a backup');
  await restoreFrom({ name: 'notes.zip', mimeType: 'application/zip', buffer });
  await shootOutcome('restore-refused', 'settings.restore.failed');
  await restoreFrom(backup);
  await shootOutcome(
    'restore-nothing-new',
    'settings.restore.nothingNew.title',
  );
  await page.evaluate(() =>
    temavia.app.db.write([{ sql: 'DELETE FROM journeys' }]),
  );
  await restoreFrom(backup);
  await shootOutcome('restore-done', 'settings.restore.done');

  const finishClearing = await holdFiles(page, 'clear');
  await button('settings.erase.action').click();
  for (const step of ['first', 'second']) {
    await shootPopup(`erase-${step}`, `settings.erase.${step}.title`);
    await button(`settings.erase.${step}.confirm`).click();
  }
  await shootPopup('erase-running', 'settings.erase.action');
  await finishClearing('EIO');
  await shootPopup('erase-failed', 'settings.erase.failed.title');
  await button('common.retry').click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
});
