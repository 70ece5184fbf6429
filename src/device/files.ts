/** `photos` is kept. `scratch` holds captures, recordings and exports until the next launch. */
export const FOLDERS = ['photos', 'scratch'] as const;
export type Folder = (typeof FOLDERS)[number];

/** What `FormData.append` takes as a file. */
export type Upload = Blob | { uri: string; name: string; type: string };

export interface StoredFile {
  path: string;
  bytes: number;
}

/** Paths are relative, `<folder>/<name>`, because iOS moves the app's folder on update. */
export interface FileStore {
  /** An address that `Image` can show. */
  displayUri(path: string): Promise<string>;
  asUpload(path: string, mimeType: string): Promise<Upload>;
  read(
    path: string,
    range?: { offset: number; length: number },
  ): Promise<Uint8Array>;
  /** Creates the file, and its folder, or replaces its content. */
  write(path: string, content: Uint8Array): Promise<void>;
  append(path: string, content: Uint8Array): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Does nothing for a file that is not there. */
  remove(path: string): Promise<void>;
  list(folder: Folder): Promise<StoredFile[]>;
  clear(folder: Folder): Promise<void>;
}

export function splitPath(path: string): { folder: Folder; name: string } {
  const [folderName, name = '', ...rest] = path.split('/');
  const folder = FOLDERS.find(known => known === folderName);
  if (!folder || rest.length > 0 || /^\.{0,2}$/.test(name)) {
    throw new Error(`Not a path in the app's storage: ${path}`);
  }
  return { folder, name };
}
