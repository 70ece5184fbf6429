import type { TFunction } from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { restore, type RestoreTally } from '../actions/backup/restore';
import { useAction } from '../hooks/useAction';
import { backupLimitsSentence } from '../i18n/formatSize';
import type { Outcome } from './popups/OutcomePopup';
import { useBackupPopups } from './popups/useBackupPopups';
import { RECORD_ICONS } from './record/recordIcons';
import { LinkRow } from './ui/LinkRow';

const COUNTED = [
  ['journeys', MapPin],
  ['notes', RECORD_ICONS.note],
  ['translations', RECORD_ICONS.translation],
  ['photos', RECORD_ICONS.photo],
] as const;

function success(tally: RestoreTally, t: TFunction): Outcome {
  const facts = COUNTED.filter(([kind]) => tally[kind] > 0).map(
    ([kind, icon]) => ({
      icon,
      text: t(`settings.restore.count.${kind}`, { count: tally[kind] }),
    }),
  );
  return facts.length > 0
    ? {
        title: t('settings.restore.done'),
        paragraphs: [t('settings.restore.changed')],
        facts,
      }
    : {
        title: t('settings.restore.nothingNew.title'),
        paragraphs: [t('settings.restore.nothingNew.message')],
      };
}

/** A row for a flush `Block` that runs the whole restore. */
export function RestoreRow() {
  const { t } = useTranslation();
  const { withProgress, tell, popup } = useBackupPopups();

  const tellFailure = (...causes: string[]) =>
    tell({
      title: t('settings.restore.failed'),
      paragraphs: [...causes, t('settings.restore.untouched')],
    });

  const start = useAction(async app => {
    const picked = await app.services.documentPicker.pickZip();
    if (!picked) return;
    const outcome = await withProgress(
      t('settings.restore.running'),
      onProgress => restore(app, picked, onProgress),
    );
    if (outcome.ok) tell(success(outcome.value, t));
    else if ('problem' in outcome)
      tellFailure(
        t(`settings.restore.problem.${outcome.problem}`),
        ...(outcome.problem === 'oversized' ? [backupLimitsSentence(t)] : []),
      );
    else if (outcome.failure)
      tellFailure(t(`common.failure.${outcome.failure}`));
  });

  return (
    <>
      <LinkRow
        icon={Upload}
        label={t('settings.restore.action')}
        onPress={start}
      />
      {popup}
    </>
  );
}
