import type { Page } from '@playwright/test';

export async function pickCity(
  page: Page,
  typed: string,
  suggestion: RegExp = new RegExp(`^${typed}`),
) {
  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByRole('textbox', { name: 'Search for a city' }).fill(typed);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: suggestion })
    .first()
    .click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** From the Library to a filled-in New journey form. */
export async function fillJourneyForm(
  page: Page,
  { city = 'Kyoto', topic = 'urban planning', days = 2 } = {},
) {
  await page.getByRole('button', { name: 'New journey' }).click();
  await pickCity(page, city);
  await page.getByRole('textbox', { name: 'Topic' }).fill(topic);
  await page.getByRole('radio', { name: `${days} day` }).click();
}

export const generateButton = (page: Page) =>
  page.getByRole('button', { name: 'Generate', exact: true });

export async function planJourney(page: Page, answers = {}) {
  await fillJourneyForm(page, answers);
  await generateButton(page).click();
}
