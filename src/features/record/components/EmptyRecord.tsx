import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StatePanel } from '../../../components/frame/StatePanel';
import { RECORD_ICONS } from '../../../components/record/recordIcons';
import { Button } from '../../../components/ui/Button';
import type { RecordFilter } from '../recordDays';

export type CaptureTab = 'Translate' | 'Camera';

interface Props {
  /** What there is none of. */
  of: RecordFilter | 'unfiled';
  onAddNote: () => void;
  onCapture: (tab: CaptureTab) => void;
}

const CAPTURED_IN: Partial<Record<Props['of'], CaptureTab>> = {
  translations: 'Translate',
  phrases: 'Translate',
  photos: 'Camera',
};

export function EmptyRecord({ of, onAddNote, onCapture }: Props) {
  const { t } = useTranslation();
  const tab = CAPTURED_IN[of];
  return (
    <StatePanel
      title={t(`record.empty.${of}.title`)}
      message={t(`record.empty.${of}.message`)}
    >
      {tab ? (
        <Button
          icon={RECORD_ICONS[tab === 'Camera' ? 'photo' : 'translation']}
          label={t(`record.open.${tab}`)}
          onPress={() => onCapture(tab)}
        />
      ) : (
        <Button icon={Plus} label={t('record.writeNote')} onPress={onAddNote} />
      )}
    </StatePanel>
  );
}
