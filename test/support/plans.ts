import { createStore } from 'zustand/vanilla';
import { monthOf } from '@/core/days/day';
import { usageCounterId } from '@/core/model/user';
import { unwrap, type Person } from '@/dev/scenario/person';
import type { World } from '@/dev/scenario/world';
import { createBillingClient, NO_BILLING_FAULTS } from '@/dev/standins/billingClient';
import { createMemoryStorage } from './memoryDevice';

export function setExpenseCount(
  world: World,
  { userId }: Person,
  expensesCreated: number,
  month = monthOf(world.today()),
) {
  const id = usageCounterId(userId, month);
  return world.patch(`usageCounters/${id}`, { id, userId, month, expensesCreated });
}

export async function readExpenseCount(world: World, { userId }: Person, month = monthOf(world.today())) {
  return (await world.get(`usageCounters/${usageCounterId(userId, month)}`))?.expensesCreated ?? 0;
}

export async function readPlanStatus(world: World, { userId }: Person) {
  const { plan, proUntil } = await world.require(`users/${userId}`);
  return { plan, proUntil };
}

/** Creates the local `Billing` of a new device that calls the local store as `person`. */
export function createLocalBilling(person: Person, faults = {}) {
  return createBillingClient({
    storage: createMemoryStorage(),
    faults: createStore(() => ({ ...NO_BILLING_FAULTS, ...faults })),
    getStorageKey: async () => 'entitlement',
    callStore: async (endpoint, input) => unwrap(await person.call(endpoint, input)),
  });
}
