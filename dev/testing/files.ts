import { splitPath, type FileStore } from '../../src/device/files';

export function createMemoryFiles() {
  const contents = new Map<string, Uint8Array>();

  function contentOf(path: string): Uint8Array {
    const content = contents.get(path);
    if (!content) throw new Error(`ENOENT: ${path}`);
    return content;
  }

  const files: FileStore & { contents: typeof contents } = {
    contents,
    displayUri: async path => `memory:///${path}`,
    asUpload: async (path, type) => ({
      uri: await files.displayUri(path),
      name: splitPath(path).name,
      type,
    }),
    read: async (path, range) =>
      contentOf(path).slice(
        range?.offset,
        range && range.offset + range.length,
      ),
    async write(path, content) {
      splitPath(path);
      contents.set(path, Uint8Array.from(content));
    },
    append: async (path, content) =>
      files.write(path, Buffer.concat([contentOf(path), content])),
    async move(from, to) {
      await files.write(to, contentOf(from));
      contents.delete(from);
    },
    remove: async path => void contents.delete(path),
    list: async folder =>
      [...contents]
        .filter(([path]) => splitPath(path).folder === folder)
        .map(([path, content]) => ({ path, bytes: content.length })),
    async clear(folder) {
      for (const { path } of await files.list(folder)) contents.delete(path);
    },
  };
  return files;
}
