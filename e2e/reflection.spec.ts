import { goTo, seedRecord, setDiskFull } from './support/seedRecord';
import { expect, openApp, restartApp, test } from './support/test';
import { buttonContaining } from './support/locators';

const back = page => page.getByRole('button', { name: 'Back', exact: true });
const mark = (page, text) => page.getByText(text, { exact: true });

async function openUnansweredPrompt(page) {
  await openApp(page);
  const { kyoto } = await seedRecord(page);
  const day = kyoto.days[1];
  const target = { dayId: day.id, prompt: day.reflectionPrompts[0] };
  const reopen = () => goTo(page, 'Reflection', target);
  await reopen();
  await expect(
    page.getByRole('heading', { name: target.prompt }),
  ).toBeVisible();
  return {
    reopen,
    entry: page.getByRole('textbox', { name: 'Your reflection' }),
    stored: () =>
      page.evaluate(
        id =>
          temavia.app.db.read(
            'SELECT body, excess FROM reflections WHERE dayId = ?',
            [id],
          ),
        day.id,
      ),
  };
}

test('leaving beats the autosave, and so does backgrounding', async ({
  page,
}) => {
  const { entry, reopen, stored } = await openUnansweredPrompt(page);
  await expect(entry).toBeFocused();
  // In one task, so that no autosave can come between typing and leaving.
  await back(page).evaluate(element => {
    document.execCommand('insertText', false, 'sluice gate');
    element.click();
  });
  await expect(entry).toBeHidden();
  await restartApp(page);
  await reopen();
  await expect(entry).toHaveValue('sluice gate');

  await entry.fill('sluice gate, rusted');
  await back(page).click();
  await expect(entry).toBeHidden();
  await reopen();
  await expect(entry).toHaveValue('sluice gate, rusted');

  await entry.press('End');
  await page.evaluate(() => {
    // A phone stops an app's timers when it goes to the background.
    const { setTimeout } = window;
    window.setTimeout = (() => 0) as any;
    document.execCommand('insertText', false, ' shut');
    window.setTimeout = setTimeout;
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect
    .poll(stored)
    .toEqual([{ body: 'sluice gate, rusted shut', excess: '' }]);
});

test('offline, it keeps the excess as a draft and removes an emptied entry', async ({
  page,
  context,
}) => {
  const { entry, reopen, stored } = await openUnansweredPrompt(page);
  await context.setOffline(true);
  const body = '水'.repeat(5000);
  await entry.fill(`${body}路閣`);
  await expect(mark(page, 'Saved')).toBeVisible();
  await expect(page.getByText('2 characters too many')).toBeVisible();
  await expect(
    page.getByText('Only the first 5,000 characters join the record.'),
  ).toBeVisible();
  expect(await stored()).toEqual([{ body, excess: '路閣' }]);

  await back(page).click();
  await reopen();
  await expect(entry).toHaveValue(`${body}路閣`);
  await entry.clear();
  await expect(page.getByText('Removed from the record')).toBeVisible();
  await expect(mark(page, 'Saved')).toBeHidden();
  expect(await stored()).toEqual([]);
});

test('a failed write says so and keeps the text, also on leaving', async ({
  page,
}) => {
  const { entry, stored } = await openUnansweredPrompt(page);
  await setDiskFull(page, true);
  await entry.fill('sluice gate');
  await expect(mark(page, 'Not saved')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('storage is full');

  await back(page).click();
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  await buttonContaining(page, 'Cancel').click();
  await expect(entry).toHaveValue('sluice gate');

  await setDiskFull(page, false);
  await buttonContaining(page, 'Retry').click();
  await expect(mark(page, 'Saved')).toBeVisible();

  await setDiskFull(page, true);
  await entry.fill('given up');
  await back(page).click();
  await buttonContaining(page, 'Leave').click();
  await expect(entry).toBeHidden();
  expect(await stored()).toEqual([{ body: 'sluice gate', excess: '' }]);
});
