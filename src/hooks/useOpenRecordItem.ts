import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RecordKind } from '../domain/record';

export function useOpenRecordItem() {
  const navigation = useNavigation();
  return useCallback(
    ({ kind, id }: { kind: RecordKind; id: string }) => {
      if (kind === 'reflection')
        navigation.navigate('Reflection', { reflectionId: id });
      else if (kind === 'translation')
        navigation.navigate('Conversation', { translationId: id });
      else navigation.navigate('Photo', { photoQuestionId: id });
    },
    [navigation],
  );
}
