import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'done' | 'failed';

export function showToast(message: string, kind: ToastKind = 'done'): void {
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: kind === 'failed' ? 6000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
