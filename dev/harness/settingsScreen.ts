import type { FileChooser, Page } from '@playwright/test';

const tap = (page: Page, name: string) =>
  page.getByRole('button', { name }).click();

export const openSettings = (page: Page) =>
  page.getByRole('tab', { name: 'Settings' }).click();

export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await tap(page, 'Back up to a file');
  return download;
}

export async function pickBackup(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  rowLabel = 'Restore from a file',
) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, rowLabel);
  await (await chooser).setFiles(file);
}

/** From Settings to the second confirmation. It gives the button that erases. */
export async function askToErase(page: Page) {
  await tap(page, 'Erase all data');
  await tap(page, 'Continue');
  const lastWord = page.getByRole('button', { name: 'Erase everything' });
  await lastWord.waitFor();
  return lastWord;
}

export const startButton = (page: Page) =>
  page.getByRole('button', { name: 'Start', exact: true });
