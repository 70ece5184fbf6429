import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { backUp } from '../../../actions/backup/backUp';
import { useBackupPopups } from '../../../components/popups/useBackupPopups';
import { LinkRow } from '../../../components/ui/LinkRow';
import { BACKUP_MIME_TYPE } from '../../../domain/backup/format';
import { useAction } from '../../../hooks/useAction';
import { backupLimitsSentence } from '../../../i18n/formatSize';

export function BackupRow({ libraryIsEmpty }: { libraryIsEmpty: boolean }) {
  const { t } = useTranslation();
  const { withProgress, tell, popup } = useBackupPopups();
  const label = t('settings.backup.action');

  const tellFailure = (...paragraphs: string[]) =>
    tell({ title: t('settings.backup.failed'), paragraphs });

  const start = useAction(async app => {
    if (libraryIsEmpty)
      return tell({ title: label, paragraphs: [t('settings.backup.empty')] });
    const outcome = await withProgress(
      t('settings.backup.running'),
      onProgress => backUp(app, onProgress),
    );
    if (outcome.ok)
      await app.services.shareSheet.shareFile(outcome.value, BACKUP_MIME_TYPE);
    else if ('problem' in outcome)
      tellFailure(t('settings.backup.oversized'), backupLimitsSentence(t));
    else if (outcome.failure)
      tellFailure(t(`common.failure.${outcome.failure}`));
  });

  return (
    <>
      <LinkRow icon={Download} label={label} onPress={start} />
      {popup}
    </>
  );
}
