import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseAll } from '../../../actions/erase';
import { confirm } from '../../../components/popups/dialogs';
import { Popup } from '../../../components/popups/Popup';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { LinkRow } from '../../../components/ui/LinkRow';
import { FailureNotice } from '../../../components/ui/Notice';
import { failureReason, type FailureReason } from '../../../domain/failure';
import { showToast } from '../../../hooks/toast';
import { useAction } from '../../../hooks/useAction';

export function EraseRow() {
  const { t, i18n } = useTranslation();
  const [begun, setBegun] = useState(false);
  const [failure, setFailure] = useState<FailureReason | null>(null);

  const erase = useAction(async app => {
    setBegun(true);
    setFailure(null);
    try {
      await eraseAll(app);
      // In the device's language, to which the app has just returned.
      showToast(i18n.t('settings.erase.done'));
    } catch (error) {
      setFailure(failureReason(error));
    }
  });

  const confirmed = (step: 'first' | 'second') =>
    confirm({
      title: t(`settings.erase.${step}.title`),
      message: t(`settings.erase.${step}.message`),
      confirmLabel: t(`settings.erase.${step}.confirm`),
      destructive: true,
    });

  const ask = useAction(async () => {
    if ((await confirmed('first')) && (await confirmed('second')))
      await erase();
  });

  return (
    <>
      <LinkRow
        destructive
        icon={Trash}
        label={t('settings.erase.action')}
        onPress={ask}
      />
      {/* It cannot be dismissed: a half-erased library is no place to go back to. */}
      <Popup
        visible={begun}
        title={t(
          failure ? 'settings.erase.failed.title' : 'settings.erase.action',
        )}
        footer={
          <Button
            busy={!failure}
            look={failure ? 'filled' : 'quiet'}
            label={t(failure ? 'common.retry' : 'settings.erase.running')}
            onPress={erase}
          />
        }
      >
        {failure && <FailureNotice failure={failure} />}
        <AppText color="muted">
          {t(failure ? 'settings.erase.failed.message' : 'settings.keepOpen')}
        </AppText>
      </Popup>
    </>
  );
}
