import { registerReceipt } from '@/core/receipts/endpoints';
import type { Engine } from '@/lib/session/engine';
import type { PhotoCache } from './photoCache';
import { encodeKey } from './photoFiles';
import { listQueuedPhotos } from './queuedPhotos';
import type { Transfer } from './transfer';

const VAULT_KEY = 'receiptUploads';

interface Upload {
  mediaKey: string;
  isRegistered: boolean;
}

export type UploadOutcome = 'uploaded' | 'offline' | 'failed';

export type Uploads = Awaited<ReturnType<typeof openUploads>>;

/** Uploads single photos and stores their progress, so that a restart does not upload a file twice. */
export async function openUploads({ vault, outbox, remote }: Engine, photos: PhotoCache, transfer: Transfer) {
  const queuedKeys = listQueuedPhotos(outbox.store.getState().items).map(({ localKey }) => localKey);
  const savedEntries = (await vault.get<[string, Upload][]>(VAULT_KEY)) ?? [];
  const uploads = new Map(savedEntries.filter(([localKey]) => queuedKeys.includes(localKey)));

  // These were discarded between upload and registration. If the call fails, the server's orphan job deletes them.
  for (const [localKey, { mediaKey, isRegistered }] of savedEntries) {
    if (!isRegistered && !uploads.has(localKey)) transfer.deleteFile(mediaKey).catch(() => undefined);
  }

  function saveProgress(localKey: string, upload: Upload) {
    return vault.set(VAULT_KEY, [...uploads.set(localKey, upload)]);
  }

  return {
    /** Returns the media key of an uploaded local key, which an open form may still hold. Other keys are unchanged. */
    resolveKey(key: string): string {
      const upload = uploads.get(key);
      return upload?.isRegistered ? upload.mediaKey : key;
    },

    /** Uploads and registers the photo of `localKey`. Rejects if the disk or the media store fails. */
    async uploadPhoto(localKey: string): Promise<UploadOutcome> {
      const jpeg = await photos.loadJpeg(localKey);
      const mediaKey =
        uploads.get(localKey)?.mediaKey ?? (await transfer.uploadFile(`${encodeKey(localKey)}.jpg`, jpeg));
      await saveProgress(localKey, { mediaKey, isRegistered: false });

      const reply = await remote.call(registerReceipt, { key: mediaKey });
      if (!reply.ok) {
        if (reply.error.code === 'offline') return 'offline';
        uploads.delete(localKey);
        await transfer.deleteFile(mediaKey);
        return 'failed';
      }

      // The copy under the media key is only a cache, so a full disk does not fail the upload.
      await photos.savePhoto(mediaKey, jpeg).catch(() => undefined);
      await saveProgress(localKey, { mediaKey, isRegistered: true });
      await photos.removePhoto(localKey);
      return 'uploaded';
    },
  };
}
