import { CARD_COMMANDS, type CardCommand } from '@/core/wallet/commands';
import { deleteAll } from '../db/bulk';
import { Work } from '../db/transact';
import { obey, type Feature } from '../feature';
import { buildOwnedCardsQuery, decryptCard } from './documents';
import { handleCardCommand, serveGetCards, updateCardAccess } from './handlers';

/** No `eraseGroup` is needed: closing a group empties its `memberIds`, so `updateCardAccess` removes its shares. */
export const wallet: Feature = {
  endpoints: [serveGetCards],
  commands: CARD_COMMANDS.map((definition) => obey<CardCommand>(definition, handleCardCommand)),
  consequences: [updateCardAccess],
  eraseAccount: ({ db }, userId) => deleteAll(db, buildOwnedCardsQuery(userId)),
  async exportAccount(server, userId) {
    const documents = await new Work(server.db).query(buildOwnedCardsQuery(userId));
    return { loyaltyCards: documents.map((document) => decryptCard(server, document)) };
  },
};
