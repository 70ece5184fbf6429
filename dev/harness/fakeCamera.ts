import { fileURLToPath } from 'node:url';

/** Drawn signs. Each is one JPEG, named as Chromium's fake camera wants it. */
export const signFile = (script: 'latin' | 'japanese') =>
  fileURLToPath(new URL(`../samples/signs/${script}.mjpeg`, import.meta.url));

/** Chromium's arguments for a camera that sees that file. */
export const cameraSeeing = (mjpegFile: string) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${mjpegFile}`,
];
