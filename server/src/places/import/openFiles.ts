import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline as chain, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32, createGunzip } from 'node:zlib';
import yauzl from 'yauzl';
import { ImportError, type OnProgress } from './entries';

interface OpenFile {
  /** Its name inside an archive. */
  member?: string;
  bytes: AsyncIterable<Buffer>;
}

const GZIP_SIGNATURE = '1f8b';
const ZIP_SIGNATURE = '504b0304';

/** What GeoNames and macOS pack beside the data. */
const NOT_DATA =
  /\/$|(^|\/)(\.|__MACOSX\/|readme|licen[cs]e|iso-languagecodes)/i;
const WORKBOOK_PART =
  /^(\[Content_Types\]\.xml$|mimetype$|_rels\/|docProps\/|xl\/)/;

export const isUrl = (location: string) => /^https?:\/\//i.test(location);

async function* measured<Chunk extends Uint8Array>(
  chunks: AsyncIterable<Chunk>,
  size: number,
  onShare: (share: number) => void,
) {
  let done = 0;
  for await (const chunk of chunks) {
    done += chunk.length;
    onShare(size > 0 ? Math.min(1, done / size) : 0);
    yield chunk;
  }
}

/** yauzl leaves the checksum to its caller. */
async function* verified(chunks: Readable, checksum: number) {
  let sum = 0;
  for await (const chunk of chunks) {
    sum = crc32(chunk, sum);
    yield chunk as Buffer;
  }
  if (sum !== checksum) throw new ImportError('the archive is damaged');
}

async function* openZip(path: string, onProgress: OnProgress) {
  const zip = await yauzl.openPromise(path);
  for await (const entry of zip.eachEntry()) {
    if (WORKBOOK_PART.test(entry.fileName)) {
      throw new ImportError('this is a workbook. Save the sheet as CSV UTF-8');
    }
    if (NOT_DATA.test(entry.fileName)) continue;
    const bytes = verified(await zip.openReadStreamPromise(entry), entry.crc32);
    yield {
      member: entry.fileName,
      bytes: measured(bytes, entry.uncompressedSize, onProgress),
    };
  }
}

async function* openPath(path: string, onProgress: OnProgress) {
  const file = await stat(path);
  if (!file.isFile()) {
    throw new ImportError('this is not a file. For a folder, name its files');
  }
  const start = await buffer(createReadStream(path, { end: 3 }));
  const signature = start.toString('hex');
  if (signature === ZIP_SIGNATURE) return yield* openZip(path, onProgress);

  const bytes = measured<Buffer>(createReadStream(path), file.size, onProgress);
  yield {
    bytes: signature.startsWith(GZIP_SIGNATURE)
      ? // A failure reaches whoever reads the stream.
        chain(bytes, createGunzip(), () => {})
      : bytes,
  };
}

async function download(url: string, path: string, onProgress: OnProgress) {
  const { ok, status, body, headers } = await fetch(url);
  if (!ok || !body) throw new ImportError(`the server answered ${status}`);
  const size = Number(headers.get('content-length'));
  await pipeline(
    measured(body, size, share => onProgress(share, 'Downloading')),
    createWriteStream(path),
  );
}

/** The file at a path or URL, unpacked, or each data file of a zip archive. */
export async function* openFiles(
  location: string,
  onProgress: OnProgress,
): AsyncGenerator<OpenFile> {
  if (!isUrl(location)) return yield* openPath(location, onProgress);
  // A zip archive is read from its end, so it has to be on disk first.
  const folder = await mkdtemp(join(tmpdir(), 'temavia-places-'));
  try {
    const path = join(folder, 'download');
    await download(location, path, onProgress);
    yield* openPath(path, onProgress);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
