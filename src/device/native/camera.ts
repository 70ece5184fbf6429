import type { CameraService } from '../camera';

export const nativeCamera: CameraService = {};
