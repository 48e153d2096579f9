import type { Query } from '@/core/store/query';
import { createHashId } from '../db/ids';

/** `purchases/{id}`. The id is the SHA-256 of the store's purchase id, so a purchase has at most one owner. */
export interface Purchase {
  id: string;
  userId: string;
  /** Kept so that any device of the account can have the purchase verified again. */
  sealedProof: string;
  expiresAt: number;
  createdAt: number;
}

export const hashPurchaseId = (purchaseId: string): string => createHashId(purchaseId);

export const getPurchasePath = (id: string): string => `purchases/${id}`;

export const buildPurchasesQuery = (userId: string): Query<Purchase> => ({
  collection: 'purchases',
  where: [['userId', '==', userId]],
});
