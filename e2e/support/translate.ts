import { expect, type Page } from '@playwright/test';

export const textToTranslate = (page: Page) =>
  page.getByRole('textbox', { name: 'Text to translate' });

export const translateButton = (page: Page) =>
  page.getByRole('button', { name: 'Translate', exact: true });

export const openTranslate = (page: Page) =>
  page.getByRole('tab', { name: 'Translate' }).click();

/** From any tab to a saved translation. */
export async function translateTyped(page: Page, text: string) {
  await openTranslate(page);
  await textToTranslate(page).fill(text);
  await translateButton(page).click();
  await expect(textToTranslate(page)).toHaveValue('');
}

export const storedTranslations = (page: Page) =>
  page.evaluate(() =>
    temavia.app.db.read('SELECT * FROM translations ORDER BY createdAt'),
  );

export const scratchFiles = (page: Page) =>
  page.evaluate(() => temavia.app.services.files.list('scratch'));

export const microphoneButton = (page: Page) =>
  page.getByRole('button', { name: 'Record speech' });

/** Waits until the timer shows at least this many seconds, from 1 to 9. */
export const recordedFor = (page: Page, seconds: number) =>
  expect(page.getByRole('timer')).toHaveText(
    new RegExp(`^0:(?!0[0-${seconds - 1}])`),
  );

/** The mouse is still down afterwards. */
export async function holdMicrophone(page: Page, seconds: number) {
  await expect(microphoneButton(page)).toBeEnabled();
  await microphoneButton(page).hover();
  await page.mouse.down();
  await recordedFor(page, seconds);
}
