import { compare, groupBy, sum } from '@/core/collections';
import type { Expense } from '@/core/model/expense';
import type { Group, Participant } from '@/core/model/group';
import type { Subscription } from '@/core/model/subscription';

export interface SpendingLedger {
  group: Pick<Group, 'id' | 'name' | 'currency' | 'people'>;
  me: Pick<Participant, 'id'>;
  /** Newest first, with merged participants resolved. */
  expenses: readonly Expense[];
  subscriptions: readonly Subscription[];
}

/** `group` counts the full amount of each expense, and `share` only the user's share of it. */
export type Basis = 'group' | 'share';

export interface ScopeSelection {
  /** Undefined or unknown selects all groups. */
  groupId?: string;
  /** Undefined or unavailable selects the currency with the most expenses. */
  currency?: string;
  basis: Basis;
}

export interface Scope<L extends SpendingLedger = SpendingLedger> {
  /** The ledgers to aggregate. All are in `currency`. */
  ledgers: readonly L[];
  /** Every ledger of the account, in any currency. */
  allLedgers: readonly L[];
  /** Undefined when all groups are selected. */
  selectedLedger: L | undefined;
  currency: string;
  /** The currencies that can be selected, most used first. */
  currencies: string[];
  basis: Basis;
}

function listCurrencies(ledgers: readonly SpendingLedger[]): string[] {
  return [...groupBy(ledgers, ({ group }) => group.currency)]
    .map(([currency, matches]) => ({
      currency,
      expenseCount: sum(matches.map(({ expenses }) => expenses.length)),
    }))
    .sort((a, b) => b.expenseCount - a.expenseCount || compare(a.currency, b.currency))
    .map(({ currency }) => currency);
}

/** Resolves `selection` to ledgers of a single currency. Returns undefined if `allLedgers` is empty. */
export function resolveScope<L extends SpendingLedger>(
  allLedgers: readonly L[],
  selection: ScopeSelection,
): Scope<L> | undefined {
  const selectedLedger = allLedgers.find(({ group }) => group.id === selection.groupId);
  const candidates = selectedLedger ? [selectedLedger] : allLedgers;
  const currencies = listCurrencies(candidates);
  const currency = currencies.find((code) => code === selection.currency) ?? currencies[0];
  if (!currency) return undefined;
  const ledgers = candidates.filter(({ group }) => group.currency === currency);
  return { ledgers, allLedgers, selectedLedger, currency, currencies, basis: selection.basis };
}
