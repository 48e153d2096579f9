import type { StoreApi } from 'zustand/vanilla';
import { LIMITS } from '@/core/limits';
import { fetchGroupPayouts, fetchOwnPayouts } from '@/core/payouts/api';
import { retryDelay, type Stop } from '@/lib/clock';
import type { Engine } from '@/lib/session/engine';
import type { Ledger } from '@/lib/sync/ledger';
import { getOwnReference, getParticipantReference, isStale, OWN_KEY, type PayoutCache } from './cache';

type PrefetchDependencies = Pick<Engine, 'remote' | 'clock' | 'account' | 'ledgers' | 'connection'>;

/** Keeps `cache` at the versions that the account and group documents announce, so that settling works offline. */
export function startPrefetch(
  cache: StoreApi<PayoutCache>,
  { remote, clock, account, ledgers, connection }: PrefetchDependencies,
): Stop {
  let state: 'idle' | 'fetching' | 'backoff' | 'stopped' = 'idle';
  let failureCount = 0;
  let cancelBackoff: Stop | undefined;

  const isOwnStale = () => isStale(cache.getState(), getOwnReference(account.store.getState().user));

  const listStaleIds = ({ group, me }: Ledger) =>
    group.people
      .filter((person) => person.id !== me.id && isStale(cache.getState(), getParticipantReference(person)))
      .map(({ id }) => id);

  const hasStaleEntries = () =>
    isOwnStale() || ledgers.store.getState().all.some((ledger) => listStaleIds(ledger).length > 0);

  async function fetchStaleEntries() {
    for (const ledger of ledgers.store.getState().all) {
      const participantIds = listStaleIds(ledger).slice(0, LIMITS.people);
      if (participantIds.length === 0) continue;
      const result = await remote.call(fetchGroupPayouts, { groupId: ledger.group.id, participantIds });
      if (state === 'stopped') return;
      if (result.ok) cache.setState(result.value);
    }
    if (!isOwnStale()) return;
    const result = await remote.call(fetchOwnPayouts, {});
    if (result.ok) cache.setState({ [OWN_KEY]: result.value });
  }

  async function refreshCache() {
    if (state !== 'idle' || connection.store.getState().offline || !hasStaleEntries()) return;
    state = 'fetching';
    await fetchStaleEntries();
    if (state !== 'fetching') return;

    failureCount = hasStaleEntries() ? failureCount + 1 : 0;
    state = failureCount > 0 ? 'backoff' : 'idle';
    if (failureCount > 0) cancelBackoff = clock.after(retryDelay(failureCount), endBackoff);
  }

  function endBackoff() {
    cancelBackoff?.();
    if (state === 'backoff') state = 'idle';
    void refreshCache();
  }

  const subscriptions = [
    ledgers.store.subscribe(refreshCache),
    account.store.subscribe(refreshCache),
    connection.onChance(endBackoff),
  ];
  void refreshCache();

  return () => {
    state = 'stopped';
    cancelBackoff?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
