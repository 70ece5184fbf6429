export type PermissionName = 'camera' | 'microphone' | 'speechRecognition';

/** `askable` may show the system's question; `blocked` changes only in the system's settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}
