import { addDays, daysBetween, type Day } from '@/core/days/day';
import { nthDueDate, type Cycle } from './dueDates';

export interface Schedule {
  startDate: Day;
  cycle: Cycle;
}

const MAX_CYCLE_DAYS: Record<Cycle, number> = { weekly: 7, monthly: 31, yearly: 366 };

export const getLaterDay = (a: Day, b: Day): Day => (a > b ? a : b);

/** Returns the index of the first due day on or after `day`. Index 0 is `startDate`. */
function findDueIndex({ startDate, cycle }: Schedule, day: Day): number {
  let index = Math.max(0, Math.floor(daysBetween(startDate, day) / MAX_CYCLE_DAYS[cycle]));
  while (nthDueDate(startDate, cycle, index) < day) index++;
  return index;
}

export const getDueDayOnOrAfter = (schedule: Schedule, day: Day): Day =>
  nthDueDate(schedule.startDate, schedule.cycle, findDueIndex(schedule, day));

export const getDueDayAfter = (schedule: Schedule, day: Day): Day =>
  getDueDayOnOrAfter(schedule, addDays(day, 1));

/** Returns the day one cycle before `dueDay`. For the first due day, the result precedes `startDate`. */
export const getCycleStart = (schedule: Schedule, dueDay: Day): Day =>
  nthDueDate(schedule.startDate, schedule.cycle, findDueIndex(schedule, dueDay) - 1);

/** Returns the due days in the range `from`..`through`, both inclusive. */
export function listDueDays(schedule: Schedule, from: Day, through: Day): Day[] {
  const startIndex = findDueIndex(schedule, from);
  const endIndex = findDueIndex(schedule, addDays(through, 1));
  return Array.from({ length: Math.max(0, endIndex - startIndex) }, (_, offset) =>
    nthDueDate(schedule.startDate, schedule.cycle, startIndex + offset),
  );
}
