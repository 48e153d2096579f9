/** A calendar day, `YYYY-MM-DD`. It has no time zone, and days sort as text. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// Arithmetic runs in UTC, where every day has 24 hours.
const toUtc = (day: Day) => new Date(`${day}T00:00:00Z`);
const fromUtc = (time: number): Day => new Date(time).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  if (!/^(19|20|21)\d\d-\d\d-\d\d$/.test(text)) return false;
  const time = toUtc(text).getTime();
  return !Number.isNaN(time) && fromUtc(time) === text;
}

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8));
/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => toUtc(day).getUTCDay();
export const addDays = (day: Day, count: number): Day => fromUtc(toUtc(day).getTime() + count * DAY_MS);
export const daysBetween = (from: Day, to: Day): number =>
  (toUtc(to).getTime() - toUtc(from).getTime()) / DAY_MS;

export const addMonths = (month: Month, count: number): Month =>
  monthOf(fromUtc(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + count)));

export const daysInMonth = (month: Month): number => dayOfMonth(addDays(`${addMonths(month, 1)}-01`, -1));

/** That day of the month, or the last day of a shorter month. */
export const dayInMonth = (month: Month, date: number): Day =>
  `${month}-${String(Math.min(date, daysInMonth(month))).padStart(2, '0')}`;
