import type { Files } from '@/lib/device/files';

/** Creates an in-memory `Files`. Temporary files are blob URLs, which Node's `fetch` can read. */
export function createMemoryFiles() {
  const documents = new Map<string, Uint8Array>();
  const temporaryUris = new Set<string>();
  const files: Files = {
    read: async (path) => documents.get(path) ?? null,
    write: async (path, bytes) => void documents.set(path, bytes),
    remove: async (path) => void documents.delete(path),
    list: async (directory) =>
      [...documents.keys()].flatMap((path) =>
        path.startsWith(`${directory}/`) ? path.split('/').at(-1) : [],
      ),
    async writeTemporary(_fileName, bytes) {
      const uri = URL.createObjectURL(new Blob([bytes]));
      temporaryUris.add(uri);
      return uri;
    },
    async removeTemporary(uri) {
      temporaryUris.delete(uri);
      URL.revokeObjectURL(uri);
    },
  };
  return Object.assign(files, { documents, temporaryUris });
}
