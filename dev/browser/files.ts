import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Files } from '@/lib/device/files';

export function browserFiles(): Files {
  const store = createStore('quotino-documents', 'files');
  return {
    read: async (path) => (await get<Uint8Array>(path, store)) ?? null,
    write: (path, bytes) => set(path, bytes, store),
    remove: (path) => del(path, store),
    list: async (folder) =>
      (await keys<string>(store))
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
    async takeTemporary(uri) {
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      URL.revokeObjectURL(uri);
      return bytes;
    },
    writeTemporary: async (_fileName, bytes) => URL.createObjectURL(new Blob([new Uint8Array(bytes)])),
    removeTemporary: async (uri) => URL.revokeObjectURL(uri),
  };
}
