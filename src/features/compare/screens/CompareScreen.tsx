import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadFallback } from '../../../components/frame/ReadFallback';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { TitleBar } from '../../../components/frame/TitleBar';
import { RoomGauge } from '../../../components/ui/RoomGauge';
import { useSetting } from '../../../hooks/useRuntime';
import { useStored } from '../../../hooks/useStored';
import type { StackScreenProps } from '../../../navigation/types';
import { readJourneyOverview } from '../../../storage/journeyOverview';
import { nameSides } from '../sides';
import { CompareView } from './CompareScreen.view';

export function CompareScreen({ route }: StackScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { journeyIds } = route.params;
  const uiLang = useSetting('uiLang');
  const [stacked, setStacked] = useState(false);
  const read = useStored(['compare', ...journeyIds], db =>
    Promise.all(journeyIds.map(id => readJourneyOverview(db, id))),
  );
  const [left, right] = read.data ?? [];
  const sides = left && right && nameSides(left, right, uiLang);

  const header = (
    <>
      <RoomGauge onMeasure={setStacked} />
      <TitleBar
        title={t('compare.title')}
        subtitle={sides?.map(side => side.name).join(' / ')}
      />
    </>
  );

  return (
    <ScreenFrame header={header}>
      {sides ? (
        <CompareView pair={{ sides, stacked }} />
      ) : (
        <ReadFallback read={read} />
      )}
    </ScreenFrame>
  );
}
