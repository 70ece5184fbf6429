import { expect, openApp, restartApp, test } from './support/test';
import {
  openTranslate,
  storedTranslations,
  textToTranslate,
  translateButton,
} from './support/translate';

const addJourney = (page, city: string) =>
  page.evaluate(
    name =>
      temavia.samples.storeSamples(temavia.app, {
        journeys: [temavia.samples.sampleJourney({ id: name, city: name })],
      }),
    city,
  );

async function pick(page, opener: string, option: string) {
  await page.getByRole('button', { name: opener }).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

test('failures keep the text and save nothing, and Retry makes one row where it was tapped', async ({
  page,
  context,
  standIn,
}) => {
  const notice = page.getByRole('alert');
  const retry = page.getByRole('button', { name: 'Retry' });
  await openApp(page);
  await addJourney(page, 'Berlin');
  await openTranslate(page);

  await textToTranslate(page).fill(' \n');
  await translateButton(page).click();
  await expect(notice).toHaveText('Type something to translate.');
  await textToTranslate(page).fill('𠮷'.repeat(1001));
  await expect(notice).toHaveText('1 character too many');
  await expect(translateButton(page)).toBeDisabled();
  await textToTranslate(page).fill('𠮷'.repeat(1000));
  await expect(page.getByText('1,000 / 1,000')).toBeVisible();
  await expect(translateButton(page)).toBeEnabled();

  await textToTranslate(page).fill('Who built this bridge?');
  await context.setOffline(true);
  await translateButton(page).click();
  await expect(retry).toBeVisible();
  await expect(notice).toHaveText('Needs a connection');
  await context.setOffline(false);
  await page.waitForFunction(() => temavia.app.online.getState());
  expect(await standIn.calls()).toEqual([]);

  await page.route('**/translate', route => route.fulfill({ status: 504 }), {
    times: 1,
  });
  await retry.click();
  await expect(notice).toContainText('took too long');
  await standIn.setFaults({ refuse: true });
  await retry.click();
  await expect(notice).toHaveText("Couldn't answer this request");
  await expect(textToTranslate(page)).toHaveValue('Who built this bridge?');
  expect(await storedTranslations(page)).toEqual([]);

  await standIn.setFaults({ refuse: false, hold: true });
  await retry.evaluate((button: HTMLElement) => [
    button.click(),
    button.click(),
  ]);
  await pick(page, 'Saving to Berlin', 'Unfiled');
  await standIn.setFaults({ hold: false });
  await expect(textToTranslate(page)).toHaveValue('');
  expect(await storedTranslations(page)).toMatchObject([
    { journeyId: 'Berlin', targetText: 'Wer hat diese Brücke gebaut?' },
  ]);
});

test('the pair follows the journey until it is picked, and a missing language is named once', async ({
  page,
}) => {
  const button = name => page.getByRole('button', { name });
  await openApp(page, { nativeLang: 'de' });
  await openTranslate(page);
  await expect(button('Translate to: English')).toBeVisible();
  await addJourney(page, 'Seoul');
  await pick(page, 'Translate to: 한국어', 'Deutsch');
  await expect(button('Translate from: 한국어')).toBeVisible();

  await addJourney(page, 'Amsterdam');
  await expect(page.getByRole('alert')).toContainText(
    'local language of Amsterdam',
  );
  await restartApp(page);
  await openTranslate(page);
  await expect(button('Translate from: 한국어')).toBeVisible();
  await expect(button('Translate to: Deutsch')).toBeVisible();
  await expect(page.getByText('Start a conversation')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Japanese keeps its own glyphs and a local voice under a French interface', async ({
  page,
}) => {
  await page.addInitScript(() => {
    globalThis.SpeechSynthesisUtterance = class {
      constructor(text) {
        this.text = text;
      }
    };
    speechSynthesis.getVoices = () => [
      { name: 'remote', lang: 'ja-JP', localService: false },
      { name: 'local', lang: 'ja-JP', localService: true },
    ];
    speechSynthesis.speak = utterance => (globalThis.spoken = utterance);
    speechSynthesis.cancel = () => globalThis.spoken?.onerror();
  });
  const button = name => page.getByRole('button', { name, exact: true });
  await openApp(page, {
    uiLang: 'fr',
    nativeLang: 'fr',
    translatePair: { source: 'zh', target: 'ja' },
  });
  await page.getByRole('tab', { name: 'Traduire' }).click();
  await page.getByRole('textbox').fill('直');
  await button('Traduire').click();
  await expect(page.getByText('[仮の翻訳] 直')).toHaveAttribute(
    'lang',
    'ja-JP',
  );
  await expect(page.getByText('直', { exact: true })).toHaveAttribute(
    'lang',
    'zh-CN',
  );

  await button('Lire à voix haute').click();
  await button('Arrêter la lecture').click();
  await expect(button('Lire à voix haute')).toBeVisible();
  expect(await page.evaluate(() => [spoken.text, spoken.voice.name])).toEqual([
    '[仮の翻訳] 直',
    'local',
  ]);

  await button('Afficher en plein écran').click();
  await expect(
    page.getByRole('dialog').getByText('[仮の翻訳] 直'),
  ).toHaveAttribute('lang', 'ja-JP');
});

test('a conversation opens at its turn, and can be moved and deleted', async ({
  page,
}) => {
  const turn = (number: number) =>
    page.getByText(`Turn ${number}`, { exact: true });
  const confirmDelete = () =>
    page
      .getByRole('dialog', { name: /\?$/ })
      .getByRole('button', { name: 'Delete' })
      .click();
  await openApp(page);
  await addJourney(page, 'Kyoto');
  await page.evaluate(async () => {
    const { app, navigation, samples } = temavia;
    await samples.storeSamples(app, {
      translations: Array.from({ length: 30 }, (_, index) =>
        samples.sampleTranslation({
          id: `turn-${index}`,
          sourceText: `Turn ${index}`,
        }),
      ),
    });
    navigation.navigate('Conversation', { translationId: 'turn-15' });
  });
  await expect(turn(15)).toBeInViewport();
  await expect(turn(0)).not.toBeInViewport();

  await pick(page, 'More actions', 'Delete');
  await confirmDelete();
  await expect(turn(15)).toBeHidden();
  await expect(turn(14)).toBeInViewport();

  await page
    .getByRole('button', { name: 'Move or delete this conversation' })
    .click();
  await page.getByRole('dialog').getByText(/^Move/).click();
  await page.getByRole('dialog').getByText('Kyoto').click();
  await expect(page.getByText('Kyoto · English – 日本語')).toBeVisible();
  expect((await storedTranslations(page)).map(row => row.journeyId)).toEqual(
    Array(29).fill('Kyoto'),
  );

  await pick(page, 'Move or delete this conversation', 'Delete');
  await confirmDelete();
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
  expect(await storedTranslations(page)).toEqual([]);
});
