import { resolveScope } from '@/core/analytics/scope';
import { newestFirst } from '@/core/ledger/order';
import { buildExpense, buildGroup } from './expenseFixtures';

/** Builds Anna's ledger of a group with Ben and Chloé. `expenses` and `subscriptions` hold field overrides. */
export function buildLedger({
  id = 'flat',
  currency = 'EUR',
  people = {},
  expenses = [],
  subscriptions = [],
} = {}) {
  return {
    group: { ...buildGroup(people), id, name: id, currency },
    me: { id: 'anna' },
    expenses: expenses
      .map((fields, index) => buildExpense({ id: `${id}-expense-${index}`, groupId: id, ...fields }))
      .sort(newestFirst),
    subscriptions: subscriptions.map((fields, index) => ({
      id: `${id}-subscription-${index}`,
      name: 'Netflix',
      amountMinor: 1500,
      cycle: 'monthly',
      active: true,
      participantIds: ['anna', 'ben', 'chloe'],
      prices: [],
      ...fields,
    })),
  };
}

/** Builds the scope of one group with `expenses`. */
export const buildScope = (expenses, basis = 'group') => resolveScope([buildLedger({ expenses })], { basis });
