import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Side } from '../sides';
import { CellLink } from './CellLink';
import { Passages } from './Passages';
import { ReportOffer } from './ReportOffer';

export function Discoveries({ side }: { side: Side }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!side.report) return <ReportOffer side={side} />;
  const { discoveries, lang, journeyId } = side.report;
  return (
    <>
      <Passages texts={discoveries} lang={lang} />
      <CellLink
        side={side}
        label={t('compare.openReport')}
        onPress={() => navigation.navigate('Report', { journeyId })}
      />
    </>
  );
}
