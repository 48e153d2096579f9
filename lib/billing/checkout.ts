import type { PlanSync } from '@/core/billing/api';
import type { RefusalCode } from '@/core/refusal';
import { fail, ok, type Result } from '@/core/result';
import type { Billing, StorePlan } from './billing';
import { isRetryable, type createPlanSync } from './planSync';

/** `unconfirmed`: the store took the payment but the server did not answer, and the sync is being retried. */
export type CheckoutError =
  | { kind: 'cancelled' | 'storeFailed' | 'nothingToRestore' | 'unconfirmed' }
  | { kind: 'refused'; code: RefusalCode };

/** On success the plan store already says Pro. */
export type CheckoutResult = Result<'purchased' | 'restored', CheckoutError>;

export interface Checkout {
  getPlans(): Promise<StorePlan[]>;
  purchasePlan(planId: string): Promise<CheckoutResult>;
  restorePurchase(): Promise<CheckoutResult>;
}

const failWithRefusal = (code: RefusalCode): CheckoutResult => fail({ kind: 'refused', code });
const failWithStoreError = (): CheckoutResult => fail({ kind: 'storeFailed' });

function getRestoreResult({ status, proofRefusal }: PlanSync): CheckoutResult {
  if (status.plan === 'pro') return ok('restored');
  return proofRefusal ? failWithRefusal(proofRefusal) : fail({ kind: 'nothingToRestore' });
}

export function createCheckout(billing: Billing, planSync: ReturnType<typeof createPlanSync>): Checkout {
  async function purchasePlan(planId: string): Promise<CheckoutResult> {
    // The store is not asked to charge if the server cannot grant Pro or the subscription already exists.
    const precheck = await planSync.submitEntitlement(await billing.getEntitlement());
    if (!precheck.ok) return failWithRefusal(precheck.error.code);
    if (precheck.value.status.plan === 'pro') return ok('restored');
    if (precheck.value.proofRefusal === 'purchaseTaken') return failWithRefusal('purchaseTaken');

    const entitlement = await billing.purchase(planId);
    if (!entitlement) return fail({ kind: 'cancelled' });

    const confirmation = await planSync.submitEntitlement(entitlement);
    if (confirmation.ok) {
      const { proofRefusal } = confirmation.value;
      return proofRefusal ? failWithRefusal(proofRefusal) : ok('purchased');
    }
    if (!isRetryable(confirmation.error)) return failWithRefusal(confirmation.error.code);
    void planSync.refreshPlan();
    return fail({ kind: 'unconfirmed' });
  }

  async function restorePurchase(): Promise<CheckoutResult> {
    const result = await planSync.submitEntitlement(await billing.restore());
    return result.ok ? getRestoreResult(result.value) : failWithRefusal(result.error.code);
  }

  return {
    getPlans: () => billing.getPlans(),
    purchasePlan: (planId) => purchasePlan(planId).catch(failWithStoreError),
    restorePurchase: () => restorePurchase().catch(failWithStoreError),
  };
}
