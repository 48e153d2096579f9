import { addMonths, monthOf, type Month } from '@/core/days/day';
import type { Scope } from './scope';
import { getHistoryPeriod, getMonthPeriod, listSpending, sumSpending } from './spending';
import { getMean } from './statistics';

export const TREND_MONTH_COUNT = 12;

export interface Trend {
  /** Oldest first. */
  bars: { month: Month; totalMinor: number }[];
  /** The mean of the finished months since the first expense, or undefined if there are none. */
  averageMinor: number | undefined;
}

/**
 * Returns the last month of the window that shows `month`. Past windows are fixed pages counted back from
 * `currentMonth`, so that selecting a bar does not move the bars.
 */
export function getTrendEnd(month: Month, currentMonth: Month): Month {
  if (month > currentMonth) return month;
  let endMonth = currentMonth;
  while (month <= addMonths(endMonth, -TREND_MONTH_COUNT)) endMonth = addMonths(endMonth, -TREND_MONTH_COUNT);
  return endMonth;
}

/** Returns the `count` months that end with `endMonth`, oldest first. */
export const listMonths = (endMonth: Month, count: number): Month[] =>
  Array.from({ length: count }, (_, index) => addMonths(endMonth, index + 1 - count));

export function buildTrend(scope: Scope, endMonth: Month, currentMonth: Month): Trend {
  const bars = listMonths(endMonth, TREND_MONTH_COUNT).map((month) => ({
    month,
    totalMinor: sumSpending(listSpending(scope, getMonthPeriod(month))),
  }));
  const history = getHistoryPeriod(scope);
  const finishedTotals = bars
    .filter(({ month }) => history && month >= monthOf(history.from) && month < currentMonth)
    .map(({ totalMinor }) => totalMinor);
  return { bars, averageMinor: finishedTotals.length > 0 ? getMean(finishedTotals) : undefined };
}

export interface MonthRange {
  first: Month;
  last: Month;
}

/** Returns the smallest range that contains every expense of `scope`, `selectedMonth` and `currentMonth`. */
export function getMonthRange(scope: Scope, selectedMonth: Month, currentMonth: Month): MonthRange {
  const history = getHistoryPeriod(scope);
  const historyMonths = history ? [monthOf(history.from), monthOf(history.to)] : [];
  const months = [selectedMonth, currentMonth, ...historyMonths].sort();
  return { first: months[0] ?? currentMonth, last: months.at(-1) ?? currentMonth };
}
