import { addSampleLibrary, dragLeft } from '../support/library';
import { tour } from './tour';

tour('library', async ({ page, standIn, open, shoot, t }) => {
  const button = (name: string) => page.getByRole('button', { name }).first();
  const dialog = page.getByRole('dialog');
  const scrollBy = async (distance: number) => {
    await page.mouse.move(8, 300);
    await page.mouse.wheel(0, distance);
  };
  await open();
  await page.getByText(t('library.empty.title')).waitFor();
  await shoot('library-empty');

  await addSampleLibrary(page);
  const leading = button(t('library.nextStop'));
  await leading.waitFor();
  await shoot('library');

  await dragLeft(leading, 120);
  await shoot('library-swipe');
  await page.mouse.up();
  await dialog.waitFor();
  await shoot('library-delete');
  await button(t('common.cancel')).click();

  await standIn.setFaults({ holdAfterStops: 2 });
  await button(t('library.unfinished')).hover();
  await shoot('library-partial');
  await button(t('library.unfinished')).click();
  await page.getByText(t('common.status.generating')).waitFor();
  await scrollBy(260);
  await shoot('library-generating');

  await scrollBy(-5000);
  await leading.hover();
  await button(t('common.more')).click();
  await shoot('library-menu');
  await button(t('library.select.this')).click();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await shoot('library-select');
});

tour('library with long names', async ({ page, open, shoot }) => {
  await open();
  await page.evaluate(() => {
    const { app, samples } = temavia;
    const plan = samples.samplePlan(
      {
        city: 'Santa Cruz de Tenerife',
        lat: 28.47,
        lon: -16.25,
        topic:
          'How volcanic islands find, share and price their water, from galleries to plants',
      },
      3,
    );
    const oneLongWord = samples.samplePlan({
      city: 'Johannesburg',
      lat: -26.2,
      lon: 28.04,
    });
    return samples.storeSamples(app, plan, oneLongWord);
  });
  await page.getByText('Santa Cruz').waitFor();
  await shoot('library-long-names');
});
