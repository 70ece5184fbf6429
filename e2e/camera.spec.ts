import {
  facingSign,
  openCamera,
  openPhoto,
  shutter,
  storedPhotos,
  storePlan,
} from './support/camera';
import { expect, openApp, restartApp, test } from './support/test';
import { button } from './support/locators';

test.use(facingSign('latin'));

test('acceptance 8: a printed sign is read, answered in the native language and stored with its photo', async ({
  page,
  context,
  standIn,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  await openApp(page, { nativeLang: 'de' });
  const { journey } = await storePlan(page, { city: 'Berlin' });
  await openCamera(page);
  await expect(
    page.getByRole('textbox', { name: 'Your question' }),
  ).toHaveValue('What am I looking at?');

  await standIn.setFaults({ hold: true });
  await shutter(page).click();
  await expect(
    page.getByRole('progressbar', { name: 'Asking the AI' }),
  ).toBeVisible();
  await shutter(page).click();
  await standIn.setFaults({ hold: false });

  const card = page.getByRole('article');
  await expect(card).toContainText('Saved to Berlin');
  await expect(card).toContainText(
    /Text read\s*Old Town Hall\s+Completed in 1869/,
  );
  await expect(card).toContainText(
    /Context.*Foto.*Period.*1869.*Significance.*Urban planning/,
  );
  expect(await standIn.calls()).toMatchObject([
    {
      input: { nativeLang: 'de', city: 'Berlin', topic: 'Urban planning' },
      jpegBytes: expect.any(Number),
    },
  ]);
  expect([...origins]).toEqual([baseURL]);

  await page
    .getByRole('textbox', { name: 'Ask more about this photo' })
    .fill('Who built it?');
  await button(page, 'Send question').click();
  await expect(
    card.getByRole('heading', { name: 'Who built it?' }),
  ).toBeVisible();

  await restartApp(page);
  const { rows, files } = await storedPhotos(page);
  const photo = {
    journeyId: journey.id,
    imagePath: `photos/${rows[0].id}.jpg`,
    thumbnailPath: `photos/${rows[0].id}-thumb.jpg`,
  };
  expect(rows).toMatchObject([photo, { ...photo, question: 'Who built it?' }]);
  expect(files).toEqual([photo.thumbnailPath, photo.imagePath]);

  await openPhoto(page, rows[0].id);
  await button(page, 'Show the photo full screen').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalHeight',
    960,
  );
  await button(page.getByRole('dialog'), 'Close').click();

  async function deleteThrough(menu: string) {
    await button(page, menu).click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await button(
      page.getByRole('dialog', { name: /^Delete this/ }),
      'Delete',
    ).click();
  }
  await deleteThrough('More actions: What am I looking at?');
  await expect(page.getByRole('article')).toHaveText([/^Who built it/]);
  expect((await storedPhotos(page)).files).toEqual(files);
  await deleteThrough('More actions');
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
  await expect(async () =>
    expect(await storedPhotos(page)).toEqual({ rows: [], files: [] }),
  ).toPass();
});

test('offline, photos stay on screen, and a kept one is asked later', async ({
  page,
  context,
  standIn,
}) => {
  await openApp(page);
  await openCamera(page);
  await expect(shutter(page)).toBeEnabled();
  await context.setOffline(true);
  const keep = button(page, 'Keep photo, ask later');

  await page
    .getByRole('textbox', { name: 'Your question' })
    .fill('How old is it?');
  await shutter(page).click();
  await expect(page.getByRole('alert')).toHaveText('Needs a connection');
  await shutter(page).click();
  await expect(keep).toHaveCount(2);
  expect((await storedPhotos(page)).rows).toEqual([]);

  await keep.last().click();
  await expect(page.getByText('Saved to Unfiled')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Offline:')).toBeHidden();
  await button(page, 'Retry').click();
  await expect(page.getByText('Significance')).toBeVisible();

  await restartApp(page);
  const { rows } = await storedPhotos(page);
  expect(rows).toMatchObject([
    { question: 'How old is it?', answer: null },
    { question: 'What am I looking at?' },
  ]);
  await openPhoto(page, rows[0].id);
  expect(await standIn.calls()).toHaveLength(1);
  await button(page, 'Ask now').click();
  await expect(page.getByRole('article')).toContainText(
    /Context.*How old is it/,
  );
});

test('a refusal leaves no row and no file, and keeps the question', async ({
  page,
  standIn,
}) => {
  await standIn.setFaults({ refuse: true });
  await openApp(page);
  await openCamera(page);
  const question = page.getByRole('textbox', { name: 'Your question' });
  await expect(shutter(page)).toBeEnabled();
  await question.fill('?'.repeat(502));
  await expect(page.getByText('2 characters too many')).toBeVisible();
  await expect(shutter(page)).toBeDisabled();

  await question.fill('Who is this person?');
  await shutter(page).click();
  await expect(page.getByRole('alert')).toHaveText(
    "Couldn't answer this request",
  );
  await expect(shutter(page)).toHaveAttribute('aria-busy', 'false');
  await expect(
    page.getByRole('article').getByRole('button'),
  ).toHaveAccessibleName('Close');
  await expect(question).toHaveValue('Who is this person?');
  expect(await storedPhotos(page)).toEqual({ rows: [], files: [] });
});

test.describe('without the permission', () => {
  test.use({ permissions: [] });

  test('acceptance 9: a denied camera is explained, and runs once granted, only while its tab is in front', async ({
    page,
    context,
  }) => {
    await openApp(page);
    await openCamera(page);
    await expect(page.getByText(/Temavia needs the camera/)).toBeVisible();
    await expect(shutter(page)).toBeHidden();

    const settings = page
      .waitForEvent('dialog')
      .then(dialog => dialog.dismiss());
    await button(page, 'Open Settings').click();
    await settings;
    await context.grantPermissions(['camera']);
    await expect(shutter(page)).toBeEnabled();

    const torch = page.getByRole('switch', { name: 'Torch' });
    await torch.check();
    const stream = await page
      .locator('video')
      .evaluateHandle((video: any) => video.srcObject);
    await page.getByRole('tab', { name: 'Library' }).click();
    await expect
      .poll(() => stream.evaluate(({ active }) => active))
      .toBe(false);
    await openCamera(page);
    await expect(shutter(page)).toBeEnabled();
    await expect(torch).not.toBeChecked();

    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(page.locator('video')).toHaveCount(0);
  });
});
