import { PHRASEBOOK } from '../../dev/content/phrasebook';
import { fakeMicrophone } from '../support/fakeMicrophone';
import { expect, tour } from './tour';

tour.use(fakeMicrophone('voice'));

tour('translate', async ({ page, context, standIn, lang, open, shoot, t }) => {
  const button = (key: string) =>
    page.getByRole('button', { name: t(key), exact: true }).last();
  const tab = (key: string) => page.getByRole('tab', { name: t(key) });
  const entry = page.getByRole('textbox', { name: t('translate.text') });
  const local = lang === 'ja' ? 'en' : 'ja';
  async function send(text: string) {
    await entry.fill(text);
    await button('translate.translate').click();
  }
  async function say(phrase: number, spoken: string) {
    await send(PHRASEBOOK[phrase][spoken]);
    await expect(entry).toHaveValue('');
    await expect(page.getByRole('progressbar')).toBeHidden();
  }
  const addJourney = (changes: object) =>
    page.evaluate(
      journey =>
        temavia.samples.storeSamples(temavia.app, {
          journeys: [temavia.samples.sampleJourney(journey)],
        }),
      { nativeLang: lang, ...changes },
    );

  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await open();
  await addJourney({});
  await tab('common.tabs.Translate').click();
  await shoot('translate-empty');
  await tab('translate.phrases.title').click();
  await shoot('phrases-empty');
  await button('translate.phrases.start').click();

  await say(5, lang);
  await button('translate.star').click();
  await button('translate.swap').click();
  await say(3, local);
  await button('translate.swap').click();
  await say(1, lang);
  await button('translate.star').click();
  await shoot('translate');

  await button('translate.fullScreen').click();
  await shoot('translate-full-screen');
  await button('common.close').click();

  await button('translate.voice.record').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)/);
  await shoot('translate-holding');
  await page.mouse.move(20, 400, { steps: 4 });
  await page.mouse.up();

  await page.getByRole('button', { name: t('translate.letThemReply') }).click();
  await page.getByText(t('translate.speaker.speak', { lng: local })).waitFor();
  await shoot('translate-replying');
  await button('common.cancel').click();
  await button('translate.swap').click();

  await standIn.setFaults({ hold: true });
  await send(PHRASEBOOK[6][lang]);
  await shoot('translate-waiting');
  await standIn.setFaults({ hold: false, refuse: true });
  await button('common.retry').waitFor();
  await shoot('translate-refused');
  await entry.fill(`${PHRASEBOOK[4][lang]} `.repeat(90));
  await shoot('translate-too-long');
  await entry.fill('');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await button('translate.voice.record').click();
  await button('common.openSettings').waitFor();
  await shoot('translate-denied');

  await tab('translate.phrases.title').click();
  await shoot('phrases');
  await button('translate.readAloud').click();
  await page.getByText(t('translate.noVoice.title')).waitFor();
  await shoot('phrases-no-voice');

  await tab('translate.conversation').click();
  // Typing clears the microphone's notice.
  await entry.fill('.');
  await entry.fill('');
  await addJourney({ city: 'Amsterdam' });
  await page.getByText(t('translate.languageMissing.message')).waitFor();
  await shoot('translate-language-missing');

  await page.evaluate(async () => {
    const [, { id }] = await temavia.app.db.read(
      'SELECT id FROM translations ORDER BY createdAt',
    );
    temavia.navigation.navigate('Conversation', { translationId: id });
  });
  await button('translate.conversationActions').waitFor();
  await shoot('conversation');
});
