const MARK = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Buffer.of(MARK, 0xd9);
/** Baseline, extended and progressive: the kinds that every decoder reads. */
const FRAME_HEADERS = [0xc0, 0xc1, 0xc2];
const SHORTEST_FRAME_HEADER = 10;

interface Size {
  width: number;
  height: number;
}

/**
 * The size of a complete JPEG, or null for anything else. It walks the
 * segments and decodes no pixel, so a hostile image costs nothing.
 */
export function measureJpeg(bytes: Uint8Array): Size | null {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (file[0] !== MARK || file[1] !== START_OF_IMAGE) return null;

  let size: Size | null = null;
  let at = 2;
  while (file[at] === MARK && at + SHORTEST_FRAME_HEADER <= file.length) {
    const marker = file.readUInt8(at + 1);
    if (marker === START_OF_SCAN) {
      return file.lastIndexOf(END_OF_IMAGE) > at ? size : null;
    }
    if (FRAME_HEADERS.includes(marker)) {
      const height = file.readUInt16BE(at + 5);
      const width = file.readUInt16BE(at + 7);
      if (size || width === 0 || height === 0) return null;
      size = { width, height };
    }
    const isPadding = marker === MARK;
    at += isPadding ? 1 : 2 + file.readUInt16BE(at + 2);
  }
  return null;
}
