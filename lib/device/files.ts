import { Directory, File, Paths } from 'expo-file-system';

/** The app's document folder. A path is relative to it, with `/` between its parts. */
export interface Files {
  read(path: string): Promise<Uint8Array | null>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  /** The names of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** Reads the temporary file that a picker or the camera made, and deletes it. */
  takeTemporary(uri: string): Promise<Uint8Array>;
  /** Writes `bytes` to `fileName` in the cache directory, for an API that takes a URI. Resolves to that URI. */
  writeTemporary(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Deletes a temporary file without reading it. */
  removeTemporary(uri: string): Promise<void>;
}

const at = (path: string) => new File(Paths.document, path);

export const phoneFiles: Files = {
  read: async (path) => (at(path).exists ? at(path).bytes() : null),
  async write(path, bytes) {
    at(path).create({ intermediates: true, overwrite: true });
    at(path).write(bytes);
  },
  async remove(path) {
    if (at(path).exists) at(path).delete();
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async takeTemporary(uri) {
    const file = new File(uri);
    return file.bytes().finally(() => file.delete());
  },
  async writeTemporary(fileName, bytes) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  },
  async removeTemporary(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
