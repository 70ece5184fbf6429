import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { useAction } from '../../../hooks/useAction';
import type { Hint } from '../useComposer';

export function HintNotice({ hint }: { hint: Hint }) {
  const { t } = useTranslation();
  const openSettings = useAction(app =>
    app.services.permissions.openSettings(),
  );
  if (hint === 'blank') return <Notice title={t('translate.blank')} />;
  const denied = hint === 'denied';
  return (
    <Notice
      icon={denied ? MicOff : Mic}
      title={t(`translate.voice.${hint}.title`)}
      message={t(`translate.voice.${hint}.message`)}
      action={
        denied
          ? { label: t('common.openSettings'), onPress: openSettings }
          : undefined
      }
    />
  );
}
