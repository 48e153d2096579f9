import { signOf } from '@/core/balances/nets';
import { sum } from '@/core/collections';
import { dayInMonth, type Day, type Month } from '@/core/days/day';
import { newestFirst } from '@/core/ledger/order';
import type { Category, Expense } from '@/core/model/expense';
import { shareOf } from '@/core/split/shares';
import type { Scope } from './scope';

/** Both bounds are inclusive. */
export interface Period {
  from: Day;
  to: Day;
}

export interface SpendingItem {
  expense: Expense;
  /** What `expense` adds to a total on the scope's basis. Negative for a refund. */
  amountMinor: number;
}

export const getMonthPeriod = (month: Month): Period => ({
  from: dayInMonth(month, 1),
  to: dayInMonth(month, 31),
});

/** Binary search for the first expense whose date satisfies `predicate`, which must hold for all older dates. */
function findFirstIndex(expenses: readonly Expense[], predicate: (date: Day) => boolean): number {
  let low = 0;
  let high = expenses.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const expense = expenses[middle];
    if (expense && predicate(expense.date)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the expenses in the period without scanning the others. `expenses` must be newest first. */
export const sliceExpenses = (expenses: readonly Expense[], { from, to }: Period): Expense[] =>
  expenses.slice(
    findFirstIndex(expenses, (date) => date <= to),
    findFirstIndex(expenses, (date) => date < from),
  );

/** Returns the items of `period`, ledger by ledger. The `share` basis omits expenses without the user. */
export function listSpending({ ledgers, basis }: Scope, period: Period): SpendingItem[] {
  const items: SpendingItem[] = [];
  for (const { expenses, me } of ledgers) {
    for (const expense of sliceExpenses(expenses, period)) {
      const amountMinor = basis === 'group' ? expense.amountMinor : shareOf(expense, me.id);
      if (amountMinor) items.push({ expense, amountMinor: signOf(expense) * amountMinor });
    }
  }
  return items;
}

export const sumSpending = (items: readonly SpendingItem[]): number =>
  sum(items.map(({ amountMinor }) => amountMinor));

export const filterByCategory = (items: readonly SpendingItem[], category: Category): SpendingItem[] =>
  items.filter(({ expense }) => expense.category === category);

export const sortNewestFirst = (items: readonly SpendingItem[]): SpendingItem[] =>
  [...items].sort((a, b) => newestFirst(a.expense, b.expense));

/** Returns the dates of the oldest and the newest expense in `scope`, or undefined if it has none. */
export function getHistoryPeriod(scope: Scope): Period | undefined {
  const dates = scope.ledgers
    .flatMap(({ expenses }) => [...expenses.slice(0, 1), ...expenses.slice(-1)])
    .map(({ date }) => date)
    .sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : undefined;
}
