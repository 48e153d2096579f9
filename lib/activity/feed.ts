import { mergeTimelines, type Timeline } from '@/core/activity/timeline';
import { isUnread } from '@/core/activity/unread';
import { sum } from '@/core/collections';
import type { Activity } from '@/core/model/activity';
import type { Ledger } from '@/lib/sync/ledger';
import type { ActivityState } from './cache';
import { getConfirmedSeq } from './sync';

export interface FeedEntry {
  activity: Activity;
  ledger: Ledger;
  isPending: boolean;
}

/** Returns the pending entries of `ledgers` followed by the confirmed ones in `timelines`, each newest first. */
export function listFeedEntries(ledgers: readonly Ledger[], timelines: readonly Timeline[]): FeedEntry[] {
  const pending = ledgers
    .flatMap((ledger) => ledger.pendingActivity.map((activity) => ({ activity, ledger, isPending: true })))
    .sort((a, b) => a.activity.at - b.activity.at)
    .reverse();

  const ledgersByGroupId = new Map(ledgers.map((ledger) => [ledger.group.id, ledger]));
  const confirmed = mergeTimelines(timelines).flatMap((activity) => {
    const ledger = ledgersByGroupId.get(activity.groupId);
    // An entry that arrives before the ledger includes it would duplicate its pending version.
    return ledger && activity.seq <= getConfirmedSeq(ledger) ? { activity, ledger, isPending: false } : [];
  });
  return [...pending, ...confirmed];
}

export function countUnread(ledgers: readonly Ledger[], timelines: ActivityState['timelines']): number {
  return sum(
    ledgers.map(({ group, me }) => {
      const { entries = [], readSeq = 0 } = timelines[group.id] ?? {};
      return entries.filter((entry) => isUnread(entry, readSeq, me.id)).length;
    }),
  );
}
