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
