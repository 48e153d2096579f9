import type { AnyCommand, Envelope } from '@/core/api/command';
import type { ActivityEvent } from '@/core/model/activity';
import type { Refusal } from '@/core/refusal';

/** A change that this device has made and that its offline copy doesn't include yet. */
export interface OutboxItem {
  id: string;
  /** Its place in the queue. */
  position: number;
  command: AnyCommand;
  at: number;
  /** Null for an account command. */
  groupId: string | null;
  currency: string | null;
  /** The ids that it creates or changes. While it is held up, later commands that name one of them wait. */
  writes: string[];
  /** Enough to describe it after its group has left the device. */
  about: { groupName: string; event: ActivityEvent | null } | null;
  /** Set from the first send until a refusal. While it is set, the server may have applied the command. */
  mark: Envelope['mark'] | null;
  /** The group's `seq` from the server's reply. */
  seq: number | null;
  /** Why it is parked, until the person fixes, retries or discards it. */
  refusal: Refusal | null;
}

export type NewItem = Omit<OutboxItem, 'position' | 'mark' | 'seq' | 'refusal'>;

/** Whether screens show its effect. An expense whose photo didn't upload stays in view as pending. */
export const isShown = ({ refusal }: OutboxItem): boolean =>
  refusal === null || refusal.code === 'uploadFailed';

export const isUnsent = ({ seq }: OutboxItem): boolean => seq === null;

/** Returns true if the command of `item` reads or writes any of `ids`. */
export function referencesAnyId(item: OutboxItem, ids: readonly string[]): boolean {
  const json = JSON.stringify([item.command, item.writes]);
  return ids.some((id) => json.includes(`"${id}"`));
}

/**
 * Returns the next item to send. An in-flight item has priority, because a higher `mark.number` on the server
 * implies that all lower numbers were processed.
 */
export function findNextItem(
  items: readonly OutboxItem[],
  isHeld: (item: OutboxItem) => boolean,
): OutboxItem | undefined {
  const unsent = items.filter(isUnsent);
  const inFlightItem = unsent.find(({ mark }) => mark !== null);
  if (inFlightItem) return inFlightItem;

  const blockedIds: string[] = [];
  const uploadingGroupIds = new Set<OutboxItem['groupId']>();
  for (const item of unsent) {
    const isAwaitingUpload = item.refusal === null ? isHeld(item) : item.refusal.code === 'uploadFailed';
    // After `person.leave`, the server would refuse the expense whose photo is still uploading.
    const isPrematureLeave = item.command.type === 'person.leave' && uploadingGroupIds.has(item.groupId);
    const isBlocked = isAwaitingUpload || isPrematureLeave || referencesAnyId(item, blockedIds);
    if (item.refusal === null && !isBlocked) return item;
    blockedIds.push(...item.writes);
    if (isAwaitingUpload) uploadingGroupIds.add(item.groupId);
  }
  return undefined;
}
