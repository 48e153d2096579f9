import { isUnsent, referencesAnyId, type OutboxItem } from '@/lib/outbox/item';
import type { Outbox } from '@/lib/outbox/outbox';

/** Returns the later `items` that the sender holds back, directly or transitively, because of `parked`. */
export function listDependents(items: readonly OutboxItem[], parked: OutboxItem): OutboxItem[] {
  const blockedIds = [...parked.writes];
  const dependents: OutboxItem[] = [];
  for (const item of items) {
    if (item.position <= parked.position || !isUnsent(item) || !referencesAnyId(item, blockedIds)) continue;
    dependents.push(item);
    blockedIds.push(...item.writes);
  }
  return dependents;
}

/** Whether the dependents of `parked` can never be saved without it, as in a group that was never created. */
export const isDiscardedWithDependents = (parked: OutboxItem): boolean =>
  parked.command.type === 'group.create';

export async function discardParkedItem(outbox: Outbox, parked: OutboxItem): Promise<void> {
  const dependents = isDiscardedWithDependents(parked)
    ? listDependents(outbox.store.getState().items, parked)
    : [];
  // Newest first, so that no dependent is unblocked and sent in between.
  for (const { id } of [parked, ...dependents].reverse()) await outbox.discard(id);
}
