import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves this screen. A second call during the transition does not leave the one beneath too. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
