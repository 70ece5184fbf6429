import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm, type Confirmation } from './dialogs';

/** Asks before Back throws typed text away. A screen that replaces itself has used its text. */
export function useDiscardQuestion(
  hasTypedText: boolean,
  question: Confirmation,
): void {
  const navigation = useNavigation();

  usePreventRemove(hasTypedText, async ({ data: { action } }) => {
    const mayLeave =
      action.type === 'REPLACE' ||
      (await confirm({ ...question, destructive: true }));
    if (mayLeave) navigation.dispatch(action);
  });
}
