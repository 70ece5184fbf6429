import { useTranslation } from 'react-i18next';
import { Covers } from '../components/Covers';
import { Discoveries } from '../components/Discoveries';
import { Objectives } from '../components/Objectives';
import { Passage, Passages } from '../components/Passages';
import { RecordTally } from '../components/RecordTally';
import { Section, SideBySide } from '../components/SideBySide';
import type { Pair, Side } from '../sides';

function Topic({ side: { journey } }: { side: Side }) {
  return (
    <Passage variant="body" weight="semibold" lang={journey.nativeLang}>
      {journey.topic}
    </Passage>
  );
}

function OpenQuestions({ side: { report } }: { side: Side }) {
  const { t } = useTranslation();
  return report ? (
    <Passages texts={report.openQuestions} lang={report.lang} />
  ) : (
    <Passage color="muted">{t('compare.withReport')}</Passage>
  );
}

export function CompareView({ pair }: { pair: Pair }) {
  const { t } = useTranslation();
  return (
    <>
      <Covers pair={pair} />
      <Section title={t('compare.topic')}>
        <SideBySide pair={pair}>{side => <Topic side={side} />}</SideBySide>
      </Section>
      <Section title={t('compare.objectives')}>
        <Objectives pair={pair} />
      </Section>
      <Section title={t('report.discoveries')}>
        <SideBySide pair={pair}>
          {side => <Discoveries side={side} />}
        </SideBySide>
      </Section>
      <Section title={t('report.openQuestions')}>
        <SideBySide pair={pair}>
          {side => <OpenQuestions side={side} />}
        </SideBySide>
      </Section>
      <Section title={t('compare.record')}>
        <SideBySide pair={pair}>
          {side => <RecordTally side={side} />}
        </SideBySide>
      </Section>
    </>
  );
}
