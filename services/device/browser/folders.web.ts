import {baseName} from '../storageRules';

/** Where the app's files live in a browser. */
export interface Folder {
  create(
    path: string,
  ): Promise<{write(part: BlobPart): Promise<void>; close(): Promise<void>}>;
  read(path: string): Promise<Blob | undefined>;
  list(path: string): Promise<string[]>;
  remove(path: string): Promise<void>;
}

export const isWithin = (path: string, top: string): boolean =>
  path === top || path.startsWith(`${top}/`);

const ignoreAbsent = (error: DOMException): undefined => {
  if (!['NotFoundError', 'TypeMismatchError'].includes(error.name)) {
    throw error;
  }
};

const parentHandle = async (path: string, create = false) => {
  let handle = await navigator.storage.getDirectory();
  for (const name of ['files', ...path.split('/').slice(0, -1)]) {
    handle = await handle.getDirectoryHandle(name, {create});
  }
  return handle;
};

export const opfsFolder: Folder = {
  create: async path => {
    const parent = await parentHandle(path, true);
    const file = await parent.getFileHandle(baseName(path), {create: true});
    return file.createWritable();
  },
  read: path =>
    parentHandle(path)
      .then(parent => parent.getFileHandle(baseName(path)))
      .then(file => file.getFile())
      .catch(ignoreAbsent),
  list: async path => {
    const folder = await parentHandle(`${path}/`).catch(ignoreAbsent);
    const names = [];
    for await (const name of folder?.keys() ?? []) {
      names.push(name);
    }
    return names;
  },
  remove: path =>
    parentHandle(path)
      .then(parent => parent.removeEntry(baseName(path), {recursive: true}))
      .catch(ignoreAbsent),
};

export const createMemoryFolder = (): Folder => {
  const files = new Map<string, Blob>();
  const within = (top: string) =>
    [...files.keys()].filter(path => isWithin(path, top));
  return {
    create: async path => {
      const parts: Blob[] = [];
      return {
        write: async part => {
          parts.push(new Blob([part]));
        },
        close: async () => {
          files.set(path, new Blob(parts));
        },
      };
    },
    read: async path => files.get(path),
    list: async top => [
      ...new Set(
        within(top).map(path => path.slice(top.length + 1).split('/')[0]),
      ),
    ],
    remove: async top => within(top).forEach(path => files.delete(path)),
  };
};
