import { z } from 'zod';
import { accountCommand, type AnyCommand } from '@/core/api/command';
import { endpoint } from '@/core/api/endpoint';
import { idSchema, timeSchema } from '@/core/model/fields';
import { refuse } from '@/core/refusal';
import { cardFieldsSchema, type LoyaltyCard } from './card';

export const addCard = accountCommand('card.add', { cardId: idSchema, fields: cardFieldsSchema });
export const editCard = accountCommand('card.edit', {
  cardId: idSchema,
  baseUpdatedAt: timeSchema,
  fields: cardFieldsSchema,
});
export const deleteCard = accountCommand('card.delete', { cardId: idSchema });

export const CARD_COMMANDS = [addCard, editCard, deleteCard] as const;
export type CardCommand = z.infer<(typeof CARD_COMMANDS)[number]['schema']>;

export const isCardCommand = (command: AnyCommand): command is CardCommand =>
  CARD_COMMANDS.some(({ type }) => type === command.type);

export const MAX_CARDS_PER_REQUEST = 200;

/** Returns the decrypted cards among `cardIds`, omitting those that are missing or that the caller may not read. */
export const getCards = endpoint(
  'getCards',
  z.strictObject({ cardIds: z.array(idSchema).max(MAX_CARDS_PER_REQUEST) }),
).returning<LoyaltyCard[]>();

/**
 * Returns the state of `card` after `command`, or undefined if it is deleted. Throws `Refused` if the command
 * does not apply. `at` is the device timestamp of the command, so client and server compute the same `updatedAt`.
 */
export function applyCardCommand(
  card: LoyaltyCard | undefined,
  command: CardCommand,
  { userId, at }: { userId: string; at: number },
): LoyaltyCard | undefined {
  if (card && card.ownerId !== userId) refuse('notOwner');
  switch (command.type) {
    case 'card.add':
      if (card) refuse('alreadyExists');
      return { ...command.fields, id: command.cardId, ownerId: userId, createdAt: at, updatedAt: at };
    case 'card.edit':
      if (!card) refuse('notFound');
      if (card.updatedAt !== command.baseUpdatedAt) refuse('conflict');
      return { ...card, ...command.fields, updatedAt: Math.max(at, card.updatedAt + 1) };
    case 'card.delete':
      return undefined;
  }
}
