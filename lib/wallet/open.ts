import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { LoyaltyCard } from '@/core/wallet/card';
import { isCardCommand } from '@/core/wallet/commands';
import { isShown, isUnsent, type OutboxItem } from '@/lib/outbox/item';
import type { FeatureNeeds } from '@/lib/session/feature';
import { openSavedStore } from '@/lib/storage/savedStore';
import type { LedgersState } from '@/lib/sync/ledgers';
import { createCardActions } from './actions';
import { openCardCache } from './cache';
import { replayCardCommands } from './replay';

interface WalletState {
  /** The user's own cards and those shared with their groups, with pending commands applied. */
  cards: readonly LoyaltyCard[];
  /** Ids of the cards with a command that the server has not confirmed. */
  pendingIds: ReadonlySet<string>;
  /** False until the first complete download on this device. */
  isLoaded: boolean;
}

const selectPendingItems = ({ items }: { items: readonly OutboxItem[] }) =>
  items.filter((item) => isCardCommand(item.command) && isUnsent(item) && isShown(item));

const selectGroupIds = ({ all }: LedgersState) => new Set(all.map(({ group }) => group.id));

/** Opens the wallet from the offline copy, and keeps the plan's `cards` count equal to the user's own cards. */
export async function openWallet(dependencies: Pick<FeatureNeeds, 'engine' | 'onClose'>) {
  const { engine, onClose } = dependencies;
  const { userId, outbox, ledgers, plan, vault } = engine;
  const [cache, usageStore] = await Promise.all([
    openCardCache(dependencies),
    openSavedStore<{ useCounts: Record<string, number> }>(vault, 'wallet/usage', { useCounts: {} }),
  ]);
  const store = createStore<WalletState>(() => ({ cards: [], pendingIds: new Set(), isLoaded: false }));

  function publishState() {
    const { cards: confirmedCards, isLoaded } = cache.getState();
    const pendingItems = selectPendingItems(outbox.store.getState());
    const groupIds = selectGroupIds(ledgers.store.getState());
    // Filtering by `groupIds` hides a group's cards as soon as the user leaves it, even offline.
    const cards = replayCardCommands(confirmedCards, pendingItems, userId).filter(
      ({ ownerId, sharedGroupIds }) => ownerId === userId || sharedGroupIds.some((id) => groupIds.has(id)),
    );
    store.setState({ cards, isLoaded, pendingIds: new Set(pendingItems.flatMap(({ writes }) => writes)) });
    plan.store.setState({ cards: cards.filter(({ ownerId }) => ownerId === userId).length });
  }

  publishState();
  onClose(cache.subscribe(publishState));
  onClose(
    outbox.store.subscribe((state, previous) => {
      if (!shallow(selectPendingItems(state), selectPendingItems(previous))) publishState();
    }),
  );
  onClose(
    ledgers.store.subscribe((state, previous) => {
      if (!shallow(selectGroupIds(state), selectGroupIds(previous))) publishState();
    }),
  );

  const findCard = (cardId: string) => store.getState().cards.find(({ id }) => id === cardId);

  return {
    store,
    findCard,
    /** How often each card was displayed on this device. It is never sent to the server. */
    usageStore,
    recordUse: (cardId: string) =>
      usageStore.setState(({ useCounts }) => ({
        useCounts: { ...useCounts, [cardId]: (useCounts[cardId] ?? 0) + 1 },
      })),
    ...createCardActions(engine, findCard),
  };
}
