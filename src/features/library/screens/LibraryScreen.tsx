import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../../components/frame/ScreenFrame';
import { StatePanel } from '../../../components/frame/StatePanel';
import { TitleBar } from '../../../components/frame/TitleBar';
import { Button } from '../../../components/ui/Button';
import { useJourneyHeadlines } from '../../../hooks/useFiling';
import type { TabScreenProps } from '../../../navigation/types';

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<TitleBar isTab title={t('common.tabs.Library')} />}>
      {useJourneyHeadlines().data?.map(({ id, city }) => (
        <Button
          key={id}
          look="tinted"
          label={city}
          onPress={() => navigation.navigate('Route', { journeyId: id })}
        />
      ))}
      <StatePanel title={t('common.tabs.Library')}>
        <Button
          label={t('newJourney.title')}
          onPress={() => navigation.navigate('NewJourney')}
        />
      </StatePanel>
    </ScreenFrame>
  );
}
