import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { failureReason } from '../../domain/failure';
import { useGoBack } from '../../hooks/useGoBack';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { GhostLines } from '../ui/GhostLines';
import { StatePanel } from './StatePanel';

/** What a scrolling `ScreenFrame` shows while a read is loading, has failed or found nothing. */
export function ReadFallback({ read }: { read: UseQueryResult }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  if (read.isError) {
    return (
      <StatePanel
        icon={CircleAlert}
        tone="red"
        title={t('common.readFailed')}
        message={t(`common.failure.${failureReason(read.error)}`)}
      >
        <Button label={t('common.retry')} onPress={read.refetch} />
      </StatePanel>
    );
  }
  if (read.isPending) {
    return (
      <Block accessible role="progressbar" aria-label={t('common.loading')}>
        <GhostLines />
      </Block>
    );
  }
  return (
    <StatePanel
      title={t('common.gone.title')}
      message={t('common.gone.message')}
    >
      <Button label={t('common.close')} onPress={goBack} />
    </StatePanel>
  );
}
