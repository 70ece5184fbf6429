import { goTo, seedRecord, setDiskFull } from '../support/seedRecord';
import { expect, tour } from './tour';

const CANAL = { de: 'kanal', ja: '水路' };

tour('reflection', async ({ page, open, shoot, t, lang }) => {
  const button = (name: string) => page.getByRole('button', { name }).last();
  const entry = page.getByRole('textbox');
  async function leave() {
    await button(t('common.back')).click();
    await expect(entry).toBeHidden();
  }
  await open();
  const { kyoto } = await seedRecord(page, lang);
  const [day] = kyoto.days;

  await goTo(page, 'Reflection', {
    dayId: day.id,
    prompt: day.reflectionPrompts[0],
  });
  await entry.waitFor();
  await shoot('reflection');
  await entry.fill(`${await entry.inputValue()}\n\n`.repeat(80));
  await page.getByText(t('reflection.mark.saved'), { exact: true }).waitFor();
  await shoot('reflection-over-limit');
  await leave();

  await goTo(page, 'Reflection', { stopId: kyoto.stops[1].id });
  await entry.waitFor();
  await shoot('reflection-stop-note');
  await setDiskFull(page, true);
  await entry.fill(kyoto.stops[1].activity);
  await page.getByText(t('common.failure.storageFull')).waitFor();
  await shoot('reflection-failed');
  await button(t('common.back')).click();
  await shoot('reflection-leave');
  await button(t('reflection.leave.confirm')).click();
  await expect(entry).toBeHidden();

  await goTo(page, 'Reflection', { journeyId: null });
  await entry.waitFor();
  await shoot('reflection-free-note');
});

tour('record', async ({ page, context, open, shoot, t, lang }) => {
  const button = (name: string) => page.getByRole('button', { name }).first();
  await open();
  const { kyoto, berlin } = await seedRecord(page, lang);

  await goTo(page, 'Record', { journeyId: kyoto.journey.id });
  await button(t('record.askNow')).waitFor();
  await shoot('record');
  await context.setOffline(true);
  await button(t('record.askNow')).click();
  await shoot('record-offline');
  await context.setOffline(false);
  await page.getByRole('radio', { name: t('record.filter.notes') }).click();
  await shoot('record-notes');
  await page
    .getByRole('radio', { name: t('record.filter.translations') })
    .click();
  await shoot('record-translations');
  await button(
    t('record.actionsFor', { name: t('record.type.conversation') }),
  ).click();
  await shoot('record-menu');
  await button(t('common.delete')).click();
  await page.getByText(t('record.deleteTitle.conversation')).waitFor();
  await shoot('record-delete');
  await button(t('common.delete')).click();
  await page.getByText(t('record.empty.translations.title')).waitFor();
  await shoot('record-filter-empty');
  await button(t('common.back')).click();

  await goTo(page, 'Record', { journeyId: berlin.journey.id });
  await page.getByText(t('record.empty.all.title')).waitFor();
  await shoot('record-empty');
  await button(t('common.back')).click();

  await page.evaluate(() => temavia.samples.seedSampleLibrary(temavia.app));
  await goTo(page, 'Record', { journeyId: null });
  const firstMenu = button(t('record.actionsFor', { name: '' }));
  await firstMenu.waitFor();
  await shoot('record-unfiled');
  await firstMenu.click();
  await button(t('record.move')).click();
  await page.getByRole('dialog').getByRole('radio').first().waitFor();
  await shoot('record-move');
});

tour('search', async ({ page, open, shoot, t, lang }) => {
  const field = page.getByRole('searchbox');
  await open();
  const { kyoto, berlin } = await seedRecord(page, lang);

  await goTo(page, 'Search');
  await shoot('search-start');
  await field.fill(CANAL[lang] ?? 'temple');
  await shoot('search-results');
  await field.fill(kyoto.journey.city);
  await shoot('search-city');
  await page
    .getByRole('button', { name: t('common.back'), exact: true })
    .click();

  await goTo(page, 'Search', { journeyId: berlin.journey.id });
  await field.fill('水路');
  await shoot('search-nothing');
  await field.fill('水路'.repeat(101));
  await shoot('search-too-long');
});
