import { readSignPhoto } from '../../server/src/assets';

/** The sign, grown to an exact size with the fill bytes that JPEG allows. */
export async function jpegOfSize(bytes: number): Promise<Buffer> {
  const sign = await readSignPhoto();
  const fill = Buffer.alloc(bytes - sign.length, 0xff);
  return Buffer.concat([sign.subarray(0, -2), fill, sign.subarray(-2)]);
}

export function formWith(
  fields: Record<string, string | Uint8Array | undefined>,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') form.set(name, value);
    else if (value) form.set(name, new Blob([new Uint8Array(value)]), name);
  }
  return form;
}
