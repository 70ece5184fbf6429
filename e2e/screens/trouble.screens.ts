import { goTo } from '../support/seedRecord';
import { tour } from './tour';

tour('trouble with storage', async ({ page, open, shoot, t }) => {
  const button = (key: string) =>
    page.getByRole('button', { name: t(key) }).last();
  async function shootAt(name: string, key: string) {
    await page.getByText(t(key)).waitFor();
    await shoot(name);
  }
  await open();

  await goTo(page, 'Record', { journeyId: 'deleted' });
  await shootAt('trouble-gone', 'common.gone.title');
  await button('common.close').click();

  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await page.evaluate(async () => {
    const { db, services } = temavia.app;
    await db.write([{ sql: 'PRAGMA user_version = 999' }]);
    services.keyValues.setItem = () => Promise.reject(new Error('ENOSPC'));
    services.sql.read = () => Promise.reject(new Error('EIO'));
  });
  await goTo(page, 'Report', { journeyId: 'unreadable' });
  await button('common.retry').waitFor();
  await shoot('trouble-reading');
  await button('common.back').click();

  await button('common.learnerProfile').click();
  await page.getByRole('radio').nth(1).click();
  await shootAt('trouble-saving', 'common.failure.storageFull');

  await page.reload();
  await shootAt('trouble-launching', 'common.launchFailed');
});
