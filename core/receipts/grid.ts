import { chunk, groupBy } from '@/core/collections';
import { monthOf, type Month } from '@/core/days/day';
import type { Expense } from '@/core/model/expense';

export const GRID_COLUMN_COUNT = 3;

export type ExpenseWithReceipt = Expense & { receiptKey: string };

export const hasReceipt = (expense: Expense): expense is ExpenseWithReceipt => expense.receiptKey !== null;

export type GridRow =
  | { type: 'month'; id: string; month: Month; receiptCount: number }
  | { type: 'photos'; id: string; expenses: ExpenseWithReceipt[] };

/** Returns a heading per month followed by its rows of photos, in the order of `expenses`. */
export function buildGridRows(expenses: readonly ExpenseWithReceipt[]): GridRow[] {
  return [...groupBy(expenses, ({ date }) => monthOf(date))].flatMap(([month, monthExpenses]): GridRow[] => [
    { type: 'month', id: month, month, receiptCount: monthExpenses.length },
    ...chunk(monthExpenses, GRID_COLUMN_COUNT).map((rowExpenses, index): GridRow => ({
      type: 'photos',
      id: `${month}/${index}`,
      expenses: rowExpenses,
    })),
  ]);
}
