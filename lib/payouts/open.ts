import type { StoreApi } from 'zustand/vanilla';
import { canSharePayouts } from '@/core/payouts/details';
import type { FeatureNeeds } from '@/lib/session/feature';
import { openSavedStore } from '@/lib/storage/savedStore';
import type { Ledger } from '@/lib/sync/ledger';
import { getWrittenEntries, OWN_KEY, type PayoutCache } from './cache';
import { openHandoffStore } from './handoff';
import { startPrefetch } from './prefetch';

/** Deletes the cached details of everyone who no longer shares a group with this account. */
function pruneCache(cache: StoreApi<PayoutCache>, ledgers: readonly Ledger[]): void {
  const sharingIds = ledgers.flatMap(({ group }) => group.people.filter(canSharePayouts).map(({ id }) => id));
  const allowedKeys = new Set([OWN_KEY, ...sharingIds]);
  const entries = Object.entries(cache.getState());
  const allowedEntries = entries.filter(([key]) => allowedKeys.has(key));
  if (allowedEntries.length < entries.length) cache.setState(Object.fromEntries(allowedEntries), true);
}

/** Opens the encrypted on-device cache of payout details and keeps it current. */
export async function openPayouts({ engine, onClose }: Pick<FeatureNeeds, 'engine' | 'onClose'>) {
  const cache = await openSavedStore<PayoutCache>(engine.vault, 'payouts', {});
  const handoffStore = await openHandoffStore(engine.vault);

  engine.sender.addHooks({
    accepted(item) {
      const entries = getWrittenEntries(item);
      if (Object.keys(entries).length > 0) cache.setState(entries);
    },
  });
  onClose(engine.ledgers.store.subscribe(({ all }) => pruneCache(cache, all)));
  onClose(startPrefetch(cache, engine));
  return { cache, handoffStore };
}
