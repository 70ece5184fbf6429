/** Stands in the request where the photo goes. */
export const PHOTO_URL_PREFIX = 'data:image/jpeg;base64,';

/** A multiple of three, so that the slices' base64 joins without padding. */
const SLICE_BYTES = 48 * 1024;

/**
 * Request options that send `request` with the photo encoded slice by slice.
 * Built as one JSON string, a photo takes about ten times its size in memory.
 */
export function photoBody(request: object, jpeg: Uint8Array) {
  const json = Buffer.from(JSON.stringify(request));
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
    body: pieces(),
    headers: {
      'Content-Type': 'application/json',
      'Content-Length': String(json.length + 4 * Math.ceil(photo.length / 3)),
    },
    // Otherwise fetch keeps a copy of all that it has sent, for a redirect.
    fetchOptions: { redirect: 'error', window: null },
  } as const;
}
