import { isDeepStrictEqual } from 'node:util';
import type { Envelope } from '@/core/api/command';
import type { User } from '@/core/model/user';
import type { CardDocument } from '@/core/wallet/card';
import { applyCardCommand, getCards, type CardCommand } from '@/core/wallet/commands';
import { loadUser } from '../account/user';
import { Work } from '../db/transact';
import { serve, type Consequence, type Scope } from '../feature';
import { chargePlan } from '../plans/usage';
import { seal } from '../secrets/keyring';
import { buildGroupCardsQuery, decryptCard, getCardPath, resolveAccess } from './documents';

export async function handleCardCommand(
  scope: Scope<User>,
  command: CardCommand,
  { at }: Envelope,
): Promise<void> {
  const { server, work, user } = scope;
  const path = getCardPath(command.cardId);
  const previous = await work.get<CardDocument>(path);
  // Adding and editing both supply `code`, so the result never contains the previous ciphertext.
  const card = applyCardCommand(previous, command, { userId: user.id, at });
  if (!card) return work.delete(path);
  if (!previous) await chargePlan(scope, 'cards');

  const access = await resolveAccess(work, card);
  // A concurrent membership change cannot find a newly shared card by query, so both must write the group.
  for (const groupId of access.sharedGroupIds) {
    if (!previous?.sharedGroupIds.includes(groupId)) await work.guard(`groups/${groupId}`);
  }
  work.set<CardDocument>(path, { ...card, ...access, code: seal(server.keyring(), path, card.code) });
}

/** Recomputes access to a group's cards in the transaction that changes its `memberIds`. */
export const updateCardAccess: Consequence = async ({ work }, { before, group }) => {
  if (!before || isDeepStrictEqual(before.memberIds, group.memberIds)) return;
  for (const document of await work.query(buildGroupCardsQuery(group.id))) {
    const path = getCardPath(document.id);
    work.set<CardDocument>(path, { ...document, ...(await resolveAccess(work, document)) });
    // Serialises membership changes in two groups of one card, even if this one leaves `viewerIds` unchanged.
    await work.guard(path);
  }
};

export const serveGetCards = serve(getCards, async (server, { userId }, { cardIds }) => {
  const work = new Work(server.db);
  const cardPaths = cardIds.map(getCardPath);
  await work.load([`users/${userId}`, ...cardPaths]);
  await loadUser(work, userId);
  return cardPaths
    .flatMap((path) => work.peek<CardDocument>(path) ?? [])
    .filter(({ viewerIds }) => viewerIds.includes(userId))
    .map((document) => decryptCard(server, document));
});
