import { createHash } from 'node:crypto';
import type { Query } from '@/core/store/query';

/** `purchases/{id}`. The id is the SHA-256 of the store's purchase id, so a purchase has at most one owner. */
export interface Purchase {
  id: string;
  userId: string;
  /** Kept so that any device of the account can have the purchase verified again. */
  sealedProof: string;
  expiresAt: number;
  createdAt: number;
}

export const hashPurchaseId = (purchaseId: string): string =>
  createHash('sha256').update(purchaseId).digest('hex');

export const getPurchasePath = (id: string): string => `purchases/${id}`;

export const buildPurchasesQuery = (userId: string): Query<Purchase> => ({
  collection: 'purchases',
  where: [['userId', '==', userId]],
});
