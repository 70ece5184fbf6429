import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../../src/device/permissions';

const STATES = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'blocked',
} as const;

async function check(name: PermissionName): Promise<PermissionState> {
  if (name === 'speechRecognition') return 'unavailable';
  return STATES[(await navigator.permissions.query({ name })).state];
}

export const browserPermissions: Permissions = {
  check,

  async request(name) {
    if (name === 'speechRecognition') return 'unavailable';
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        [name === 'camera' ? 'video' : 'audio']: true,
      });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotFoundError'
        ? 'unavailable'
        : 'blocked';
    }
  },

  async openSettings() {
    window.alert(
      "A phone opens its settings here. In a browser, use the site's settings beside the address.",
    );
  },
};
