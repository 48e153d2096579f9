import { fromByteArray, toByteArray } from 'base64-js';
import type { Files } from '@/lib/device/files';
import { inTurn } from '@/lib/inTurn';
import type { Cipher } from '@/lib/storage/types';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Encodes `key` as unpadded base64url, which needs no escaping in a file name or a URI. */
export const encodeKey = (key: string): string =>
  fromByteArray(new TextEncoder().encode(key)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');

function parseKey(fileName: string): string {
  const [encodedKey = ''] = fileName.split('.');
  return new TextDecoder().decode(toByteArray(encodedKey.padEnd(Math.ceil(encodedKey.length / 4) * 4, '=')));
}

export type PhotoFiles = Awaited<ReturnType<typeof openPhotoFiles>>;

/** Opens one account's photos in the document directory. Each file is encrypted and bound to its path. */
export async function openPhotoFiles(files: Files, cipher: Cipher, userId: string) {
  const directory = `receipts/${userId}`;
  const storedKeys = new Set((await files.list(directory)).map(parseKey));
  const runInOrder = inTurn();
  let isWiped = false;

  const getPath = (key: string, variant: PhotoVariant) => `${directory}/${encodeKey(key)}.${variant}`;

  async function removeVariants(key: string) {
    await Promise.all(PHOTO_VARIANTS.map((variant) => files.remove(getPath(key, variant))));
    storedKeys.delete(key);
  }

  return {
    listKeys: (): string[] => [...storedKeys],

    /** Resolves to null if the file is missing or corrupt. */
    async readFile(key: string, variant: PhotoVariant): Promise<Uint8Array | null> {
      const path = getPath(key, variant);
      const sealed = await files.read(path);
      return sealed && cipher.open(sealed, path).catch(() => null);
    },

    writeFile: (key: string, variant: PhotoVariant, jpeg: Uint8Array): Promise<void> =>
      runInOrder(async () => {
        if (isWiped) return;
        const path = getPath(key, variant);
        storedKeys.add(key);
        await files.write(path, await cipher.seal(jpeg, path));
      }),

    removeFiles: (key: string): Promise<void> => runInOrder(() => removeVariants(key)),

    /** Deletes every file and ignores later writes, such as that of a download still in progress. */
    wipeFiles: (): Promise<void> =>
      runInOrder(async () => {
        isWiped = true;
        await Promise.all([...storedKeys].map(removeVariants));
      }),
  };
}
