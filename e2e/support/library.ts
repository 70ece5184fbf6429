import { expect, type Locator, type Page } from '@playwright/test';

export const addSampleLibrary = (page: Page) =>
  page.evaluate(() => temavia.samples.seedSampleLibrary(temavia.app));

/** A card is a button, and in select mode a checkbox. */
export function journeyCard(page: Page, city: string) {
  const name = new RegExp(`^${city}`);
  return page
    .getByRole('button', { name })
    .or(page.getByRole('checkbox', { name }));
}

/** Drags to the left and keeps the button down. */
export async function dragLeft(target: Locator, distance: number) {
  const { mouse } = target.page();
  await target.hover({ position: { x: 250, y: 40 } });
  const { x, y } = await target.boundingBox();
  await mouse.down();
  await mouse.move(x + 250 - distance, y + 40, { steps: 8 });
}

/** For a row that its list has not drawn yet. */
export async function scrollDownTo(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(190, 400);
  await expect(async () => {
    await mouse.wheel(0, 3000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
}
