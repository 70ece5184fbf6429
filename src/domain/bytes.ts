export const totalBytes = (files: { bytes: number }[]) =>
  files.reduce((sum, file) => sum + file.bytes, 0);

const wholeKilobytes = (bytes: number) => Math.ceil(bytes / 1e3);

/** A total that adds up with its parts as `roundedSize` shows them, where they are small. */
export const shownTotal = (parts: number[]) =>
  parts.reduce((sum, bytes) => sum + wholeKilobytes(bytes) * 1e3, 0);

/** In decimal units, as phones show storage. Only nothing at all is 0. */
export function roundedSize(bytes: number) {
  const kilobytes = wholeKilobytes(bytes);
  if (kilobytes < 1000) return { unit: 'kb', size: kilobytes } as const;
  const megabytes = Math.round(bytes / 1e5) / 10;
  if (megabytes < 1000) return { unit: 'mb', size: megabytes } as const;
  return { unit: 'gb', size: Math.round(bytes / 1e7) / 100 } as const;
}
