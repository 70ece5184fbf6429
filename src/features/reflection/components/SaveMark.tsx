import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { DraftState } from '../../../actions/reflectionDraft';
import { Tag } from '../../../components/ui/Tag';

/** Says Saved only while the text on screen is the text that was committed. */
export function SaveMark({ text, savedText, failure }: DraftState) {
  const { t } = useTranslation();
  if (failure)
    return (
      <Tag tone="red" icon={CircleAlert} label={t('reflection.mark.failed')} />
    );
  if (text !== savedText) return <Tag label={t('reflection.mark.saving')} />;
  if (text.trim() === '') return null;
  return <Tag tone="green" icon={Check} label={t('reflection.mark.saved')} />;
}
