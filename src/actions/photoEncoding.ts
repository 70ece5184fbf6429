import { LIMITS } from '@temavia/contract';
import type { Picture, PixelSize } from '../device/camera';

const THUMBNAIL_EDGE_PIXELS = 320;
const UPLOAD_GOAL_BYTES = 500_000;
const USUAL_QUALITY = 80;
/** For scenes such as foliage and gravel, which are too large at the usual quality. */
const LOWER_QUALITIES = [65, 50, 35];

function fitWithin({ width, height }: PixelSize, edge: number): PixelSize {
  const scale = Math.min(1, edge / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

async function toSmallJpeg(picture: Picture): Promise<Uint8Array> {
  let jpeg = await picture.toJpeg(USUAL_QUALITY);
  for (const quality of LOWER_QUALITIES) {
    if (jpeg.length > UPLOAD_GOAL_BYTES) jpeg = await picture.toJpeg(quality);
  }
  return jpeg;
}

/** Turns a capture into the two JPEGs that are stored, and releases it. */
export async function encodePhoto(captured: Picture) {
  const pictures = [captured];
  async function shrink(picture: Picture, edge: number) {
    const smaller = await picture.redraw(fitWithin(picture, edge));
    pictures.push(smaller);
    return smaller;
  }

  try {
    // A capture that is small already is redrawn too, since that makes it upright.
    const image = await shrink(captured, LIMITS.photoEdgePixels);
    const thumbnail = await shrink(image, THUMBNAIL_EDGE_PIXELS);
    return {
      image: await toSmallJpeg(image),
      thumbnail: await thumbnail.toJpeg(USUAL_QUALITY),
    };
  } finally {
    pictures.forEach(picture => picture.release());
  }
}
