import { createStore } from 'zustand/vanilla';
import { truncateTimeline, type Timeline } from '@/core/activity/timeline';
import type { Vault } from '@/lib/storage/vault';
import { CATCH_UP_LIMIT, type ActivityScope } from './queries';

const KEY_PREFIX = 'activity/';
/** Keeps a stored value far below the 2 MB that Android's AsyncStorage can read from one row. */
const MAX_STORED_LENGTH = 200_000;

export interface CachedTimeline extends Timeline {
  /** Entries up to this group `seq` have been seen on this device. */
  readSeq: number;
}

export interface ActivityState {
  /** By `getScopeKey`. A scope that has not been loaded is absent. */
  timelines: Readonly<Record<string, CachedTimeline>>;
}

export const getScopeKey = ({ groupId, subjectId }: ActivityScope): string =>
  subjectId === undefined ? groupId : `${groupId}/${subjectId}`;

export type ActivityCache = ReturnType<typeof createActivityCache>;

/**
 * Holds the loaded timelines in memory and persists the newest entries of each group. Storage errors are ignored,
 * because the server holds every entry.
 */
export function createActivityCache(vault: Vault, isMember: (groupId: string) => boolean) {
  const store = createStore<ActivityState>(() => ({ timelines: {} }));
  let restoration: Promise<void> | undefined;

  function setInMemory(scope: ActivityScope, timeline: CachedTimeline): void {
    store.setState(({ timelines }) => ({ timelines: { ...timelines, [getScopeKey(scope)]: timeline } }));
  }

  function removeGroup(groupId: string): void {
    const remaining = Object.entries(store.getState().timelines).filter(
      ([key]) => key.split('/')[0] !== groupId,
    );
    store.setState({ timelines: Object.fromEntries(remaining) });
    vault.remove([KEY_PREFIX + groupId]).catch(() => undefined);
  }

  async function readStoredTimelines(): Promise<void> {
    for (const key of await vault.keys(KEY_PREFIX)) {
      const groupId = key.slice(KEY_PREFIX.length);
      const timeline = await vault.get<CachedTimeline>(key);
      if (timeline && isMember(groupId)) setInMemory({ groupId }, timeline);
      else removeGroup(groupId);
    }
  }

  return {
    store,
    removeGroup,
    /** Loads the stored timelines on the first call. */
    restoreTimelines: () => (restoration ??= readStoredTimelines().catch(() => undefined)),
    getTimeline: (scope: ActivityScope): CachedTimeline | undefined =>
      store.getState().timelines[getScopeKey(scope)],
    setTimeline(scope: ActivityScope, timeline: CachedTimeline): void {
      if (!isMember(scope.groupId)) return;
      setInMemory(scope, timeline);
      if (scope.subjectId !== undefined) return;
      const stored = { ...timeline, ...truncateTimeline(timeline, CATCH_UP_LIMIT, MAX_STORED_LENGTH) };
      vault.set(KEY_PREFIX + scope.groupId, stored).catch(() => undefined);
    },
  };
}
