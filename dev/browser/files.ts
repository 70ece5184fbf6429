import { splitPath, type FileStore, type Folder } from '../../src/device/files';
import { throwStorageFailure } from '../../src/domain/failure';

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

const folders = new Map<Folder, FileSystemDirectoryHandle>();
const objectUrls = new Map<string, string>();
// Opening a file to append copies all of it, so a writer stays open until the file is next used.
const appenders = new Map<string, FileSystemWritableFileStream>();

async function openFolder(folder: Folder) {
  const handle =
    folders.get(folder) ??
    (await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle(folder, { create: true }));
  folders.set(folder, handle);
  return handle;
}

async function finishAppending(path: string) {
  const writer = appenders.get(path);
  appenders.delete(path);
  await writer?.close();
}

async function openHandle(path: string, create = false) {
  const { folder, name } = splitPath(path);
  await finishAppending(path);
  return (await openFolder(folder)).getFileHandle(name, { create });
}

const openFile = async (path: string) => (await openHandle(path)).getFile();

function forgetUrl(path: string) {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

async function writeFile(path: string, content: Uint8Array) {
  const writer = await (await openHandle(path, true)).createWritable();
  await writer.write(new Uint8Array(content));
  await writer.close();
  forgetUrl(path);
}

async function appendToFile(path: string, content: Uint8Array) {
  let writer = appenders.get(path);
  if (!writer) {
    const handle = await openHandle(path);
    writer = await handle.createWritable({ keepExistingData: true });
    await writer.seek((await handle.getFile()).size);
    appenders.set(path, writer);
  }
  await writer.write(new Uint8Array(content));
  forgetUrl(path);
}

function unlessGone(error: DOMException): null {
  if (error.name !== 'NotFoundError') throw error;
  return null;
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

  write: (path, content) => writeFile(path, content).catch(throwStorageFailure),

  append: (path, content) =>
    appendToFile(path, content).catch(throwStorageFailure),

  async move(from, to) {
    const { folder, name } = splitPath(to);
    await (await openHandle(from)).move(await openFolder(folder), name);
    [from, to].forEach(forgetUrl);
  },

  async remove(path) {
    const { folder, name } = splitPath(path);
    forgetUrl(path);
    await finishAppending(path);
    await (await openFolder(folder)).removeEntry(name).catch(unlessGone);
  },

  async list(folder) {
    await Promise.all(
      [...appenders.keys()]
        .filter(path => splitPath(path).folder === folder)
        .map(finishAppending),
    );
    const files = [];
    for await (const entry of (await openFolder(folder)).values())
      if (entry instanceof FileSystemFileHandle)
        files.push(entry.getFile().catch(unlessGone));
    return (await Promise.all(files)).flatMap(file =>
      file ? [{ path: `${folder}/${file.name}`, bytes: file.size }] : [],
    );
  },

  async clear(folder) {
    const files = await browserFiles.list(folder);
    await Promise.all(files.map(({ path }) => browserFiles.remove(path)));
  },
};
