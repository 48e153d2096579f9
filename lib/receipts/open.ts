import { createLocalKey } from '@/core/receipts/keys';
import type { FeatureNeeds } from '@/lib/session/feature';
import { startCleanup } from './cleanup';
import { createPhotoCache } from './photoCache';
import { openPhotoFiles } from './photoFiles';
import { createQueuedCommands } from './queuedCommands';
import { createTransfer } from './transfer';
import { startUploader } from './uploader';
import { openUploads } from './uploads';

export async function openReceipts({ engine, services, cipher, onClose, onWipe }: FeatureNeeds) {
  const transfer = createTransfer(services, engine.clock);
  const photoFiles = await openPhotoFiles(services.files, cipher, engine.userId);
  const photos = createPhotoCache(photoFiles, transfer);
  const uploads = await openUploads(engine, photos, transfer);
  const commands = createQueuedCommands(engine.outbox, uploads);
  const cleanup = startCleanup(engine, photoFiles, photos);

  onClose(startUploader(engine, uploads, commands));
  onClose(cleanup.stopCleanup);
  onWipe(photoFiles.wipeFiles);

  return {
    isAvailable: services.media !== undefined,
    photos,
    resolveKey: uploads.resolveKey,
    discardUnsavedPhoto: cleanup.discardUnsavedPhoto,

    /** Stores `jpeg` encrypted and resolves to its local key. It is uploaded once a command carries that key. */
    async addPhoto(jpeg: Uint8Array): Promise<string> {
      const localKey = createLocalKey(engine.newId());
      cleanup.keepUnsavedPhoto(localKey);
      await photos.savePhoto(localKey, jpeg);
      return localKey;
    },

    retryUpload: (itemId: string): Promise<void> => engine.outbox.retry(itemId),
    saveWithoutPhoto: commands.saveWithoutPhoto,
  };
}
