import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { FailureReason } from '../../domain/failure';
import { Button } from '../ui/Button';
import { ScreenFrame } from './ScreenFrame';
import { StatePanel } from './StatePanel';

interface Props {
  /** Why the library would not open. Absent after a crash. */
  launchFailure?: FailureReason;
  onRetry: () => void;
}

export function Breakdown({ launchFailure, onRetry }: Props) {
  const { t } = useTranslation();
  const wasErasing = launchFailure === 'eraseUnfinished';
  const launchTitle = wasErasing
    ? 'settings.erase.failed.title'
    : 'common.launchFailed';
  const sentences = [
    launchFailure && t(`common.failure.${launchFailure}`),
    !wasErasing && t('common.nothingDeleted'),
  ];
  return (
    <ScreenFrame>
      <StatePanel
        icon={TriangleAlert}
        tone="red"
        title={t(launchFailure ? launchTitle : 'common.crashed')}
        message={sentences.filter(Boolean).join('\n')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </StatePanel>
    </ScreenFrame>
  );
}
