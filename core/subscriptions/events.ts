import type { Day } from '@/core/days/day';
import type { ExpenseFields } from '@/core/model/expense';
import type { SubscriptionFields } from '@/core/model/subscription';

export type SubscriptionEvent =
  | { type: `subscription.${'added' | 'paused' | 'resumed'}`; after: SubscriptionFields }
  | { type: `subscription.${'skipped' | 'unskipped'}`; day: Day; after: SubscriptionFields }
  | { type: 'subscription.edited'; before: SubscriptionFields; after: SubscriptionFields }
  | { type: 'subscription.deleted'; before: SubscriptionFields }
  /** One entry for a run of `cycles` expenses. `expenseId` and `after` are the newest of them. */
  | { type: 'subscription.billed'; cycles: number; expenseId: string; after: ExpenseFields };
