import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraProblem } from '../../device/camera';
import type { PermissionState } from '../../device/permissions';
import { useAction } from '../../hooks/useAction';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useRuntime } from '../../hooks/useRuntime';

/** `denied` is a no after which the system will still ask again. */
type Permission = PermissionState | 'denied';
export type Obstacle = Exclude<Permission, 'granted'> | CameraProblem;

/** Android's check reports a refusal as never asked, so a known refusal stands. */
const afterCheck = (known: Permission | null, checked: PermissionState) =>
  checked === 'askable' && (known === 'denied' || known === 'blocked')
    ? known
    : checked;

export type CameraAccess = ReturnType<typeof useCameraAccess>;

/** Whether the camera may run. It looks again each time that the tab comes to the front. */
export function useCameraAccess() {
  const { permissions } = useRuntime().services;
  const [permission, setPermission] = useState<Permission | null>(null);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [inForeground, setInForeground] = useState(
    AppState.currentState !== 'background',
  );
  const isFocused = useIsFocused();

  const lookAgain = useCallback(() => {
    setProblem(null);
    permissions.check('camera').then(
      checked => setPermission(known => afterCheck(known, checked)),
      () => setPermission('askable'),
    );
  }, [permissions]);

  useFocusEffect(lookAgain);
  useAppStateChange(state => {
    setInForeground(state === 'active');
    if (state === 'active' && isFocused) lookAgain();
  });

  const request = useAction(async () => {
    const answer = await permissions.request('camera');
    setPermission(answer === 'askable' ? 'denied' : answer);
  });

  const openSettings = useAction(async () => {
    await permissions.openSettings();
    // There, Android's "Ask every time" lifts a block without granting anything.
    const checked = await permissions.check('camera');
    setPermission(afterCheck('denied', checked));
  });

  return {
    inFront: isFocused && inForeground,
    isKnown: permission !== null,
    obstacle: permission === 'granted' ? problem : permission,
    request,
    openSettings,
    setProblem,
  };
}
