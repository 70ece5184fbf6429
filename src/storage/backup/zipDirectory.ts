// fflate's streaming `Unzip` finds an entry's end by searching for a signature, which
// photos contain by chance, and it checks no CRC. So entries are found by the directory.
import { strFromU8 } from 'fflate';
import { BACKUP_LIMITS, refuseUnless } from '../../domain/backup/format';

export const [STORED, DEFLATED] = [0, 8];
export const ENTRY_HEADER = { signature: 0x04034b50, bytes: 30 };
const DIRECTORY_RECORD = { signature: 0x02014b50, bytes: 46 };
const END_RECORD = { signature: 0x06054b50, bytes: 22 };
const LONGEST_COMMENT = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const ENCRYPTED = 1;
const LEAVES_ARCHIVE = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipSource {
  bytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  /** False for an encrypted entry, and for one packed in a way that we do not read. */
  isReadable: boolean;
  method: number;
  crc: number;
  packedBytes: number;
  bytes: number;
  offset: number;
}

export function fieldsOf({ buffer, byteOffset, byteLength }: Uint8Array) {
  const view = new DataView(buffer, byteOffset, byteLength);
  return {
    short: (at: number) => view.getUint16(at, true),
    long: (at: number) => view.getUint32(at, true),
  };
}

export async function readExactly(
  source: ZipSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  refuseUnless(offset + length <= source.bytes, 'damaged');
  // On iOS, a length of 0 would read to the end of the file.
  const bytes = length ? await source.read(offset, length) : new Uint8Array();
  refuseUnless(bytes.length === length, 'truncated');
  return bytes;
}

async function readEndRecord(source: ZipSource) {
  const start = await readExactly(source, 0, Math.min(2, source.bytes));
  refuseUnless('PK'.startsWith(strFromU8(start, true)), 'foreign');

  const length = Math.min(source.bytes, END_RECORD.bytes + LONGEST_COMMENT);
  const { short, long } = fieldsOf(
    await readExactly(source, source.bytes - length, length),
  );
  let at = length - END_RECORD.bytes;
  while (at >= 0 && long(at) !== END_RECORD.signature) at--;
  refuseUnless(at >= 0, 'truncated');
  return { count: short(at + 10), bytes: long(at + 12), offset: long(at + 16) };
}

export async function readZipDirectory(source: ZipSource): Promise<ZipEntry[]> {
  const { count, bytes, offset } = await readEndRecord(source);
  refuseUnless(offset !== SEE_ZIP64, 'repacked');
  refuseUnless(
    count <= BACKUP_LIMITS.entries && bytes <= BACKUP_LIMITS.entryBytes,
    'oversized',
  );
  const directory = await readExactly(source, offset, bytes);
  const { short, long } = fieldsOf(directory);
  const entries: ZipEntry[] = [];

  for (let at = 0; entries.length < count;) {
    const nameStart = at + DIRECTORY_RECORD.bytes;
    refuseUnless(
      nameStart <= bytes && long(at) === DIRECTORY_RECORD.signature,
      'damaged',
    );
    const nameEnd = nameStart + short(at + 28);
    const spelled = strFromU8(directory.subarray(nameStart, nameEnd), true);
    // Some Windows tools write backslashes.
    const name = spelled.replace(/\\/g, '/');
    refuseUnless(!LEAVES_ARCHIVE.test(name), 'unsafePath');
    const method = short(at + 10);
    entries.push({
      name,
      isReadable:
        !(short(at + 8) & ENCRYPTED) &&
        [STORED, DEFLATED].includes(method) &&
        long(at + 24) !== SEE_ZIP64,
      method,
      crc: long(at + 16),
      packedBytes: long(at + 20),
      bytes: long(at + 24),
      offset: long(at + 42),
    });
    at = nameEnd + short(at + 30) + short(at + 32);
  }
  return entries;
}
