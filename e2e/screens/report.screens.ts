import { seedPlan } from '../support/route';
import { tour } from './tour';

tour('report', async ({ page, context, standIn, lang, open, shoot, t }) => {
  const press = (key: string) =>
    page.getByRole('button', { name: t(key), exact: true }).click();
  const openReport = (journeyId: string) =>
    page.evaluate(
      id => temavia.navigation.navigate('Report', { journeyId: id }),
      journeyId,
    );
  await open();
  await openReport((await seedPlan(page, { nativeLang: lang }, 1)).journey.id);
  await shoot('report-empty-record');
  await press('common.back');

  await page.evaluate(() => temavia.samples.seedSampleLibrary(temavia.app));
  await openReport('sample-kyoto');
  await shoot('report-none');
  await context.setOffline(true);
  await press('report.generate');
  await shoot('report-offline');

  await context.setOffline(false);
  await standIn.setFaults({ hold: true });
  await press('common.retry');
  await shoot('report-writing');
  await standIn.setFaults({ hold: false });
  const summary = page.getByRole('region', { name: t('report.summary') });
  await summary.waitFor();
  await shoot('report');
  await summary.scrollIntoViewIfNeeded();
  await shoot('report-end');

  await standIn.setFaults({ refuse: true });
  await press('report.regenerate');
  await page.getByText(t('common.failure.refused')).waitFor();
  await shoot('report-refused');
  await press('report.carryOn');
  await shoot('new-journey-carried');
});
