import { addMonths, dayInMonth, dayOfMonth, monthOf, type Day, type Month } from '@/core/days/day';
import type { Scope } from '../scope';
import { getHistoryPeriod, getMonthPeriod, listSpending, type Period, type SpendingItem } from '../spending';
import { listMonths } from '../trend';

const MIN_BASELINE_MONTH_COUNT = 2;
const MAX_BASELINE_MONTH_COUNT = 6;

/** The items of one month, partitioned at a day of the month. */
export interface PartitionedMonth {
  elapsed: SpendingItem[];
  remaining: SpendingItem[];
}

/** A month and its preceding months, all partitioned at the same day of the month. */
export interface Comparison {
  /** The elapsed part of the selected month. */
  period: Period;
  isPartialMonth: boolean;
  selected: PartitionedMonth;
  baseline: PartitionedMonth[];
}

function partitionMonth(scope: Scope, month: Month, cutoffDayOfMonth: number): PartitionedMonth {
  const items = listSpending(scope, getMonthPeriod(month));
  const cutoff = dayInMonth(month, cutoffDayOfMonth);
  return {
    elapsed: items.filter(({ expense }) => expense.date <= cutoff),
    remaining: items.filter(({ expense }) => expense.date > cutoff),
  };
}

/**
 * Returns undefined if too few months precede `month`. Months without spending, and a month that began before the
 * first expense, are excluded from the baseline because they would understate it.
 */
export function buildComparison(scope: Scope, month: Month, today: Day): Comparison | undefined {
  const history = getHistoryPeriod(scope);
  const monthPeriod = getMonthPeriod(month);
  const isPartialMonth = month === monthOf(today);
  const cutoffDayOfMonth = today < monthPeriod.to ? dayOfMonth(today) : 31;
  const baseline = listMonths(addMonths(month, -1), MAX_BASELINE_MONTH_COUNT)
    .filter((earlierMonth) => history && history.from <= dayInMonth(earlierMonth, 1))
    .map((earlierMonth) => partitionMonth(scope, earlierMonth, cutoffDayOfMonth))
    .filter(({ elapsed, remaining }) => elapsed.length + remaining.length > 0);
  if (baseline.length < MIN_BASELINE_MONTH_COUNT) return undefined;
  return {
    period: isPartialMonth ? { from: monthPeriod.from, to: today } : monthPeriod,
    isPartialMonth,
    selected: partitionMonth(scope, month, cutoffDayOfMonth),
    baseline,
  };
}
