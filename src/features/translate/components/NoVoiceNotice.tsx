import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';

export function NoVoiceNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      title={t('translate.noVoice.title')}
      message={t('translate.noVoice.message')}
    />
  );
}
