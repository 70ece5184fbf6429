import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../permissions';

const SYSTEM_NAMES: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        microphone: PERMISSIONS.IOS.MICROPHONE,
        speechRecognition: PERMISSIONS.IOS.SPEECH_RECOGNITION,
      }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        speechRecognition: PERMISSIONS.ANDROID.RECORD_AUDIO,
      };

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export const nativePermissions: Permissions = {
  check: async name => STATES[await check(SYSTEM_NAMES[name])],
  request: async name => STATES[await request(SYSTEM_NAMES[name])],
  openSettings: () => openSettings('application'),
};
