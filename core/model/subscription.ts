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

export interface Price {
  /** The first due day at this price. */
  from: Day;
  amountMinor: number;
}

/** `createdBy` is its owner, and changes when the owner leaves the group. */
export interface Subscription extends RowMeta, SubscriptionFields {
  nextDue: Day;
  active: boolean;
  /** Oldest first. The last one is today's `amountMinor`. */
  prices: Price[];
}
