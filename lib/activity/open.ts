import { addOlderPage, getCompleteSince } from '@/core/activity/timeline';
import type { Refusal } from '@/core/refusal';
import { ok, type Result } from '@/core/result';
import type { FeatureNeeds } from '@/lib/session/feature';
import { createActivityCache } from './cache';
import { buildOlderQuery, PAGE_SIZE, type ActivityScope } from './queries';
import { syncTimelines } from './sync';

/** Opens the activity store. It reads neither the disk nor the server until a screen calls `startSync`. */
export async function openActivity({ engine, onClose }: Pick<FeatureNeeds, 'engine' | 'onClose'>) {
  const { ledgers, remote, vault } = engine;
  const cache = createActivityCache(vault, (groupId) => ledgers.get(groupId) !== undefined);

  onClose(
    ledgers.store.subscribe((current, previous) => {
      if (current.all.length >= previous.all.length) return;
      for (const { group } of previous.all) if (!ledgers.get(group.id)) cache.removeGroup(group.id);
    }),
  );

  /** Fetches one older page of `scope`, unless a page of entries before `completeSince` is already cached. */
  async function fetchOlderPage(
    scope: ActivityScope,
    completeSince: number,
  ): Promise<Result<unknown, Refusal>> {
    const { entries = [], hasOlder = false } = cache.getTimeline(scope) ?? {};
    const oldest = entries.at(-1);
    const hiddenCount = entries.filter(({ at }) => at < completeSince).length;
    if (!oldest || !hasOlder || hiddenCount >= PAGE_SIZE) return ok(null);

    const page = await remote.fetch(buildOlderQuery(scope, oldest));
    const current = cache.getTimeline(scope);
    if (page.ok && current?.entries.at(-1)?.id === oldest.id)
      cache.setTimeline(scope, { ...current, ...addOlderPage(current, page.value, PAGE_SIZE) });
    return page;
  }

  return {
    store: cache.store,

    /** Syncs the timeline of `history`, or without it those of all groups, until the returned function is called. */
    startSync: (history?: Required<ActivityScope>) => syncTimelines(engine, cache, history),

    /** Extends the merged timeline of `scopes` into the past, reading at most one page per scope. */
    async loadOlderEntries(scopes: readonly ActivityScope[]): Promise<Result<unknown, Refusal>> {
      const completeSince = getCompleteSince(scopes.flatMap((scope) => cache.getTimeline(scope) ?? []));
      const results = await Promise.all(scopes.map((scope) => fetchOlderPage(scope, completeSince)));
      return results.find((result) => !result.ok) ?? ok(null);
    },

    markAllRead(): void {
      for (const { group } of ledgers.store.getState().all) {
        const timeline = cache.getTimeline({ groupId: group.id });
        const readSeq = timeline?.entries[0]?.seq ?? 0;
        if (timeline && readSeq > timeline.readSeq)
          cache.setTimeline({ groupId: group.id }, { ...timeline, readSeq });
      }
    },
  };
}
