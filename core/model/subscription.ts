import { z } from 'zod';
import type { Day } from '@/core/days/day';
import { LIMITS } from '@/core/limits';
import { CYCLES } from '@/core/schedule/dueDates';
import { amountSchema, daySchema, hasNoRepeats, idSchema, textSchema } from './fields';
import type { RowMeta } from './rows';

export const subscriptionFieldsSchema = z.strictObject({
  name: textSchema(LIMITS.title),
  amountMinor: amountSchema,
  cycle: z.enum(CYCLES),
  startDate: daySchema,
  /** No cycle after this day is billed. */
  endDate: daySchema.nullable(),
  payerParticipantId: idSchema,
  participantIds: z.array(idSchema).min(1).max(LIMITS.people).refine(hasNoRepeats),
});
export type SubscriptionFields = z.infer<typeof subscriptionFieldsSchema>;

/** An amount per cycle. */
export type Rate = Pick<SubscriptionFields, 'amountMinor' | 'cycle'>;

export interface Price extends Rate {
  /** The first due day at this price. */
  from: Day;
}

export type ScheduleFields = Pick<SubscriptionFields, 'startDate' | 'cycle' | 'endDate'>;

/** The state that determines which due days are billed. */
export interface BillingState extends ScheduleFields {
  nextDue: Day;
  /** False when paused, and when `nextDue` is past `endDate`. */
  active: boolean;
  /** The lower bound for a new schedule: earlier days were billed or paused. Null until either happens. */
  billableFrom: Day | null;
  /** Due days that the owner skipped, oldest first. */
  skippedDays: Day[];
}

/** The fields that billing advances. */
export type BillingCheckpoint = Pick<BillingState, 'nextDue' | 'active' | 'billableFrom'>;

/** `createdBy` is its owner, and changes when the owner leaves the group. */
export interface Subscription extends RowMeta, SubscriptionFields, BillingState {
  /** The billing state directly after the last command. The daily job does not change it. */
  checkpoint: BillingCheckpoint;
  /** Due days whose expense a delayed command removed. Unlike a deleted expense, these can be billed again. */
  retractedDays: Day[];
  /** Oldest first. The last one is today's `amountMinor`. */
  prices: Price[];
}

/** Returns the editable fields of `subscription`, without its metadata and billing state. */
export function getSubscriptionFields(subscription: SubscriptionFields): SubscriptionFields {
  const { name, amountMinor, cycle, startDate, endDate, payerParticipantId, participantIds } = subscription;
  return { name, amountMinor, cycle, startDate, endDate, payerParticipantId, participantIds };
}
