import { getAuth } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { syncPlan } from '@/core/billing/api';
import type { Billing } from '@/lib/billing/billing';
import type { DeviceServices } from '@/lib/services';
import { expose } from '../controls';
import { callDev } from '../emulated';
import { applyStoreEvent, resetPlan, type StoreEvent } from '../functions/purchasesApi';
import { createBillingClient, MONTHLY_PLAN, NO_BILLING_FAULTS } from './billingClient';

export const billingFaults = createStore(() => NO_BILLING_FAULTS);

let billing: Billing | undefined;

/** Each account has its own store account, so that switching between demo users shares no purchase. */
async function getStorageKey(): Promise<string> {
  await getAuth().authStateReady();
  return `dev.entitlement.${getAuth().currentUser?.uid}`;
}

/** Subscribes the signed-in account to the monthly plan, or returns it to the free plan. */
export async function setProPlan(isPro: boolean): Promise<void> {
  if (!isPro) await callDev(resetPlan, null);
  const entitlement = isPro ? await billing?.purchase(MONTHLY_PLAN.id) : null;
  await callDev(syncPlan, { proof: entitlement?.proof ?? null });
}

/** Applies `event` to this device's subscription in the local store, without syncing the plan. */
export async function emitStoreEvent(event: StoreEvent): Promise<void> {
  const entitlement = await billing?.getEntitlement();
  if (!entitlement) throw new Error('This device has no active subscription.');
  await callDev(applyStoreEvent, { proof: entitlement.proof, event });
}

/** Returns undefined if `window.quotino.omitBilling` is set, to run the app without a `Billing`. */
export function localBilling({ storage }: DeviceServices): Billing | undefined {
  if (globalThis.quotino?.omitBilling) return undefined;
  billing = createBillingClient({ storage, faults: billingFaults, getStorageKey, callStore: callDev });
  expose({ billingFaults, emitStoreEvent, setProPlan });
  return billing;
}
