import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getTopic, type ActivityTopic } from '@/core/activity/topic';
import { isUnread } from '@/core/activity/unread';
import { groupBy } from '@/core/collections';
import type { Day } from '@/core/days/day';
import { localDay } from '@/core/days/format';
import type { ActivityState } from '@/lib/activity/cache';
import { listFeedEntries, type FeedEntry } from '@/lib/activity/feed';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

export type FeedItem =
  | { type: 'day'; key: Day }
  | { type: 'entry'; key: string; entry: FeedEntry; isUnread: boolean; isFirst: boolean; isLast: boolean };

function buildFeedItems(entries: readonly FeedEntry[], readSeqs: Record<string, number>): FeedItem[] {
  const entriesByDay = groupBy(entries, ({ activity }) => localDay(activity.at));
  return [...entriesByDay].flatMap(([day, dayEntries]): FeedItem[] => [
    { type: 'day', key: day },
    ...dayEntries.map((entry, index): FeedItem => ({
      type: 'entry',
      key: entry.activity.id,
      entry,
      isUnread:
        !entry.isPending &&
        isUnread(entry.activity, readSeqs[entry.activity.groupId] ?? Infinity, entry.ledger.me.id),
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    })),
  ]);
}

/** Returns the first `readSeq` seen for each timeline, so that entries stay highlighted after being marked read. */
function useInitialReadSeqs(timelines: ActivityState['timelines']): Record<string, number> {
  const [readSeqs, setReadSeqs] = useState<Record<string, number>>({});
  const added = Object.entries(timelines).filter(([key]) => !(key in readSeqs));
  if (added.length > 0)
    setReadSeqs({ ...readSeqs, ...Object.fromEntries(added.map(([key, { readSeq }]) => [key, readSeq])) });
  return readSeqs;
}

/** Returns the feed of `ledgers` filtered by `topic`. While the screen is focused it syncs and marks entries read. */
export function useFeed(ledgers: readonly Ledger[], topic: ActivityTopic | null) {
  const { activity } = useSession();
  const timelines = useStore(activity.store, (state) => state.timelines);
  const readSeqs = useInitialReadSeqs(timelines);
  const isFocused = useIsFocused();

  useFocusEffect(useCallback(() => activity.startSync(), [activity]));
  useEffect(() => {
    if (isFocused) activity.markAllRead();
  }, [activity, isFocused, timelines]);

  return useMemo(() => {
    const loaded = ledgers.flatMap(({ group }) => timelines[group.id] ?? []);
    const entries = listFeedEntries(ledgers, loaded).filter(
      (entry) => topic === null || getTopic(entry.activity.event) === topic,
    );
    return {
      items: buildFeedItems(entries, readSeqs),
      isLoading: ledgers.some(({ group, pendingIds }) => !timelines[group.id] && !pendingIds.has(group.id)),
      hasOlder: loaded.some(({ hasOlder }) => hasOlder),
    };
  }, [ledgers, timelines, topic, readSeqs]);
}
