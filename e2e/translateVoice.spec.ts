import { fakeMicrophone } from './support/fakeMicrophone';
import { planJourney } from '../dev/harness/planJourney';
import { expect, openApp, restartApp, test } from './support/test';
import {
  holdMicrophone,
  microphoneButton,
  openTranslate,
  recordedFor,
  scratchFiles,
  storedTranslations,
  textToTranslate,
} from './support/translate';

test.use(fakeMicrophone('voice'));

const BRIDGE = 'この橋は誰が造ったのですか。';

test('acceptance 6 and 7: a spoken phrase joins its journey, and its star puts it in Phrases', async ({
  page,
  context,
  standIn,
}) => {
  const button = name => page.getByRole('button', { name });
  const phrase = page.getByText(BRIDGE).filter({ visible: true });
  await openApp(page);
  await planJourney(page);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await button('Back').click();
  await openTranslate(page);
  await expect(button('Saving to Kyoto')).toBeVisible();
  await expect(button('Translate from: English')).toBeVisible();
  await expect(button('Translate to: 日本語')).toBeVisible();

  await holdMicrophone(page, 1);
  await page.mouse.up();
  await expect(page.getByText('Who built this bridge?')).toBeVisible();
  await expect(phrase).toBeVisible();
  await expect(page.getByText(/^Kono hashi wa/)).toBeVisible();
  const heard = (await standIn.calls()).filter(
    call => call.task === 'transcription',
  );
  expect(heard).toMatchObject([{ input: { language: 'en' } }]);
  expect(heard[0].wavBytes).toBeGreaterThan(9600);
  expect(await scratchFiles(page)).toEqual([]);

  await button('Star this phrase').click();
  await expect(button('Remove star')).toBeVisible();
  await restartApp(page);
  await button(/Kyoto/).first().click();
  await button(/^Record/).click();
  await expect(phrase).toBeVisible();

  await button('Back').click();
  await expect(button(/^Record/)).toBeVisible();
  await button('Back').click();
  await context.setOffline(true);
  await openTranslate(page);
  await page.getByRole('tab', { name: 'Phrases' }).click();
  await page.getByRole('radio', { name: 'Unfiled' }).click();
  await expect(page.getByText('No phrases here')).toBeVisible();
  await page.getByRole('radio', { name: 'Kyoto' }).click();
  await expect(phrase).toBeVisible();

  await button('Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(BRIDGE);
  await button('Show full screen').click();
  await expect(page.getByRole('dialog').getByText(BRIDGE)).toHaveCSS(
    'font-size',
    '46px',
  );
  await button('Close').click();
  await button('Remove star').click();
  await expect(page.getByText('No phrases here')).toBeVisible();
});

test('taps start and stop a recording, and one tap lets the other person reply', async ({
  page,
}) => {
  const stop = page.getByRole('button', { name: 'Stop and translate' });
  await openApp(page);
  await openTranslate(page);
  await microphoneButton(page).press('Enter');
  await recordedFor(page, 1);
  await stop.click();

  const letThemReply = page.getByRole('button', { name: 'Let them reply' });
  await letThemReply.click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByPlaceholder('Type in English')).toBeVisible();

  await letThemReply.click();
  await expect(page.getByText('日本語でお話しください')).toBeVisible();
  await recordedFor(page, 1);
  await stop.click();
  await expect(
    page.getByRole('button', { name: 'Reply in English' }),
  ).toBeVisible();
  await expect(page.getByPlaceholder('Type in English')).toBeVisible();
  expect(await storedTranslations(page)).toMatchObject([
    { sourceLang: 'en', targetText: BRIDGE, input: 'voice', journeyId: null },
    { sourceLang: 'ja', sourceText: BRIDGE, input: 'voice', journeyId: null },
  ]);
});

test('sliding, backgrounding and leaving the tab each drop the recording unsent', async ({
  page,
  standIn,
}) => {
  const setVisibility = (value: string) =>
    page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await openApp(page);
  await openTranslate(page);

  await holdMicrophone(page, 1);
  await expect(page.getByText('Slide to cancel')).toBeVisible();
  await page.mouse.move(100, 730, { steps: 5 });
  await page.mouse.up();

  await holdMicrophone(page, 1);
  await setVisibility('hidden');
  await page.mouse.up();
  await setVisibility('visible');

  await microphoneButton(page).click();
  await recordedFor(page, 1);
  await page.getByRole('tab', { name: 'Library' }).click();
  await openTranslate(page);

  await expect(microphoneButton(page)).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await standIn.calls()).toEqual([]);
  expect(await scratchFiles(page)).toEqual([]);
});

test('words recognised on the device go as text, and a failure keeps them for Retry', async ({
  page,
  standIn,
}) => {
  await openApp(page);
  await page.evaluate(() => {
    temavia.app.services.speechInput.listen = async ({ onWords }) => {
      onWords('Thank');
      return { stop: async () => ({ kind: 'words', text: 'Thank you' }) };
    };
  });
  await openTranslate(page);
  await standIn.setFaults({ malformed: true });
  await holdMicrophone(page, 1);
  await expect(page.getByText('Thank', { exact: true })).toBeVisible();
  await page.mouse.up();
  await expect(page.getByRole('alert')).toContainText('no usable answer');
  await expect(textToTranslate(page)).toHaveValue('Thank you');

  await standIn.setFaults({ malformed: false });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('ありがとうございます。')).toBeVisible();
  expect(await storedTranslations(page)).toMatchObject([{ input: 'voice' }]);
  expect((await standIn.calls()).map(call => call.task)).not.toContain(
    'transcription',
  );
});
