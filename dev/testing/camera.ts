import { useEffect } from 'react';
import type {
  CameraPreviewProps,
  CameraService,
  Picture,
  PixelSize,
  RunningCamera,
} from '../../src/device/camera';

/** Its "JPEG" is its size as text. */
const fakePicture = ({ width, height }: PixelSize): Picture => ({
  width,
  height,
  redraw: async size => fakePicture(size),
  toJpeg: async () => Buffer.from(`${width}x${height}`),
  release() {},
});

export function createFakeCamera() {
  const camera: CameraService & RunningCamera = {
    hasTorch: true,
    maxZoom: 8,
    capture: async () => fakePicture({ width: 3000, height: 4000 }),
    Preview({ active, onRunning }: CameraPreviewProps) {
      useEffect(() => onRunning(active ? camera : null), [active, onRunning]);
      return null;
    },
  };
  return camera;
}
