import { unique } from '@/core/collections';
import type { Group } from '@/core/model/group';
import type { Query } from '@/core/store/query';
import { pickCardFields, type CardDocument, type LoyaltyCard } from '@/core/wallet/card';
import type { Work } from '../db/transact';
import type { Server } from '../feature';
import { unseal } from '../secrets/keyring';

export const getCardPath = (cardId: string): string => `loyaltyCards/${cardId}`;

export const buildOwnedCardsQuery = (userId: string): Query<CardDocument> => ({
  collection: 'loyaltyCards',
  where: [['ownerId', '==', userId]],
});

export const buildGroupCardsQuery = (groupId: string): Query<CardDocument> => ({
  collection: 'loyaltyCards',
  where: [['sharedGroupIds', 'array-contains', groupId]],
});

export function decryptCard(server: Server, document: CardDocument): LoyaltyCard {
  const { id, ownerId, createdAt, updatedAt } = document;
  const code = unseal(server.keyring(), getCardPath(id), document.code);
  return { ...pickCardFields(document), id, ownerId, createdAt, updatedAt, code };
}

/** Returns the subset of `sharedGroupIds` in which `ownerId` is a member, and the resulting `viewerIds`. */
export async function resolveAccess(
  work: Work,
  { ownerId, sharedGroupIds }: Pick<LoyaltyCard, 'ownerId' | 'sharedGroupIds'>,
): Promise<Pick<CardDocument, 'sharedGroupIds' | 'viewerIds'>> {
  const groupPaths = sharedGroupIds.map((groupId) => `groups/${groupId}`);
  await work.load(groupPaths);
  const groups = groupPaths
    .flatMap((path) => work.peek<Group>(path) ?? [])
    .filter(({ memberIds }) => memberIds.includes(ownerId));
  return {
    sharedGroupIds: groups.map(({ id }) => id),
    viewerIds: unique([ownerId, ...groups.flatMap(({ memberIds }) => memberIds)]),
  };
}
