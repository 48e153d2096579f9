import type { StoreApi } from 'zustand/vanilla';
import type { Endpoint } from '@/core/api/endpoint';
import type { Billing, Entitlement, StorePlan } from '@/lib/billing/billing';
import type { KeyValueStorage } from '@/lib/storage/types';
import { checkStorePurchase, createStorePurchase } from '../functions/purchasesApi';

export const MONTHLY_PLAN: StorePlan = {
  id: 'pro.monthly',
  period: 'monthly',
  priceMinor: 299,
  currency: 'EUR',
};
const YEARLY_PLAN: StorePlan = {
  id: 'pro.yearly',
  period: 'yearly',
  priceMinor: 2399,
  currency: 'EUR',
};
const PLANS = [MONTHLY_PLAN, YEARLY_PLAN];

export interface BillingFaults {
  /** Returns to `succeed` after one purchase. */
  nextPurchase: 'succeed' | 'fail' | 'cancel';
  failPrices: boolean;
}

export const NO_BILLING_FAULTS: BillingFaults = { nextPurchase: 'succeed', failPrices: false };

interface Dependencies {
  storage: KeyValueStorage;
  faults: StoreApi<BillingFaults>;
  getStorageKey(): Promise<string>;
  callStore<Input, Output>(endpoint: Endpoint<Input, Output>, input: Input): Promise<Output>;
}

/** Creates a `Billing` that buys from the local store and keeps the proof in `storage`. */
export function createBillingClient({ storage, faults, getStorageKey, callStore }: Dependencies): Billing {
  async function getEntitlement(): Promise<Entitlement | null> {
    const proof = await storage.getItem(await getStorageKey());
    return proof !== null && (await callStore(checkStorePurchase, { proof })) ? { proof } : null;
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      if (faults.getState().failPrices) throw new Error('getPlans failed: failPrices is true.');
      return PLANS;
    },

    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`Unknown planId: ${planId}`);
      const { nextPurchase } = faults.getState();
      faults.setState({ nextPurchase: 'succeed' });
      if (nextPurchase === 'fail') throw new Error('purchase failed: nextPurchase is "fail".');
      if (nextPurchase === 'cancel') return null;

      const proof = await callStore(createStorePurchase, { period: plan.period });
      await storage.setItem(await getStorageKey(), proof);
      return { proof };
    },
  };
}
