import type { Query } from '@/core/store/query';
import type { CardDocument } from '@/core/wallet/card';

/** Matches the cards that `userId` owns or that are shared with one of their groups. */
export const buildVisibleCardsQuery = (userId: string): Query<CardDocument> => ({
  collection: 'loyaltyCards',
  where: [['viewerIds', 'array-contains', userId]],
});
