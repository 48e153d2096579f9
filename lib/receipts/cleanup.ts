import type { Stop } from '@/lib/clock';
import type { Engine } from '@/lib/session/engine';
import type { PhotoCache } from './photoCache';
import type { PhotoFiles } from './photoFiles';
import { getReceiptKey } from './queuedPhotos';

/** Longer than the Undo toast, so that undoing a delete finds its photo. */
export const EVICTION_DELAY_MS = 30_000;

/** Deletes this device's copies of photos that no expense, queued command or open form refers to. */
export function startCleanup({ outbox, ledgers, clock }: Engine, photoFiles: PhotoFiles, photos: PhotoCache) {
  /** Photos taken since the app started that no command has carried yet. A form may still hold them. */
  const unsavedKeys = new Set<string | null>();
  let cancelTimer: Stop | undefined;

  /** A file that cannot be deleted now is found again by the next eviction. */
  const removePhoto = (key: string) => void photos.removePhoto(key).catch(() => undefined);

  function evictUnusedPhotos() {
    const { all } = ledgers.store.getState();
    if (all.some(({ complete }) => !complete)) return;
    const usedKeys = new Set([
      ...unsavedKeys,
      ...outbox.store.getState().items.map(getReceiptKey),
      ...all.flatMap(({ expenses }) => expenses.map(({ receiptKey }) => receiptKey)),
    ]);
    for (const key of photoFiles.listKeys()) if (!usedKeys.has(key)) removePhoto(key);
  }

  function scheduleEviction() {
    cancelTimer?.();
    cancelTimer = clock.after(EVICTION_DELAY_MS, evictUnusedPhotos);
  }

  const subscriptions = [
    ledgers.store.subscribe(scheduleEviction),
    outbox.store.subscribe(({ items }) => {
      for (const item of items) unsavedKeys.delete(getReceiptKey(item));
      scheduleEviction();
    }),
  ];
  scheduleEviction();

  return {
    keepUnsavedPhoto: (key: string): void => void unsavedKeys.add(key),
    /** Deletes a photo that a form dropped. Does nothing if the photo was saved with an expense. */
    discardUnsavedPhoto(key: string): void {
      if (unsavedKeys.delete(key)) removePhoto(key);
    },
    stopCleanup() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelTimer?.();
    },
  };
}
