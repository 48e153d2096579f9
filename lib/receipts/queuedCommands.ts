import { isLocalKey } from '@/core/receipts/keys';
import type { OutboxItem } from '@/lib/outbox/item';
import type { Outbox } from '@/lib/outbox/outbox';
import { findLatestChange, getReceiptKey, replaceReceiptKey } from './queuedPhotos';
import type { Uploads } from './uploads';

const getEditEvent = ({ about }: OutboxItem) =>
  about?.event?.type === 'expense.edited' ? about.event : null;

function isPhotoOnlyEdit(item: OutboxItem): boolean {
  const edit = getEditEvent(item);
  if (!edit) return false;
  const { before, after } = edit;
  return JSON.stringify({ ...before, ...after, receiptKey: before.receiptKey }) === JSON.stringify(before);
}

export type QueuedCommands = ReturnType<typeof createQueuedCommands>;

/** Rewrites the receipt keys of the commands in `outbox`. */
export function createQueuedCommands(outbox: Outbox, { resolveKey }: Uploads) {
  const getItems = () => outbox.store.getState().items;

  /** Rewrites the last item first: the first one holds the others back until all of them agree. */
  async function replaceKey(key: string, replacement: string | null): Promise<void> {
    const matchingItems = getItems().filter((item) => getReceiptKey(item) === key);
    for (const item of matchingItems.reverse())
      await outbox.retry(item.id, replaceReceiptKey(item, replacement));
  }

  /** Returns the uploaded photo that the expense had before `item`, or null. */
  function getPreviousKey(item: OutboxItem): string | null {
    const previousKey = getEditEvent(item)?.before.receiptKey;
    if (!previousKey) return null;
    const mediaKey = resolveKey(previousKey);
    return isLocalKey(mediaKey) || mediaKey === getReceiptKey(item) ? null : mediaKey;
  }

  /** Removes the photo of `item` from every queued command. A photo that it was to replace is kept. */
  async function removePhoto(item: OutboxItem): Promise<void> {
    const key = getReceiptKey(item);
    if (key !== null) await replaceKey(key, getPreviousKey(item));
  }

  async function saveWithoutPhoto(itemId: string): Promise<void> {
    const item = getItems().find(({ id }) => id === itemId);
    if (!item) return;
    // An empty edit is sent only if a later command depends on the version that it creates.
    if (isPhotoOnlyEdit(item) && findLatestChange(getItems(), item) === item) await outbox.discard(itemId);
    else await removePhoto(item);
  }

  return { replaceKey, removePhoto, saveWithoutPhoto };
}
