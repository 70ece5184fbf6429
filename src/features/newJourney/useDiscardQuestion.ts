import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/popups/dialogs';

/** Asks before Back throws typed text away. */
export function useDiscardQuestion(hasTypedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasTypedText, async ({ data: { action } }) => {
    const isGenerating = action.type === 'REPLACE';
    const mayLeave =
      isGenerating ||
      (await confirm({
        title: t('newJourney.discard.title'),
        message: t('newJourney.discard.message'),
        confirmLabel: t('newJourney.discard.confirm'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(action);
  });
}
