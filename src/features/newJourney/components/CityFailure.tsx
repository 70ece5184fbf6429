import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '../../../components/ui/Notice';
import type { CityChoice } from '../useCityChoice';

export function CityFailure({
  choice: { failure, retry },
}: {
  choice: CityChoice;
}) {
  const { t } = useTranslation();
  if (failure !== 'offline')
    return failure && <FailureNotice failure={failure} onRetry={retry} />;
  return (
    <Notice
      icon={WifiOff}
      title={t('newJourney.offline')}
      action={retry && { label: t('common.retry'), onPress: retry }}
    />
  );
}
