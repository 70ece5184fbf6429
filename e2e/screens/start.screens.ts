import { expect, tour } from './tour';

tour('onboarding', async ({ page, open, shoot, t }) => {
  await open({ onboarded: false });
  await shoot('onboarding');
  await page.getByRole('button', { name: t('common.uiLang') }).click();
  await shoot('onboarding-language');
});

tour('new journey', async ({ page, context, standIn, open, shoot, t }) => {
  const button = (name: string) => page.getByRole('button', { name }).first();
  const closePopup = async () => {
    await button(t('common.close')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await open();
  await button(t('newJourney.title')).click();
  await button(t('newJourney.generate')).click();
  await shoot('new-journey-unanswered');

  await button(t('newJourney.city.placeholder')).click();
  await page
    .getByRole('textbox', { name: t('newJourney.city.search') })
    .fill('Cambridge');
  const suggestion = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Massachusetts' });
  await suggestion.waitFor();
  await shoot('new-journey-city');
  await suggestion.click();
  await button(t('newJourney.ideas.urbanPlanning')).click();
  await shoot('new-journey');

  await button(t('common.calendar.title')).click();
  await shoot('new-journey-calendar');
  await closePopup();
  await button(t('common.learnerProfile')).click();
  await shoot('new-journey-profile');
  await closePopup();

  await standIn.setFaults({ refuse: true });
  await button(t('newJourney.generate')).click();
  await page.getByText(t('common.failure.refused')).waitFor();
  await shoot('new-journey-refused');

  await context.setOffline(true);
  await shoot('new-journey-offline');
  await button(t('common.back')).click();
  await shoot('new-journey-discard');
});
