import { fromByteArray, toByteArray } from 'base64-js';
import type { Endpoint } from '@/core/api/endpoint';
import type { Files } from '@/lib/device/files';
import type { MediaStore } from '@/lib/receipts/mediaStore';
import { mediaEndpoints } from './mediaEndpoints';

const DIRECTORY = 'media';

type CallEndpoint = <Input, Output>(endpoint: Endpoint<Input, Output>, input: Input) => Promise<Output>;

/** Deletes the store's files in the document directory, except those in `keptKeys`. */
export async function removeLocalFiles(files: Files, keptKeys: readonly string[] = []): Promise<void> {
  for (const key of await files.list(DIRECTORY)) {
    if (!keptKeys.includes(key)) await files.remove(`${DIRECTORY}/${key}`);
  }
}

/** A media store that writes to the document directory and mirrors each file to the dev functions. */
export function createMirroredStore(files: Files, callEndpoint: CallEndpoint): MediaStore {
  /** Applies the server's deletions to the document directory. */
  const syncDeletions = async () =>
    removeLocalFiles(files, await callEndpoint(mediaEndpoints.listOwnKeys, null));

  return {
    async upload(localUri) {
      const bytes = new Uint8Array(await (await fetch(localUri)).arrayBuffer());
      await syncDeletions();
      const key = await callEndpoint(mediaEndpoints.upload, { base64: fromByteArray(bytes) });
      await files.write(`${DIRECTORY}/${key}`, bytes);
      return key;
    },

    async getUrl(key) {
      if ((await files.list(DIRECTORY)).includes(key)) await syncDeletions();
      const bytes =
        (await files.read(`${DIRECTORY}/${key}`)) ??
        toByteArray((await callEndpoint(mediaEndpoints.download, { key })).base64);
      return files.writeTemporary(key, bytes);
    },

    async delete(key) {
      await callEndpoint(mediaEndpoints.delete, { key });
      await syncDeletions();
    },
  };
}
