import { strToU8 } from 'fflate';
import type { FileStore } from '../../device/files';
import { isConsistent, isPhotoPath } from '../../domain/backup/consistency';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_VERSION,
  MANIFEST_ENTRY,
  refuseUnless,
  rowsEntry,
  type Manifest,
} from '../../domain/backup/format';
import { totalBytes } from '../../domain/bytes';
import { nowInstant } from '../../domain/dates';
import { ROW_SCHEMAS, type LibraryRows } from '../../domain/libraryRows';
import type { Pacer } from '../../domain/pacer';
import { pathsOf } from '../photoFiles';
import { TABLE_NAMES, type TableName } from '../tables';
import { createZipWriter } from './zipWriter';

const PART_CHARACTERS = 100_000;
const ROWS_SHARE = 0.2;

/** A table's rows as JSON, in parts small enough to pack or parse without freezing the screen. */
function* partsOf(library: LibraryRows, table: TableName) {
  let [lines, characters] = [[] as string[], 0];
  for (const row of library[table]) {
    const line = JSON.stringify(ROW_SCHEMAS[table].parse(row));
    lines.push(line);
    characters += line.length;
    if (characters < PART_CHARACTERS) continue;
    yield lines;
    [lines, characters] = [[], 0];
  }
  if (lines.length > 0) yield lines;
}

/** It holds the library to the reader's rules, so it never writes a file that Restore would refuse. */
export async function writeBackup(
  files: FileStore,
  path: string,
  library: LibraryRows,
  pacer: Pacer,
): Promise<void> {
  const named = new Set(pathsOf(library.photoQuestions));
  if (!isConsistent(library) || ![...named].every(isPhotoPath))
    throw new Error('The library contradicts itself');
  const photos = (await files.list('photos')).filter(photo =>
    named.has(photo.path),
  );
  refuseUnless(totalBytes(photos) <= BACKUP_LIMITS.totalBytes, 'oversized');
  const present = new Set(photos.map(photo => photo.path));
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: nowInstant(),
    rowCounts: Object.fromEntries(
      TABLE_NAMES.map(table => [table, library[table].length]),
    ),
    lostPhotos: [...named].filter(photo => !present.has(photo)),
  };

  const zip = await createZipWriter(files, path);
  await zip.deflate(MANIFEST_ENTRY, strToU8(JSON.stringify(manifest, null, 2)));

  const rowCount = Object.values(library).flat().length;
  let [rowsWritten, rowBytes] = [0, 0];
  for (const table of TABLE_NAMES) {
    let part = 0;
    for (const lines of partsOf(library, table)) {
      const content = strToU8(`[\n${lines.join(',\n')}\n]\n`);
      rowsWritten += lines.length;
      rowBytes += content.length;
      refuseUnless(rowBytes <= BACKUP_LIMITS.rowBytes, 'oversized');
      await zip.deflate(rowsEntry(table, ++part), content);
      await pacer.reach((ROWS_SHARE * rowsWritten) / rowCount);
    }
  }

  await pacer.each(photos, [ROWS_SHARE, 1], async photo =>
    zip.store(photo.path, await files.read(photo.path)),
  );
  await zip.finish();
}
