import { groupBy, unique } from '@/core/collections';
import type { Day, Month } from '@/core/days/day';
import type { Category } from '@/core/model/expense';
import { getMemberTotals, type MemberTotal } from './members';
import type { Scope } from './scope';
import { getMonthPeriod, listSpending, sortNewestFirst, sumSpending, type SpendingItem } from './spending';

export const MAX_HEAT_LEVEL = 4;

export interface Subtotal {
  totalMinor: number;
  /** Newest first. */
  items: SpendingItem[];
}

export interface CategoryTotal extends Subtotal {
  category: Category;
}

export interface DayTotal extends Subtotal {
  /** From 1 to `MAX_HEAT_LEVEL`, or 0 if `totalMinor` is not positive. */
  heatLevel: number;
}

export interface MonthReport extends Subtotal {
  month: Month;
  currency: string;
  /** Largest first. A total is negative where refunds exceed expenses. */
  categories: CategoryTotal[];
  /** Has no entry for a day without expenses. */
  days: Map<Day, DayTotal>;
  members: MemberTotal[];
}

const buildSubtotal = (items: SpendingItem[]): Subtotal => ({ items, totalMinor: sumSpending(items) });

function getCategoryTotals(items: readonly SpendingItem[]): CategoryTotal[] {
  return [...groupBy(items, ({ expense }) => expense.category)]
    .map(([category, matches]) => ({ category, ...buildSubtotal(matches) }))
    .sort((a, b) => b.totalMinor - a.totalMinor);
}

/** Heat levels follow rank instead of amount, so that one rent payment does not flatten all other days. */
function getDayTotals(items: readonly SpendingItem[]): Map<Day, DayTotal> {
  const days = [...groupBy(items, ({ expense }) => expense.date)].map(([day, matches]) => ({
    day,
    ...buildSubtotal(matches),
  }));
  const rankedTotals = unique(days.map(({ totalMinor }) => totalMinor))
    .filter((totalMinor) => totalMinor > 0)
    .sort((a, b) => a - b);

  function getHeatLevel(totalMinor: number): number {
    const rank = rankedTotals.indexOf(totalMinor) + 1;
    return rank === 0 ? 0 : Math.ceil((MAX_HEAT_LEVEL * rank) / rankedTotals.length);
  }

  return new Map(
    days.map(({ day, ...subtotal }) => [day, { ...subtotal, heatLevel: getHeatLevel(subtotal.totalMinor) }]),
  );
}

/** Aggregates `month`. The cost depends on the number of expenses in that month, not on the history. */
export function buildMonthReport(scope: Scope, month: Month): MonthReport {
  const period = getMonthPeriod(month);
  const items = sortNewestFirst(listSpending(scope, period));
  return {
    ...buildSubtotal(items),
    month,
    currency: scope.currency,
    categories: getCategoryTotals(items),
    days: getDayTotals(items),
    members: getMemberTotals(scope, period),
  };
}
