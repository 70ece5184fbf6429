import type { CameraService } from '../../src/device/camera';

export const browserCamera: CameraService = {};
