import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { isConsistent, isPhotoPath } from '../../domain/backup/consistency';
import {
  BACKUP_LIMITS,
  BACKUP_VERSION,
  BackupRefusal,
  identitySchema,
  MANIFEST_ENTRY,
  manifestSchema,
  refuseUnless,
  rowsEntry,
  type BackupProblem,
  type Manifest,
} from '../../domain/backup/format';
import { totalBytes } from '../../domain/bytes';
import { ROW_SCHEMAS, type LibraryRows } from '../../domain/libraryRows';
import { pathsOf } from '../photoFiles';
import { TABLE_NAMES } from '../tables';
import {
  readZipDirectory,
  type ZipEntry,
  type ZipSource,
} from './zipDirectory';
import { readZipEntry } from './zipEntry';

interface Backup {
  library: LibraryRows;
  /** Reading a photo is what checks it. */
  photos: { path: string; read(): Promise<Uint8Array> }[];
}

type Archive = Awaited<ReturnType<typeof openArchive>>;

function parseOr<T>(
  problem: BackupProblem,
  schema: z.ZodType<T>,
  value: unknown,
): T {
  const parsed = schema.safeParse(value);
  refuseUnless(parsed.success, problem);
  return parsed.data;
}

async function openArchive(source: ZipSource) {
  const entries = await readZipDirectory(source);
  // Unpacked and zipped again on a computer, everything lies in a folder.
  const manifest = entries.find(({ name }) =>
    `/${name}`.endsWith(`/${MANIFEST_ENTRY}`),
  );
  refuseUnless(manifest, 'foreign');
  const folder = manifest.name.slice(0, -MANIFEST_ENTRY.length);
  const byName = new Map(entries.map(entry => [entry.name, entry]));
  refuseUnless(byName.size === entries.length, 'damaged');

  return {
    entryNamed(name: string): ZipEntry {
      const entry = byName.get(folder + name);
      refuseUnless(entry, 'damaged');
      return entry;
    },
    async readJson(entry: ZipEntry): Promise<unknown> {
      const content = await readZipEntry(source, entry);
      try {
        return JSON.parse(strFromU8(content));
      } catch {
        throw new BackupRefusal('damaged');
      }
    },
  };
}

async function readManifest(archive: Archive): Promise<Manifest> {
  const json = await archive.readJson(archive.entryNamed(MANIFEST_ENTRY));
  const { version } = parseOr('foreign', identitySchema, json);
  refuseUnless(version <= BACKUP_VERSION, 'newer');
  return parseOr('damaged', manifestSchema, json);
}

async function readRows(
  archive: Archive,
  { rowCounts }: Manifest,
  afterPart: (shareRead: number) => Promise<void>,
): Promise<LibraryRows> {
  const rowCount = Object.values(rowCounts).reduce((sum, n) => sum + n, 0);
  const library: Record<string, unknown[]> = {};
  let [rowsRead, rowBytes] = [0, 0];

  for (const table of TABLE_NAMES) {
    const rows: unknown[] = (library[table] = []);
    for (let part = 1; rows.length < (rowCounts[table] ?? 0); part++) {
      const entry = archive.entryNamed(rowsEntry(table, part));
      rowBytes += Math.max(entry.bytes, entry.packedBytes);
      refuseUnless(rowBytes <= BACKUP_LIMITS.rowBytes, 'oversized');
      const unchecked = await archive.readJson(entry);
      refuseUnless(Array.isArray(unchecked), 'damaged');
      for (const row of unchecked)
        rows.push(parseOr<unknown>('damaged', ROW_SCHEMAS[table], row));
      rowsRead += unchecked.length;
      await afterPart(Math.min(1, rowsRead / rowCount));
    }
    refuseUnless(rows.length === rowCounts[table], 'damaged');
  }
  return library as LibraryRows;
}

/** Checks the file and all its rows, or throws a `BackupRefusal` that names the cause. */
export async function readBackup(
  source: ZipSource,
  afterPart: (shareRead: number) => Promise<void>,
): Promise<Backup> {
  const archive = await openArchive(source);
  const manifest = await readManifest(archive);
  const library = await readRows(archive, manifest, afterPart);
  const paths = [...new Set(pathsOf(library.photoQuestions))];
  refuseUnless(paths.every(isPhotoPath), 'unsafePath');
  refuseUnless(isConsistent(library), 'damaged');
  for (const journey of library.journeys) {
    // Its request did not come along.
    if (journey.status === 'generating') journey.status = 'partial';
  }

  const lost = new Set(manifest.lostPhotos);
  const entries = paths
    .filter(path => !lost.has(path))
    .map(path => ({ ...archive.entryNamed(path), path }));
  refuseUnless(totalBytes(entries) <= BACKUP_LIMITS.totalBytes, 'oversized');

  return {
    library,
    photos: entries.map(entry => ({
      path: entry.path,
      read: () => readZipEntry(source, entry),
    })),
  };
}
