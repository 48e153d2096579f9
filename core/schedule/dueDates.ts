import { addDays, addMonths, dayInMonth, dayOfMonth, monthOf, type Day } from '@/core/days/day';

export const CYCLES = ['weekly', 'monthly', 'yearly'] as const;
export type Cycle = (typeof CYCLES)[number];

/** Counted from the start, never from the last due day, so that the 31st comes back after February. */
export function nthDueDate(startDate: Day, cycle: Cycle, n: number): Day {
  if (cycle === 'weekly') return addDays(startDate, 7 * n);
  return dayInMonth(addMonths(monthOf(startDate), cycle === 'yearly' ? 12 * n : n), dayOfMonth(startDate));
}

/** Every due day from the start through the given day, both included. */
export function dueDates(startDate: Day, cycle: Cycle, through: Day): Day[] {
  const days: Day[] = [];
  for (let day = startDate; day <= through; day = nthDueDate(startDate, cycle, days.length)) days.push(day);
  return days;
}
