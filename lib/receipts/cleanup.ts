import { isLocalKey } from '@/core/receipts/keys';
import type { Stop } from '@/lib/clock';
import type { Engine } from '@/lib/session/engine';
import type { PhotoCache } from './photoCache';
import type { PhotoFiles } from './photoFiles';
import { getReceiptKey } from './queuedPhotos';

/** Longer than the Undo toast, so that undoing a delete finds its photo. */
export const EVICTION_DELAY_MS = 10_000;

/** Deletes this device's copies of photos that no expense and no queued command refers to. */
export function startCleanup({ outbox, ledgers, clock }: Engine, photoFiles: PhotoFiles, photos: PhotoCache) {
  let cancelTimer: Stop | undefined;

  /** A file that cannot be deleted now is found again at the next start. */
  function removeUnlessQueued(keys: readonly string[]): void {
    const queuedKeys = new Set(outbox.store.getState().items.map(getReceiptKey));
    for (const key of keys) if (!queuedKeys.has(key)) photos.remove(key).catch(() => undefined);
  }

  function evictUnusedPhotos() {
    const { all } = ledgers.store.getState();
    if (all.some(({ complete }) => !complete)) return;
    const usedKeys = new Set(all.flatMap(({ expenses }) => expenses.map(({ receiptKey }) => receiptKey)));
    removeUnlessQueued(photoFiles.listKeys().filter((key) => !isLocalKey(key) && !usedKeys.has(key)));
  }

  function scheduleEviction() {
    cancelTimer?.();
    cancelTimer = clock.after(EVICTION_DELAY_MS, evictUnusedPhotos);
  }

  // No form is open at start, so a local photo outside the outbox belongs to one that was never saved.
  removeUnlessQueued(photoFiles.listKeys().filter(isLocalKey));
  scheduleEviction();
  const unsubscribe = ledgers.store.subscribe(scheduleEviction);

  return {
    /** Deletes a photo that a form dropped before it was saved. */
    discardUnsavedPhoto: (key: string): void => removeUnlessQueued([key].filter(isLocalKey)),
    stop() {
      unsubscribe();
      cancelTimer?.();
    },
  };
}
