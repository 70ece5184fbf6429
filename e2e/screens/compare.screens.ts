import { addSampleLibrary } from '../support/library';
import { tour } from './tour';

tour('compare', async ({ page, standIn, open, shoot, t }) => {
  const compare = (...cities: string[]) =>
    page.evaluate(
      journeyIds => temavia.navigation.navigate('Compare', { journeyIds }),
      cities.map(city => `sample-${city}`),
    );
  const section = (key: string) => page.getByRole('region', { name: t(key) });
  const scrollTo = (key: string) =>
    section(key).evaluate(block => block.scrollIntoView());
  await open();
  await addSampleLibrary(page);

  await compare('amsterdam', 'kyoto');
  await section('compare.topic').waitFor();
  await shoot('compare');
  await scrollTo('report.discoveries');
  await shoot('compare-discoveries');
  await scrollTo('compare.record');
  await shoot('compare-record');

  await compare('kyoto', 'berlin');
  const generate = page.getByRole('button', { name: t('report.generate') });
  await standIn.setFaults({ refuse: true });
  await page.getByText(t('report.emptyRecord')).waitFor();
  await generate.click();
  await page.getByText(t('common.failure.refused')).waitFor();
  await scrollTo('report.discoveries');
  await shoot('compare-refused');
  await standIn.setFaults({ refuse: false, hold: true });
  await generate.click();
  await shoot('compare-writing');
});
