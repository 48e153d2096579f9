import { addNewestPage, EMPTY_TIMELINE } from '@/core/activity/timeline';
import { getInitialReadSeq } from '@/core/activity/unread';
import { ROW_KINDS } from '@/core/model/rows';
import type { Stop } from '@/lib/clock';
import type { Engine } from '@/lib/session/engine';
import type { Ledger } from '@/lib/sync/ledger';
import type { ActivityCache } from './cache';
import { buildNewestQuery, CATCH_UP_LIMIT, PAGE_SIZE, type ActivityScope } from './queries';

/** Returns the group `seq` without the pending commands of this device. */
export const getConfirmedSeq = ({ group, pendingActivity: [firstPending] }: Ledger): number =>
  firstPending ? firstPending.seq - 1 : group.seq;

/** Returns the highest `seq`, pending commands included, at which `scope` can have an entry. */
function getLatestSeq({ group, source }: Ledger, { subjectId }: ActivityScope): number {
  const row = ROW_KINDS.map((kind) => source.row(kind, subjectId ?? '')).find(Boolean);
  return row ? Math.max(row.seq, group.heads.suggestions) : group.seq;
}

function listenForNewEntries(
  { remote }: Engine,
  cache: ActivityCache,
  ledger: Ledger,
  scope: ActivityScope,
): Stop {
  const initial = cache.getTimeline(scope);
  const limit = initial ? CATCH_UP_LIMIT : PAGE_SIZE;
  return remote.listen(buildNewestQuery(scope, initial?.entries[0]?.seq ?? 0, limit), {
    next(page) {
      const cached = cache.getTimeline(scope);
      const timeline = addNewestPage(cached ?? EMPTY_TIMELINE, page, limit);
      cache.setTimeline(scope, {
        ...timeline,
        // A change can raise the group `seq` without logging an entry.
        syncedSeq: Math.max(timeline.syncedSeq, getConfirmedSeq(ledger)),
        readSeq: cached?.readSeq ?? getInitialReadSeq(page, ledger.me.id),
      });
    },
  });
}

/**
 * Keeps the timeline of `history`, or without it those of all groups, up to date until the returned function is
 * called. A listener starts only once the group document shows a change that `cache` lacks.
 */
export function syncTimelines(engine: Engine, cache: ActivityCache, history?: Required<ActivityScope>): Stop {
  const listenersByGroupId = new Map<string, Stop>();
  let unsubscribe: Stop | undefined;
  let isStopped = false;

  function updateListeners(): void {
    for (const [groupId, stopListener] of listenersByGroupId) {
      if (engine.ledgers.get(groupId)) continue;
      stopListener();
      listenersByGroupId.delete(groupId);
    }
    for (const ledger of engine.ledgers.store.getState().all) {
      const groupId = ledger.group.id;
      const scope = history ?? { groupId };
      // The rules deny queries on a group whose creation is still pending.
      if (scope.groupId !== groupId || listenersByGroupId.has(groupId) || getConfirmedSeq(ledger) === 0)
        continue;
      if (getLatestSeq(ledger, scope) > (cache.getTimeline(scope)?.syncedSeq ?? 0))
        listenersByGroupId.set(groupId, listenForNewEntries(engine, cache, ledger, scope));
    }
  }

  void cache.restoreTimelines().then(() => {
    if (isStopped) return;
    unsubscribe = engine.ledgers.store.subscribe(updateListeners);
    updateListeners();
  });

  return () => {
    isStopped = true;
    unsubscribe?.();
    listenersByGroupId.forEach((stopListener) => stopListener());
  };
}
