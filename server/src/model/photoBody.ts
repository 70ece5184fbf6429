import { Readable } from 'node:stream';

/** Stands in the request where the photo goes. */
export const PHOTO_URL_PREFIX = 'data:image/jpeg;base64,';

/** A multiple of three, so that the slices' base64 joins without padding. */
const SLICE_BYTES = 48 * 1024;

/**
 * The request's JSON, with the photo encoded into it slice by slice.
 * Built as one JSON string, a photo takes about ten times its size in memory.
 */
export function photoBody(json: Buffer, jpeg: Uint8Array) {
  // No learner's text can match this, since its quotation marks are escaped.
  const opening = `"url":"${PHOTO_URL_PREFIX}`;
  const gap = json.indexOf(opening) + opening.length;
  const photo = Buffer.from(jpeg.buffer, jpeg.byteOffset, jpeg.length);

  function* pieces() {
    yield json.subarray(0, gap);
    for (let at = 0; at < photo.length; at += SLICE_BYTES) {
      yield Buffer.from(photo.toString('base64', at, at + SLICE_BYTES));
    }
    yield json.subarray(gap);
  }

  return {
    body: Readable.from(pieces(), { objectMode: false }),
    bytes: json.length + 4 * Math.ceil(photo.length / 3),
  };
}
