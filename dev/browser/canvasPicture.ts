import type { Picture, PixelSize } from '../../src/device/camera';

/** Draws the source at that size. With `zoom`, only its middle shows. */
export function drawPicture(
  source: CanvasImageSource,
  { width, height }: PixelSize,
  zoom = 1,
): Picture {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas');
  context.imageSmoothingQuality = 'high';
  const overhang = (1 - zoom) / 2;
  context.drawImage(
    source,
    width * overhang,
    height * overhang,
    width * zoom,
    height * zoom,
  );

  return {
    width,
    height,
    redraw: async size => drawPicture(canvas, size),
    async toJpeg(quality) {
      const blob = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: quality / 100,
      });
      return new Uint8Array(await blob.arrayBuffer());
    },
    release: () => void (canvas.width = 0),
  };
}
