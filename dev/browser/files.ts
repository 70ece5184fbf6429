import { splitPath, type FileStore, type Folder } from '../../src/device/files';
import { throwStorageFailure } from '../../src/domain/failure';

const objectUrls = new Map<string, string>();

async function openFolder(folder: Folder) {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(folder, {
    create: true,
  });
}

async function openHandle(path: string, create = false) {
  const { folder, name } = splitPath(path);
  return (await openFolder(folder)).getFileHandle(name, { create });
}

const openFile = async (path: string) => (await openHandle(path)).getFile();

function forgetUrl(path: string) {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

async function writeFile(
  path: string,
  content: Uint8Array,
  keepExistingData: boolean,
) {
  const handle = await openHandle(path, true);
  const position = keepExistingData ? (await handle.getFile()).size : 0;
  const writer = await handle.createWritable({ keepExistingData });
  await writer.write({
    type: 'write',
    position,
    data: new Uint8Array(content),
  });
  await writer.close();
  forgetUrl(path);
}

export const browserFiles: FileStore = {
  async displayUri(path) {
    const url =
      objectUrls.get(path) ?? URL.createObjectURL(await openFile(path));
    objectUrls.set(path, url);
    return url;
  },

  asUpload: async (path, type) =>
    new File([await openFile(path)], splitPath(path).name, { type }),

  async read(path, range) {
    const file = await openFile(path);
    const part = range
      ? file.slice(range.offset, range.offset + range.length)
      : file;
    return new Uint8Array(await part.arrayBuffer());
  },

  write: (path, content) =>
    writeFile(path, content, false).catch(throwStorageFailure),

  append: (path, content) =>
    writeFile(path, content, true).catch(throwStorageFailure),

  async move(from, to) {
    await browserFiles.write(to, await browserFiles.read(from));
    await browserFiles.remove(from);
  },

  async remove(path) {
    const { folder, name } = splitPath(path);
    forgetUrl(path);
    await (
      await openFolder(folder)
    )
      .removeEntry(name)
      .catch((error: DOMException) => {
        if (error.name !== 'NotFoundError') throw error;
      });
  },

  async list(folder) {
    const files = [];
    for await (const name of (await openFolder(folder)).keys()) {
      const path = `${folder}/${name}`;
      files.push({ path, bytes: (await openFile(path)).size });
    }
    return files;
  },

  async clear(folder) {
    for (const { path } of await browserFiles.list(folder))
      await browserFiles.remove(path);
  },
};
