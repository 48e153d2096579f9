import type { Activity } from '@/core/model/activity';

export const isUnread = (entry: Activity, readSeq: number, participantId: string): boolean =>
  entry.seq > readSeq && entry.actorId !== participantId;

/**
 * Returns the read marker for a group that this device has not loaded before: the newest action of `participantId`
 * in `entries` (newest first), or else the `seq` before the oldest entry.
 */
export function getInitialReadSeq(entries: readonly Activity[], participantId: string): number {
  const ownEntry = entries.find(({ actorId }) => actorId === participantId);
  return ownEntry?.seq ?? (entries.at(-1)?.seq ?? 1) - 1;
}
