import { addMonths, dayInMonth, dayOfMonth, monthOf, type Day } from '@/core/days/day';
import { LIMITS } from '@/core/limits';
import type { ScheduleFields } from '@/core/model/subscription';

export const getEarliestStart = (today: Day): Day =>
  dayInMonth(addMonths(monthOf(today), -12 * LIMITS.subscriptionYearsBack), dayOfMonth(today));

/** An unchanged `startDate` is always accepted, so that an old subscription stays editable. */
export const isStartTooEarly = (
  { startDate }: ScheduleFields,
  today: Day,
  current?: ScheduleFields,
): boolean => startDate !== current?.startDate && startDate < getEarliestStart(today);

export const isEndBeforeStart = ({ startDate, endDate }: ScheduleFields): boolean =>
  endDate !== null && endDate < startDate;
