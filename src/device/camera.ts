import type { ComponentType } from 'react';

export interface PixelSize {
  width: number;
  height: number;
}

/** Pixels in memory, with no metadata. Its size is that of the upright picture. */
export interface Picture extends PixelSize {
  /** Draws it again, upright, at that size. Release the two only when done with both. */
  redraw(size: PixelSize): Promise<Picture>;
  /** `quality` runs from 0 to 100. */
  toJpeg(quality: number): Promise<Uint8Array>;
  release(): void;
}

export interface RunningCamera {
  hasTorch: boolean;
  maxZoom: number;
  capture(): Promise<Picture>;
}

export type CameraProblem = 'unavailable' | 'failed';

export interface CameraPreviewProps {
  /** The camera is off unless this is set. */
  active: boolean;
  torch: boolean;
  /** From 1 to the camera's `maxZoom`. */
  zoom: number;
  /** Gets null when the camera stops. */
  onRunning(camera: RunningCamera | null): void;
  onProblem(problem: CameraProblem): void;
}

export interface CameraService {
  /** Fills its parent. Mount it only once the permission is granted. */
  Preview: ComponentType<CameraPreviewProps>;
}
