import { daysBetween, type Day } from '@/core/days/day';
import type { BillingCheckpoint, BillingState, ScheduleFields } from '@/core/model/subscription';
import {
  getCycleStart,
  getDueDayAfter,
  getDueDayOnOrAfter,
  getLaterDay,
  listDueDays,
  type Schedule,
} from '@/core/schedule/schedule';

export const SUBSCRIPTION_STATUSES = ['active', 'paused', 'ended'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

const hasEnded = ({ endDate, nextDue }: BillingState): boolean => endDate !== null && nextDue > endDate;

export const isSameSchedule = (a: Schedule, b: Schedule): boolean =>
  a.startDate === b.startDate && a.cycle === b.cycle;

export const getCheckpoint = ({ nextDue, active, billableFrom }: BillingState): BillingCheckpoint => ({
  nextDue,
  active,
  billableFrom,
});

/** A paused subscription counts as ended once resuming it on `today` would leave no cycle to bill. */
export function getStatus(state: BillingState, today: Day): SubscriptionStatus {
  if (state.active) return 'active';
  return hasEnded(resumeBilling(state, today)) ? 'ended' : 'paused';
}

/** Returns the due days from `nextDue` up to and including `through`. Empty if `state` is inactive. */
export function listUnbilledDays(state: BillingState, through: Day): Day[] {
  const lastDay = state.endDate !== null && state.endDate < through ? state.endDate : through;
  return state.active ? listDueDays(state, state.nextDue, lastDay) : [];
}

/** Returns the next `count` due days, or fewer if `endDate` comes first. Empty if `state` is inactive. */
export function listUpcomingDays(state: BillingState, count: number): Day[] {
  const days: Day[] = [];
  for (let next = state; next.active && days.length < count; next = advanceBilling(next, next.nextDue))
    days.push(next.nextDue);
  return days;
}

/** Returns the elapsed fraction, from 0 to 1, of the cycle that ends on `nextDue`. */
export function getCycleProgress(state: BillingState, today: Day): number {
  const cycleStart = getCycleStart(state, state.nextDue);
  const fraction = daysBetween(cycleStart, today) / daysBetween(cycleStart, state.nextDue);
  return Math.min(1, Math.max(0, fraction));
}

/** Sets `nextDue`. The result is active unless `nextDue` is past `endDate`. */
function scheduleNextCycle<T extends BillingState>(state: T, nextDue: Day): T {
  const scheduled = { ...state, nextDue };
  return { ...scheduled, active: !hasEnded(scheduled) };
}

/** With `backfill`, billing begins at `startDate`; without it, at the first due day after `today`. */
export function startBilling<T extends ScheduleFields>(
  fields: T,
  today: Day,
  backfill: boolean,
): T & BillingState {
  const nextDue = backfill ? fields.startDate : getDueDayAfter(fields, today);
  return scheduleNextCycle(
    { ...fields, nextDue, active: true, billableFrom: null, skippedDays: [] },
    nextDue,
  );
}

/** Returns `state` after every due day up to and including `through` has been billed. */
export function advanceBilling<T extends BillingState>(state: T, through: Day): T {
  const lastBilledDay = listUnbilledDays(state, through).at(-1);
  if (!lastBilledDay) return state;
  const nextDue = getDueDayAfter(state, lastBilledDay);
  return scheduleNextCycle({ ...state, billableFrom: nextDue }, nextDue);
}

/** Reactivates `state` on `today`. Due days before `today` are never billed. */
export function resumeBilling<T extends BillingState>(state: T, today: Day): T {
  return scheduleNextCycle(
    { ...state, billableFrom: getLaterDay(state.billableFrom ?? today, today) },
    getDueDayOnOrAfter(state, getLaterDay(state.nextDue, today)),
  );
}

export const skipNextCycle = <T extends BillingState>(state: T): T =>
  scheduleNextCycle(
    { ...state, skippedDays: [...state.skippedDays, state.nextDue] },
    getDueDayAfter(state, state.nextDue),
  );

/** Returns the most recently skipped day if it is after `today` and `state` is not paused, or undefined. */
export function getRestorableDay(state: BillingState, today: Day): Day | undefined {
  const day = state.skippedDays.at(-1);
  return day !== undefined && day > today && (state.active || hasEnded(state)) ? day : undefined;
}

export const restoreCycle = <T extends BillingState>(state: T, day: Day): T =>
  scheduleNextCycle({ ...state, skippedDays: state.skippedDays.filter((skipped) => skipped !== day) }, day);

/**
 * Applies `fields` to `state`, which must be billed through `today`. A paused state stays paused, and an ended
 * one resumes if `fields` leave it a cycle to bill. `backfill` applies only while `billableFrom` is null.
 */
export function applySchedule<T extends BillingState>(
  state: T,
  fields: ScheduleFields,
  today: Day,
  backfill: boolean,
): T {
  const merged = { ...state, ...fields };
  const edited = isSameSchedule(state, fields)
    ? scheduleNextCycle(merged, state.nextDue)
    : restartSchedule(merged, today, backfill);
  if (state.active) return edited;
  return hasEnded(state) ? resumeBilling(edited, today) : { ...edited, active: false };
}

function restartSchedule<T extends BillingState>(state: T, today: Day, backfill: boolean): T {
  if (state.billableFrom === null) return startBilling(state, today, backfill);
  return scheduleNextCycle(
    { ...state, skippedDays: state.skippedDays.filter((day) => day <= today) },
    getDueDayOnOrAfter(state, getLaterDay(state.billableFrom, today)),
  );
}
