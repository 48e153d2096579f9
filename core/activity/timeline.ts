import { compare } from '@/core/collections';
import type { Activity } from '@/core/model/activity';

/** A contiguous range of activity entries that ends at the newest one known. */
export interface Timeline {
  /** Newest first. */
  entries: readonly Activity[];
  /** No entry is missing between the oldest of `entries` and this group `seq`. */
  syncedSeq: number;
  /** Whether the server may hold entries before the oldest of `entries`. */
  hasOlder: boolean;
}

export const EMPTY_TIMELINE: Timeline = { entries: [], syncedSeq: 0, hasOlder: false };

/** Adds `page`, the result of a query for the newest `limit` entries. A gap before `page` drops the cached entries. */
export function addNewestPage(timeline: Timeline, page: readonly Activity[], limit: number): Timeline {
  const syncedSeq = Math.max(timeline.syncedSeq, page[0]?.seq ?? 0);
  const pageIds = new Set(page.map(({ id }) => id));
  const olderEntries = timeline.entries.filter(({ id }) => !pageIds.has(id));
  const hasGap = page.length === limit && olderEntries.length === timeline.entries.length;
  if (hasGap) return { entries: page, syncedSeq, hasOlder: true };
  return { entries: [...page, ...olderEntries], syncedSeq, hasOlder: timeline.hasOlder };
}

/** Appends `page`, the result of a query for up to `limit` entries before the oldest of `timeline`. */
export function addOlderPage(timeline: Timeline, page: readonly Activity[], limit: number): Timeline {
  return { ...timeline, entries: [...timeline.entries, ...page], hasOlder: page.length === limit };
}

/** Returns `timeline` cut to its newest `maxEntries` entries and to about `maxLength` characters of JSON. */
export function truncateTimeline(timeline: Timeline, maxEntries: number, maxLength: number): Timeline {
  const entries: Activity[] = [];
  let totalLength = 0;
  for (const entry of timeline.entries) {
    if (entries.length === maxEntries || totalLength > maxLength)
      return { ...timeline, entries, hasOlder: true };
    entries.push(entry);
    totalLength += JSON.stringify(entry).length;
  }
  return timeline;
}

/** Returns the timestamp from which every one of `timelines` is complete. */
export function getCompleteSince(timelines: readonly Timeline[]): number {
  return Math.max(0, ...timelines.map(({ entries, hasOlder }) => (hasOlder ? (entries.at(-1)?.at ?? 0) : 0)));
}

/** Merges `timelines` newest first, omitting the period for which one of them has unloaded entries. */
export function mergeTimelines(timelines: readonly Timeline[]): Activity[] {
  const completeSince = getCompleteSince(timelines);
  return timelines
    .flatMap(({ entries }) => entries)
    .filter(({ at }) => at >= completeSince)
    .sort((a, b) => b.at - a.at || compare(a.groupId, b.groupId) || b.seq - a.seq || compare(b.id, a.id));
}
