import { isLocalKey } from '@/core/receipts/keys';
import { toDataUri } from './dataUri';
import { PHOTO_VARIANTS, type PhotoFiles, type PhotoVariant } from './photoFiles';
import { createTaskPool } from './taskPool';
import type { Transfer } from './transfer';

/** How many data URIs stay in memory. */
const MEMORY_CAPACITY: Record<PhotoVariant, number> = { full: 6, thumbnail: 240 };
const THUMBNAIL_CONCURRENCY = 3;

export interface ThumbnailOptions {
  /** Scales a full JPEG down. */
  createThumbnail(jpeg: Uint8Array): Promise<Uint8Array>;
  /** Cancels the request while it is still queued, as when its cell scrolls out of view. */
  signal: AbortSignal;
}

export type PhotoCache = ReturnType<typeof createPhotoCache>;

/** Serves photos from memory, then from the encrypted files, then from the media store. */
export function createPhotoCache(photoFiles: PhotoFiles, transfer: Transfer) {
  const uris = { full: new Map<string, string>(), thumbnail: new Map<string, string>() };
  const runInPool = createTaskPool(THUMBNAIL_CONCURRENCY);

  function cacheUri(key: string, variant: PhotoVariant, jpeg: Uint8Array): string {
    const uri = toDataUri(jpeg);
    const cache = uris[variant].set(key, uri);
    const [oldestKey] = cache.keys();
    if (oldestKey !== undefined && cache.size > MEMORY_CAPACITY[variant]) cache.delete(oldestKey);
    return uri;
  }

  async function readOrProduceJpeg(
    key: string,
    variant: PhotoVariant,
    produceJpeg: () => Promise<Uint8Array>,
  ) {
    const stored = await photoFiles.readFile(key, variant);
    if (stored) return stored;
    const jpeg = await produceJpeg();
    // On a full disk the photo is still displayed; it is only unavailable offline.
    await photoFiles.writeFile(key, variant, jpeg).catch(() => undefined);
    return jpeg;
  }

  const loadJpeg = (key: string): Promise<Uint8Array> =>
    readOrProduceJpeg(key, 'full', async () => {
      if (isLocalKey(key)) throw new Error(`The file of ${key} is missing.`);
      return transfer.downloadFile(key);
    });

  return {
    loadJpeg,

    getCachedUri: (key: string, variant: PhotoVariant): string | undefined => uris[variant].get(key),

    loadFullUri: async (key: string): Promise<string> =>
      uris.full.get(key) ?? cacheUri(key, 'full', await loadJpeg(key)),

    async loadThumbnailUri(key: string, { createThumbnail, signal }: ThumbnailOptions): Promise<string> {
      const produceJpeg = () => runInPool(async () => createThumbnail(await loadJpeg(key)), signal);
      return (
        uris.thumbnail.get(key) ??
        cacheUri(key, 'thumbnail', await readOrProduceJpeg(key, 'thumbnail', produceJpeg))
      );
    },

    /** Resolves once the photo is on disk. */
    async savePhoto(key: string, jpeg: Uint8Array): Promise<void> {
      await photoFiles.writeFile(key, 'full', jpeg);
      cacheUri(key, 'full', jpeg);
    },

    removePhoto(key: string): Promise<void> {
      for (const variant of PHOTO_VARIANTS) uris[variant].delete(key);
      return photoFiles.removeFiles(key);
    },
  };
}
