import { fail } from '@/core/result';
import { pickCardFields, setGroupShared, type CardFields, type LoyaltyCard } from '@/core/wallet/card';
import { addCard, deleteCard, editCard } from '@/core/wallet/commands';
import { inTurn } from '@/lib/inTurn';
import type { Queued } from '@/lib/session/dispatch';
import type { Engine } from '@/lib/session/engine';

/** Each action resolves once its command is persisted. `replaces` is the id of a refused outbox item. */
export function createCardActions(engine: Engine, findCard: (cardId: string) => LoyaltyCard | undefined) {
  const runSerially = inTurn();

  async function enqueueEdit(cardId: string, fields: CardFields, replaces?: string): Queued {
    const baseUpdatedAt = findCard(cardId)?.updatedAt;
    if (baseUpdatedAt === undefined) return fail({ code: 'notFound' });
    return engine.enqueue(editCard, { cardId, baseUpdatedAt, fields }, { writes: [cardId], replaces });
  }

  return {
    async addCard(cardId: string, fields: CardFields, replaces?: string): Queued {
      if (findCard(cardId)) return fail({ code: 'alreadyExists' });
      if (!engine.plan.allows('cards')) return fail({ code: 'planLimit', gate: 'cards' });
      return engine.enqueue(addCard, { cardId, fields }, { writes: [cardId], replaces });
    },

    /** The server refuses the edit with `conflict` if its version of the card differs from this device's. */
    editCard: enqueueEdit,

    /** Calls run serially, so that each of several rapid toggles builds on the previous one. */
    setCardShared: (cardId: string, groupId: string, isShared: boolean): Queued =>
      runSerially(async () => {
        const card = findCard(cardId);
        if (!card) return fail({ code: 'notFound' });
        const sharedGroupIds = setGroupShared(card.sharedGroupIds, groupId, isShared);
        return enqueueEdit(cardId, { ...pickCardFields(card), sharedGroupIds });
      }),

    async deleteCard(cardId: string): Queued {
      const result = await engine.enqueue(deleteCard, { cardId }, { writes: [cardId] });
      if (!result.ok) return result;
      // A refused edit would block the queued deletion, leaving the card shared.
      const queuedEdits = engine.outbox.store
        .getState()
        .items.filter(({ command, writes }) => command.type === editCard.type && writes.includes(cardId));
      await Promise.allSettled(queuedEdits.map(({ id }) => engine.outbox.discard(id)));
      return result;
    },
  };
}
