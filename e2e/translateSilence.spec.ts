import { fakeMicrophone } from './support/fakeMicrophone';
import { expect, openApp, test } from './support/test';
import {
  holdMicrophone,
  microphoneButton,
  openTranslate,
  scratchFiles,
  storedTranslations,
  translateTyped,
} from './support/translate';

test.use(fakeMicrophone('silence'));

test('silence, a slip of the finger and a denied microphone are each explained, and send nothing', async ({
  page,
  context,
}) => {
  const sent = [];
  page.on(
    'request',
    request => request.method() === 'POST' && sent.push(request.url()),
  );
  const notice = page.getByRole('alert');
  await openApp(page);
  await openTranslate(page);

  // Both taps come from inside the page, so that no load can stretch the time between them.
  await microphoneButton(page).evaluate(async (button: HTMLElement) => {
    button.click();
    await Promise.resolve();
    button.click();
  });
  await expect(notice).toContainText('That was too short');

  await holdMicrophone(page, 2);
  await page.mouse.up();
  await expect(notice).toContainText('No speech was heard');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await microphoneButton(page).click();
  await expect(notice).toContainText('Microphone access is off');
  const settings = page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await settings;

  expect(sent).toEqual([]);
  expect(await scratchFiles(page)).toEqual([]);
  await translateTyped(page, 'Hello.');
  expect(await storedTranslations(page)).toMatchObject([
    { targetText: 'こんにちは。' },
  ]);
});
