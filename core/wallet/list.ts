import { compare } from '@/core/collections';
import { foldText } from '@/core/text';
import type { LoyaltyCard } from './card';

/** Sorts `cards` by descending use count, then by store name. */
export function sortByUsage(cards: readonly LoyaltyCard[], useCounts: Record<string, number>): LoyaltyCard[] {
  return cards
    .map((card) => ({ card, useCount: useCounts[card.id] ?? 0, name: foldText(card.storeName) }))
    .sort((a, b) => b.useCount - a.useCount || compare(a.name, b.name) || compare(a.card.id, b.card.id))
    .map(({ card }) => card);
}

/** Returns the cards whose store name or code contains `query`, ignoring case and accents. */
export function searchCards(cards: readonly LoyaltyCard[], query: string): LoyaltyCard[] {
  const foldedQuery = foldText(query.trim());
  return cards.filter(({ storeName, code }) =>
    [storeName, code].some((text) => foldText(text).includes(foldedQuery)),
  );
}
