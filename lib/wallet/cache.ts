import { shallow } from 'zustand/vanilla/shallow';
import type { CardDocument, LoyaltyCard } from '@/core/wallet/card';
import { getCards, isCardCommand, MAX_CARDS_PER_REQUEST } from '@/core/wallet/commands';
import { retryDelay, type Stop } from '@/lib/clock';
import type { FeatureNeeds } from '@/lib/session/feature';
import { openSavedStore } from '@/lib/storage/savedStore';
import { buildVisibleCardsQuery } from './queries';
import { replayCardCommands } from './replay';

interface CardCacheState {
  /** Server-confirmed cards with plaintext codes. */
  cards: readonly LoyaltyCard[];
  /** False until the first complete download on this device. */
  isLoaded: boolean;
}

const isSameVersion = (card: LoyaltyCard | undefined, document: CardDocument | undefined): boolean =>
  card?.updatedAt === document?.updatedAt && shallow(card?.sharedGroupIds, document?.sharedGroupIds);

/**
 * Opens the encrypted offline copy of every readable card. Firestore holds only ciphertext, so the listener
 * just invalidates entries, and `getCards` replaces each one atomically: a code never pairs with a stale format.
 */
export async function openCardCache({ engine, onClose }: Pick<FeatureNeeds, 'engine' | 'onClose'>) {
  const { userId, remote, vault, clock, connection, sender } = engine;
  const cache = await openSavedStore<CardCacheState>(vault, 'wallet/cards', { cards: [], isLoaded: false });
  const staleIds = new Set<string>();
  let snapshot: Map<string, CardDocument> | undefined;
  let isFetching = false;
  let isClosed = false;
  let failureCount = 0;
  let cancelRetry: Stop | undefined;

  /** The snapshot can be older than this device's commands, so the user's own cards are evicted only by a fetch. */
  const isReadable = (card: LoyaltyCard) => card.ownerId === userId || !snapshot || snapshot.has(card.id);

  function storeFetchedCards(requestedIds: readonly string[], fetchedCards: readonly LoyaltyCard[]) {
    // The response is outdated for ids that were invalidated again during the request.
    const resolvedIds = new Set(requestedIds.filter((id) => !staleIds.has(id)));
    const cards = [
      ...cache.getState().cards.filter(({ id }) => !resolvedIds.has(id)),
      ...fetchedCards.filter((card) => resolvedIds.has(card.id) && isReadable(card)),
    ];
    cache.setState({ cards });
  }

  async function fetchStaleCards(): Promise<void> {
    if (isFetching || !snapshot) return;
    cancelRetry?.();
    if (staleIds.size === 0) {
      if (!cache.getState().isLoaded) cache.setState({ isLoaded: true });
      return;
    }

    const cardIds = [...staleIds].slice(0, MAX_CARDS_PER_REQUEST);
    for (const id of cardIds) staleIds.delete(id);
    isFetching = true;
    const response = await remote.call(getCards, { cardIds });
    isFetching = false;
    if (isClosed) return;

    if (response.ok) {
      failureCount = 0;
      storeFetchedCards(cardIds, response.value);
      return fetchStaleCards();
    }
    for (const id of cardIds) staleIds.add(id);
    cancelRetry = clock.after(retryDelay(++failureCount), fetchStaleCards);
  }

  function reconcileWithSnapshot() {
    if (!snapshot) return;
    const { cards } = cache.getState();
    const readableCards = cards.filter(isReadable);
    if (readableCards.length < cards.length) cache.setState({ cards: readableCards });

    const cardsById = new Map(readableCards.map((card) => [card.id, card]));
    for (const id of [...cardsById.keys(), ...snapshot.keys()]) {
      if (!isSameVersion(cardsById.get(id), snapshot.get(id))) staleIds.add(id);
    }
    void fetchStaleCards();
  }

  sender.addHooks({
    accepted(item) {
      if (!isCardCommand(item.command)) return;
      cache.setState(({ cards }) => ({ cards: replayCardCommands(cards, [item], userId) }));
      reconcileWithSnapshot();
    },
  });

  onClose(
    remote.listen(buildVisibleCardsQuery(userId), {
      next(documents) {
        snapshot = new Map(documents.map((document) => [document.id, document]));
        reconcileWithSnapshot();
      },
    }),
  );
  onClose(connection.onChance(fetchStaleCards));
  onClose(() => {
    isClosed = true;
    cancelRetry?.();
  });
  return cache;
}
