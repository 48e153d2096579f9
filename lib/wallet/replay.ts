import { attempt } from '@/core/refusal';
import type { LoyaltyCard } from '@/core/wallet/card';
import { applyCardCommand, isCardCommand } from '@/core/wallet/commands';
import type { OutboxItem } from '@/lib/outbox/item';

/** Returns `cards` after the card commands in `items`, skipping those already applied or no longer applicable. */
export function replayCardCommands(
  cards: readonly LoyaltyCard[],
  items: readonly OutboxItem[],
  userId: string,
): LoyaltyCard[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  for (const { command, at } of items) {
    if (!isCardCommand(command)) continue;
    const result = attempt(() => applyCardCommand(cardsById.get(command.cardId), command, { userId, at }));
    if (!result.ok) continue;
    if (result.value) cardsById.set(command.cardId, result.value);
    else cardsById.delete(command.cardId);
  }
  return [...cardsById.values()];
}
