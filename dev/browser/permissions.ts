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

export async function hasWebcam(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'videoinput');
}

async function check(name: PermissionName): Promise<PermissionState> {
  if (name === 'speechRecognition') return 'unavailable';
  const { state } = await navigator.permissions.query({ name });
  // Without a webcam there is nothing to ask for: the sample sign stands in.
  if (name === 'camera' && state === 'prompt' && !(await hasWebcam()))
    return 'granted';
  return STATES[state];
}

/** A page stays visible while its settings change, so this plays the return to the app. */
const comeBack = () => document.dispatchEvent(new Event('visibilitychange'));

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
    for (const name of ['camera', 'microphone'] as const) {
      const status = await navigator.permissions.query({ name });
      status.addEventListener('change', comeBack, { once: true });
    }
    window.alert(
      "A phone opens its settings here. In a browser, use the site's settings beside the address.",
    );
  },
};
