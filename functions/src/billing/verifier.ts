/** Checks a proof of purchase with the store that issued it. */
export interface PurchaseVerifier {
  /** Null for a proof that the store doesn't vouch for. `purchaseId` stays the same across renewals. */
  verify(proof: string): Promise<{ purchaseId: string; expiresAt: number } | null>;
}
