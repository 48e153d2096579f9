import { compare, sum } from '@/core/collections';
import type { Day } from '@/core/days/day';
import type { Expense, ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import type { Subscription } from '@/core/model/subscription';
import { getLaterDay } from '@/core/schedule/schedule';
import { shareOf } from '@/core/split/shares';
import { buildCycleExpense, getBilledExpenseId } from './billing';
import { listUnbilledDays } from './state';

/** One cycle of a subscription: an existing expense, or one that is scheduled. */
export interface Bill {
  /** The id that the expense has, or will have. */
  expenseId: string;
  subscriptionId: string;
  group: Group;
  name: string;
  day: Day;
  amountMinor: number;
  /** The reader's share, or undefined if they do not take part. */
  shareMinor: number | undefined;
  isBilled: boolean;
}

interface BillLedger {
  group: Group;
  me: { id: string };
  subscriptions: readonly Subscription[];
  /** Sorted by date, newest first. */
  expenses: readonly Expense[];
}

function listGroupBills({ group, me, subscriptions, expenses }: BillLedger, from: Day, through: Day): Bill[] {
  const getBillFields = (expense: ExpenseFields) => ({
    group,
    name: expense.title,
    day: expense.date,
    amountMinor: expense.amountMinor,
    shareMinor: shareOf(expense, me.id),
  });

  const bills: Bill[] = [];
  for (const expense of expenses) {
    if (expense.date < from) break;
    const { id: expenseId, subscriptionId } = expense;
    if (subscriptionId !== null && expense.date <= through)
      bills.push({ ...getBillFields(expense), expenseId, subscriptionId, isBilled: true });
  }
  for (const subscription of subscriptions) {
    const nextDue = getLaterDay(subscription.nextDue, from);
    for (const day of listUnbilledDays({ ...subscription, nextDue }, through)) {
      bills.push({
        ...getBillFields(buildCycleExpense(group, subscription, day)),
        expenseId: getBilledExpenseId(subscription.id, day),
        subscriptionId: subscription.id,
        isBilled: false,
      });
    }
  }
  return bills;
}

/** Returns the billed and scheduled cycles in the inclusive range `from`..`through`, ordered by day and name. */
export const listBills = (ledgers: readonly BillLedger[], from: Day, through: Day): Bill[] =>
  ledgers
    .flatMap((ledger) => listGroupBills(ledger, from, through))
    .sort((a, b) => compare(a.day, b.day) || compare(a.name, b.name));

/** Returns the sums of the `bills` that are in `currency`. */
export function getBillTotals(bills: readonly Bill[], currency: string) {
  const currencyBills = bills.filter(({ group }) => group.currency === currency);
  return {
    totalMinor: sum(currencyBills.map(({ amountMinor }) => amountMinor)),
    shareMinor: sum(currencyBills.map(({ shareMinor = 0 }) => shareMinor)),
    scheduledMinor: sum(currencyBills.map(({ amountMinor, isBilled }) => (isBilled ? 0 : amountMinor))),
  };
}
