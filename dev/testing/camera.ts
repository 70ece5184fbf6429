import type { FileStore } from '../../src/device/files';
import type { CameraService } from '../../src/device/camera';

export function createFakeCamera(_files: FileStore) {
  return {} satisfies CameraService;
}
