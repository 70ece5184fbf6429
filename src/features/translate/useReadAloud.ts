import { useFocusEffect } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Translation } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';

export type ReadAloud = ReturnType<typeof useReadAloud>;

/** Reading stops when its turn or its screen leaves. */
export function useReadAloud({ targetText, targetLang }: Translation) {
  const { t } = useTranslation();
  const [state, setState] = useState<'reading' | 'ended' | 'noVoice'>('ended');
  const isReading = useRef(false);

  const read = useAction(async ({ services }) => {
    let outcome: typeof state = 'ended';
    isReading.current = true;
    setState('reading');
    try {
      outcome = await services.speechOutput.speak(targetText, targetLang);
    } finally {
      isReading.current = false;
      setState(outcome);
    }
  });
  const stop = useAction(
    ({ services }) => isReading.current && services.speechOutput.stop(),
  );
  useFocusEffect(useCallback(() => () => void stop(), [stop]));

  return {
    lacksVoice: state === 'noVoice',
    button:
      state === 'reading'
        ? { icon: CircleStop, label: t('translate.stopReading'), onPress: stop }
        : { icon: Volume2, label: t('translate.readAloud'), onPress: read },
  };
}
