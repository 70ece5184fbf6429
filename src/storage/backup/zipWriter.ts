import { deflateSync, Zip, ZipPassThrough } from 'fflate';
import type { FileStore } from '../../device/files';
import { BACKUP_LIMITS, refuseUnless } from '../../domain/backup/format';
import { DEFLATED } from './zipDirectory';

const FLUSH_BYTES = 1_000_000;

/** `Zip` holds on to every entry, and a `ZipDeflate` would keep its buffers with it. */
class DeflatedAtOnce extends ZipPassThrough {
  override compression = DEFLATED;
  protected override process(content: Uint8Array, final: boolean) {
    this.ondata(null, deflateSync(content, { level: 3 }), final);
  }
}

/** Writes a zip file entry by entry, holding about a megabyte of it at a time. */
export async function createZipWriter(files: FileStore, path: string) {
  let chunks: Uint8Array[] = [];
  let [waitingBytes, fileBytes, unpackedBytes, entries] = [0, 0, 0, 0];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    waitingBytes += chunk.length;
  });

  async function flush() {
    const joined = new Uint8Array(waitingBytes);
    let filled = 0;
    for (const chunk of chunks) {
      joined.set(chunk, filled);
      filled += chunk.length;
    }
    fileBytes += waitingBytes;
    [chunks, waitingBytes] = [[], 0];
    refuseUnless(
      Math.max(fileBytes, unpackedBytes) <= BACKUP_LIMITS.totalBytes,
      'oversized',
    );
    await files.append(path, joined);
  }

  async function add(entry: ZipPassThrough, content: Uint8Array) {
    unpackedBytes += content.length;
    refuseUnless(
      ++entries <= BACKUP_LIMITS.entries &&
        content.length <= BACKUP_LIMITS.entryBytes,
      'oversized',
    );
    zip.add(entry);
    entry.push(content, true);
    if (waitingBytes >= FLUSH_BYTES) await flush();
  }

  await files.write(path, new Uint8Array());
  return {
    store: (name: string, content: Uint8Array) =>
      add(new ZipPassThrough(name), content),
    deflate: (name: string, content: Uint8Array) =>
      add(new DeflatedAtOnce(name), content),
    finish() {
      zip.end();
      return flush();
    },
  };
}
