import { Inflate, ZipPassThrough } from 'fflate';
import {
  BACKUP_LIMITS,
  BackupRefusal,
  refuseUnless,
} from '../../domain/backup/format';
import {
  ENTRY_HEADER,
  fieldsOf,
  readExactly,
  STORED,
  type ZipEntry,
  type ZipSource,
} from './zipDirectory';

// Deflate expands a thousandfold at most, so a lie about the size shows within 16 MB.
const INFLATE_STEP_BYTES = 16_000;

function inflateTo(bytes: number, packed: Uint8Array): Uint8Array {
  const content = new Uint8Array(bytes);
  let filled = 0;
  const inflater = new Inflate(chunk => {
    // Throws once there is more than the entry declared.
    content.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES) {
      const end = at + INFLATE_STEP_BYTES;
      inflater.push(packed.subarray(at, end), end >= packed.length);
    }
  } catch {
    throw new BackupRefusal('damaged');
  }
  return content.subarray(0, filled);
}

/** fflate offers its CRC-32 only as part of writing an entry. */
function crcOf(content: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(content, true);
  return entry.crc >>> 0;
}

/** The entry's content, proved to have its declared size and checksum. */
export async function readZipEntry(
  source: ZipSource,
  { isReadable, method, crc, packedBytes, bytes, offset }: ZipEntry,
): Promise<Uint8Array> {
  refuseUnless(isReadable, 'repacked');
  refuseUnless(
    Math.max(bytes, packedBytes) <= BACKUP_LIMITS.entryBytes,
    'oversized',
  );
  const { short, long } = fieldsOf(
    await readExactly(source, offset, ENTRY_HEADER.bytes),
  );
  refuseUnless(long(0) === ENTRY_HEADER.signature, 'damaged');
  const start = offset + ENTRY_HEADER.bytes + short(26) + short(28);
  const packed = await readExactly(source, start, packedBytes);
  const content = method === STORED ? packed : inflateTo(bytes, packed);
  refuseUnless(content.length === bytes && crcOf(content) === crc, 'damaged');
  return content;
}
