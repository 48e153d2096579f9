import { retryDelay, type Stop } from '@/lib/clock';
import type { Engine } from '@/lib/session/engine';
import type { QueuedCommands } from './queuedCommands';
import { hasLocalPhoto, isSuperseded, listQueuedPhotos, type QueuedPhoto } from './queuedPhotos';
import type { UploadOutcome, Uploads } from './uploads';

const MAX_UPLOAD_ATTEMPTS = 4;

/**
 * Holds every command that carries a local photo, uploads the photos one at a time and swaps in their media keys.
 * A failing photo backs off on its own timer, so it delays no other. Returns the function that stops it.
 */
export function startUploader(engine: Engine, uploads: Uploads, commands: QueuedCommands): Stop {
  const { outbox, connection, clock, sender } = engine;
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, Stop>();
  let isRunning = false;
  let isStopped = false;

  const isOffline = () => connection.store.getState().offline;
  const listPhotos = () => listQueuedPhotos(outbox.store.getState().items);

  function findNextPhoto(): QueuedPhoto | undefined {
    if (isStopped || isOffline()) return undefined;
    return listPhotos().find(({ localKey, item }) => item.refusal === null && !retryTimers.has(localKey));
  }

  /** Advances `photo` by one step. Resolves to undefined for a step that needs no upload. */
  async function advancePhoto(photo: QueuedPhoto): Promise<UploadOutcome | void> {
    const { localKey, item } = photo;
    const mediaKey = uploads.resolveKey(localKey);
    if (mediaKey !== localKey) return commands.replaceKey(localKey, mediaKey);
    if (isSuperseded(photo, outbox.store.getState().items)) return commands.removePhoto(item);
    return uploads.uploadPhoto(localKey);
  }

  async function handleFailure({ localKey, item }: QueuedPhoto, outcome: 'offline' | 'failed') {
    // A lost connection is not the photo's failure, and reconnecting starts the next attempt.
    if (isStopped || isOffline()) return;
    const failureCount = (failureCounts.get(localKey) ?? 0) + 1;
    if (outcome === 'failed' && failureCount >= MAX_UPLOAD_ATTEMPTS) {
      failureCounts.delete(localKey);
      return outbox.park(item.id, { code: 'uploadFailed' });
    }
    failureCounts.set(localKey, failureCount);
    const cancelTimer = clock.after(retryDelay(failureCount), () => {
      retryTimers.delete(localKey);
      processQueue();
    });
    retryTimers.set(localKey, cancelTimer);
  }

  async function drainQueue() {
    isRunning = true;
    try {
      for (let photo = findNextPhoto(); photo; photo = findNextPhoto()) {
        const outcome = await advancePhoto(photo).catch(() => 'failed' as const);
        if (outcome === 'offline' || outcome === 'failed') await handleFailure(photo, outcome);
      }
    } finally {
      isRunning = false;
    }
  }

  /** If the disk rejects an outbox write, the item is unchanged and the next event tries again. */
  const ignoreDiskError = () => undefined;

  function processQueue() {
    if (!isRunning) drainQueue().catch(ignoreDiskError);
  }

  function unparkPhotos(photos: readonly QueuedPhoto[]) {
    for (const { item } of photos) if (item.refusal) outbox.retry(item.id).catch(ignoreDiskError);
  }

  function cancelRetryTimers() {
    retryTimers.forEach((cancelTimer) => cancelTimer());
    retryTimers.clear();
  }

  sender.addHooks({ holds: hasLocalPhoto });
  const subscriptions = [
    outbox.store.subscribe(({ items }) => {
      unparkPhotos(listPhotos().filter((photo) => photo.item.refusal && isSuperseded(photo, items)));
      processQueue();
    }),
    connection.store.subscribe(({ offline }, previous) => {
      if (previous.offline && !offline) unparkPhotos(listPhotos());
    }),
    connection.onChance(() => {
      cancelRetryTimers();
      processQueue();
    }),
  ];
  processQueue();

  return () => {
    isStopped = true;
    cancelRetryTimers();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
