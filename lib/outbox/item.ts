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

/** The next to send. One whose fate is unknown goes first: a later number would vouch for it. */
export function nextToSend(
  items: readonly OutboxItem[],
  isHeld: (item: OutboxItem) => boolean,
): OutboxItem | undefined {
  const unsent = items.filter(isUnsent);
  const underWay = unsent.find(({ mark }) => mark !== null);
  if (underWay) return underWay;

  const blocked: string[] = [];
  for (const item of unsent) {
    const text = JSON.stringify([item.command, item.writes]);
    if (item.refusal === null && !isHeld(item) && !blocked.some((id) => text.includes(`"${id}"`)))
      return item;
    blocked.push(...item.writes);
  }
  return undefined;
}
