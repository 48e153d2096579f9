import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import type { PlanStatus } from '@/core/plans/plan';

/** Large enough for a signed transaction with its certificate chain. */
export const MAX_PROOF_LENGTH = 20_000;

export type ProofRefusal = 'purchaseInvalid' | 'purchaseTaken';

export interface PlanSync {
  status: PlanStatus;
  /** Why the submitted proof did not count, or null if it counted or none was submitted. */
  proofRefusal: ProofRefusal | null;
}

/**
 * Verifies `proof` and the account's stored purchases with the store, and updates the plan to match.
 * A null `proof` says only that this device has no entitlement, so it never cancels a valid purchase.
 */
export const syncPlan = endpoint(
  'billing.syncPlan',
  z.strictObject({ proof: z.string().min(1).max(MAX_PROOF_LENGTH).nullable() }),
  20_000,
).returning<PlanSync>();
