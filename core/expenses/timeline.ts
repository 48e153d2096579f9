import { signOf } from '@/core/balances/nets';
import { monthOf, type Month } from '@/core/days/day';
import { isExpense, type Entry } from '@/core/model/rows';

export interface MonthHeader {
  month: Month;
  spentMinor: number;
}

export type TimelineItem = MonthHeader | Entry;

export const isMonthHeader = (item: TimelineItem): item is MonthHeader => 'month' in item;

/** Returns what `entry` adds to a spending total: negative for a refund, and 0 for a settlement. */
export const getSpentMinor = (entry: Entry): number =>
  isExpense(entry) ? signOf(entry) * entry.amountMinor : 0;

/** Inserts a header before each month of `entries`, which must be sorted by date. */
export function buildTimeline(entries: readonly Entry[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let header: MonthHeader | undefined;
  for (const entry of entries) {
    if (!header || !entry.date.startsWith(header.month)) {
      header = { month: monthOf(entry.date), spentMinor: 0 };
      items.push(header);
    }
    header.spentMinor += getSpentMinor(entry);
    items.push(entry);
  }
  return items;
}
