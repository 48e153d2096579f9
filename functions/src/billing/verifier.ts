export interface VerifiedPurchase {
  /** Identifies the subscription. It stays the same across renewals. */
  purchaseId: string;
  /** The end of the latest paid period, including any grace period, in epoch milliseconds. */
  expiresAt: number;
}

/** Checks a proof of purchase with the store that issued it. */
export interface PurchaseVerifier {
  /**
   * Returns the current state of the subscription that `proof` belongs to, also for a proof issued before a
   * renewal. Resolves to null if `proof` is unknown or refunded, and rejects if the store is unreachable.
   */
  verify(proof: string): Promise<VerifiedPurchase | null>;
}
