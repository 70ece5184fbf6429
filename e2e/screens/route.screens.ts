import { openRoute, seedPlan, unpin } from '../support/route';
import { expect, tour } from './tour';

tour('route', async ({ page, context, open, shoot, t, lang }) => {
  const button = (name: string) => page.getByRole('button', { name }).first();
  const show = (view: string) =>
    page.getByRole('radio', { name: t(`route.view.${view}`) }).click();
  const pickDay = (number: number) =>
    page.getByRole('tab', { name: t('common.day', { number }) }).click();
  const toBottom = (target: any) =>
    target.evaluate((element: Element) =>
      element.scrollIntoView({ block: 'end' }),
    );

  await open();
  const topic = t('newJourney.ideas.urbanPlanning');
  const { journey, days, stops } = await seedPlan(
    page,
    { days: 7, nativeLang: lang, topic },
    1,
    plan => {
      unpin(plan.stops[4]);
      plan.stops.filter(stop => stop.dayId === plan.days[6].id).forEach(unpin);
    },
  );
  await page.evaluate(
    entries =>
      temavia.samples.storeSamples(temavia.app, {
        reflections: entries.map(temavia.samples.sampleReflection),
      }),
    [{ stopId: stops[1].id }, { prompt: days[0].reflectionPrompts[0] }].map(
      entry => ({
        ...entry,
        journeyId: journey.id,
        dayId: days[0].id,
        body: stops[5].whyItMatters,
      }),
    ),
  );
  await openRoute(page, journey.id);
  await page.getByRole('checkbox').first().waitFor();
  await shoot('route');
  await page.getByRole('checkbox').first().click();
  await toBottom(page.getByRole('checkbox', { checked: true }));
  await shoot('route-stop');
  await toBottom(button(days[0].reflectionPrompts.at(-1)));
  await shoot('route-prompts');
  await pickDay(7);
  await shoot('route-last-day');

  await show('map');
  await shoot('route-map-no-pins');
  await pickDay(1);
  await shoot('route-map');
  await context.setOffline(true);
  await pickDay(2);
  await shoot('route-map-offline');
  await context.setOffline(false);
  await page.getByRole('tab', { name: t('route.allDays') }).click();
  await shoot('route-map-all-days');
  await page.evaluate(() => (temavia.app.services.map.Canvas = null));
  await pickDay(1);
  await shoot('route-map-no-key');

  await button(t('common.more')).click();
  await shoot('route-menu');
  await button(t('route.edit.title')).click();
  await button(t('route.add.title')).click();
  await page.getByRole('textbox').fill('Café Bibliotic');
  await shoot('route-add-stop');
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await shoot('route-edit');
});

tour('unfinished route', async ({ page, standIn, open, shoot, t, lang }) => {
  await open();
  const topic = t('newJourney.ideas.urbanPlanning');
  const { journey } = await seedPlan(
    page,
    {
      days: 3,
      nativeLang: lang,
      topic,
      status: 'partial',
      routeComplete: false,
    },
    0,
    plan => Object.assign(plan, { days: plan.days.slice(0, 1), stops: [] }),
  );
  await openRoute(page, journey.id);
  const resume = page.getByRole('button', { name: t('route.resume.action') });
  await resume.waitFor();
  await shoot('route-partial');
  await standIn.setFaults({ hold: true });
  await resume.click();
  await shoot('route-streaming');
  await page.getByRole('tab').nth(1).click();
  await shoot('route-days-to-come');
  await page.getByRole('radio', { name: t('route.view.map') }).click();
  await shoot('route-map-waiting');
});
