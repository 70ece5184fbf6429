import type { TFunction } from 'i18next';
import { BACKUP_LIMITS } from '../domain/backup/format';
import { roundedSize } from '../domain/bytes';

export function formatSize(bytes: number, t: TFunction): string {
  const { unit, size } = roundedSize(bytes);
  return t(`settings.size.${unit}`, { size });
}

export const backupLimitsSentence = (t: TFunction) =>
  t('settings.backup.limits', {
    total: formatSize(BACKUP_LIMITS.totalBytes, t),
    rows: formatSize(BACKUP_LIMITS.rowBytes, t),
    entry: formatSize(BACKUP_LIMITS.entryBytes, t),
  });
