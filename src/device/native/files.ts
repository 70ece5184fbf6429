import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Failure, throwStorageFailure } from '../../domain/failure';
import { splitPath, type FileStore, type Folder } from '../files';

const folderPath = (folder: Folder) =>
  `${folder === 'photos' ? fs.DocumentDirectoryPath : fs.CachesDirectoryPath}/${folder}`;

function absolutePath(path: string): string {
  const { folder, name } = splitPath(path);
  return `${folderPath(folder)}/${name}`;
}

export function fileUri(path: string): string {
  return `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

/** Makes the file's folder, which Erase all or the system may have removed. */
export async function writablePath(path: string): Promise<string> {
  await fs
    .mkdir(folderPath(splitPath(path).folder), {
      NSURLIsExcludedFromBackupKey: true,
    })
    .catch(throwStorageFailure);
  return absolutePath(path);
}

export async function removeIfPresent(absolute: string): Promise<void> {
  if (!(await fs.exists(absolute))) return;
  await fs.unlink(absolute);
  // Android reports success for a file that it could not delete.
  if (await fs.exists(absolute))
    throw new Error(`Could not delete ${absolute}`);
}

const NEARLY_FULL_BYTES = 50e6;

/** iOS does not say why a write failed, so the free space has to. */
async function throwWriteFailure(error: unknown): Promise<never> {
  const disk =
    Platform.OS === 'ios' && (await fs.getFSInfo().catch(() => null));
  if (disk && disk.freeSpace < NEARLY_FULL_BYTES)
    throw new Failure('storageFull', error);
  throwStorageFailure(error);
}

export const nativeFiles: FileStore = {
  displayUri: async path => fileUri(path),

  async asUpload(path, type) {
    // Without its file, a request never ends on iOS and reads as offline on Android.
    if (!(await fs.exists(absolutePath(path))))
      throw new Failure('storageFailed');
    return { uri: fileUri(path), name: splitPath(path).name, type };
  },

  async read(path, range) {
    const source = absolutePath(path);
    return toByteArray(
      await (range
        ? fs.read(source, range.length, range.offset, 'base64')
        : fs.readFile(source, 'base64')),
    );
  },

  write: async (path, content) =>
    fs
      .writeFile(await writablePath(path), fromByteArray(content), 'base64')
      .catch(throwWriteFailure),

  append: async (path, content) =>
    fs
      .appendFile(absolutePath(path), fromByteArray(content), 'base64')
      .catch(throwWriteFailure),

  async move(from, to) {
    const target = await writablePath(to);
    // iOS refuses to move onto an existing file.
    await removeIfPresent(target);
    await fs.moveFile(absolutePath(from), target).catch(throwStorageFailure);
  },

  remove: async path => removeIfPresent(absolutePath(path)),

  async list(folder) {
    if (!(await fs.exists(folderPath(folder)))) return [];
    const entries = await fs.readDir(folderPath(folder));
    return entries.map(({ name, size }) => ({
      path: `${folder}/${name}`,
      bytes: size,
    }));
  },

  clear: folder => removeIfPresent(folderPath(folder)),
};
