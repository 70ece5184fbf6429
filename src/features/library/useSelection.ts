import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The journeys picked for Compare, oldest choice first. Null outside select mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => back.remove();
    }, [selecting]),
  );

  const toggle = useCallback(
    (id: string) =>
      setSelectedIds(ids =>
        ids?.includes(id)
          ? ids.filter(other => other !== id)
          : [...(ids ?? []), id].slice(-2),
      ),
    [],
  );

  return {
    selectedIds,
    toggle,
    start: () => setSelectedIds([]),
    stop: () => setSelectedIds(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
