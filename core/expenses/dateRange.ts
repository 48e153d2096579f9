import { addMonths, dayInMonth, monthOf, type Day, type Month } from '@/core/days/day';

/** Both ends are inclusive. */
export interface DateRange {
  start: Day;
  end: Day;
}

export const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

export const isInRange = (day: Day, { start, end }: DateRange): boolean => start <= day && day <= end;

const getMonthRange = (month: Month): DateRange => ({ start: `${month}-01`, end: dayInMonth(month, 31) });
const getYearRange = (year: number): DateRange => ({ start: `${year}-01-01`, end: `${year}-12-31` });

export function getPeriodRanges(today: Day): Record<Period, DateRange> {
  const month = monthOf(today);
  const year = Number(today.slice(0, 4));
  return {
    thisMonth: getMonthRange(month),
    lastMonth: getMonthRange(addMonths(month, -1)),
    thisYear: getYearRange(year),
    lastYear: getYearRange(year - 1),
  };
}

/** Extends a one-day `range` to `day`, in either direction. Any other range restarts at `day`. */
export function selectRangeDay(range: DateRange | null, day: Day): DateRange {
  if (!range || range.start !== range.end) return { start: day, end: day };
  return day < range.start ? { ...range, start: day } : { ...range, end: day };
}
