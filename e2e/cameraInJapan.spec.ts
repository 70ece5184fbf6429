import {
  facingSign,
  openCamera,
  openCameraAtStop,
  shutter,
  storedPhotos,
  storePlan,
} from './support/camera';
import { expect, openApp, test } from './support/test';

// A file of its own, since a browser's fake camera shows one picture.
test.use(facingSign('japanese'));

test("acceptance 8: a Japanese sign is read at a stop, and saved to that stop's journey", async ({
  page,
  standIn,
}) => {
  await openApp(page);
  const {
    journey,
    stops: [stop],
  } = await storePlan(page);
  await storePlan(page, { city: 'Berlin' });
  const script = page.getByRole('button', { name: 'Script of the text' });
  const stopChip = page.getByRole('button', { name: stop.placeName });

  await openCamera(page);
  await expect(script).toHaveText('Latin script');
  await script.click();
  await page.getByRole('radio', { name: 'Korean' }).click();
  await expect(script).toHaveText('Korean');

  await openCameraAtStop(page, stop.id);
  await expect(
    page.getByRole('button', { name: 'Saving to Kyoto' }),
  ).toBeVisible();
  await expect(stopChip).toBeVisible();
  await expect(script).toHaveText('Japanese');
  await shutter(page).click();

  await expect(page.getByRole('article')).toContainText(
    /Text read.*水路閣.*Context.*The text in your photo reads/s,
  );
  const ocrText = expect.stringContaining('明治時代の水道橋');
  expect(await standIn.calls()).toMatchObject([
    { input: { ocrText, city: 'Kyoto', place: stop.placeName } },
  ]);
  expect((await storedPhotos(page)).rows).toMatchObject([
    { journeyId: journey.id, stopId: stop.id, ocrLang: 'ja', ocrText },
  ]);

  await page.getByRole('tab', { name: 'Library' }).click();
  await openCamera(page);
  await expect(shutter(page)).toBeEnabled();
  await expect(stopChip).toBeHidden();
});
