import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StatePanel } from '../../../components/frame/StatePanel';
import { Button } from '../../../components/ui/Button';
import type { FailureReason } from '../../../domain/failure';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface Props {
  isRecordEmpty: boolean;
  failure: FailureReason | null;
  onGenerate: () => void;
  onWriteNote: () => void;
}

export function NoReport({
  isRecordEmpty,
  failure,
  onGenerate,
  onWriteNote,
}: Props) {
  const { t } = useTranslation();
  const problem = failure && t(`common.failure.${failure}`);
  useAnnouncement(problem);

  if (isRecordEmpty) {
    return (
      <StatePanel
        title={t('report.emptyRecord')}
        message={t('report.explanation')}
      >
        <Button label={t('record.writeNote')} onPress={onWriteNote} />
      </StatePanel>
    );
  }
  if (problem) {
    const offline = failure === 'offline';
    return (
      <StatePanel
        icon={offline ? WifiOff : CircleAlert}
        tone={offline ? 'amber' : 'red'}
        title={problem}
        message={t('report.recordSafe')}
      >
        <Button label={t('common.retry')} onPress={onGenerate} />
      </StatePanel>
    );
  }
  return (
    <StatePanel title={t('report.none')} message={t('report.explanation')}>
      <Button label={t('report.generate')} onPress={onGenerate} />
    </StatePanel>
  );
}
