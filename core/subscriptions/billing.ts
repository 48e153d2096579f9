import type { Day } from '@/core/days/day';
import type { Draft } from '@/core/ledger/draft';
import type { ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import { isLive } from '@/core/model/rows';
import type { Subscription, SubscriptionFields } from '@/core/model/subscription';
import { activePeople } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { getCycleShares } from './costs';
import { advanceBilling, listUnbilledDays } from './state';

export const getBilledExpenseId = (subscriptionId: string, day: Day): string => `${subscriptionId}_${day}`;

export function buildCycleExpense(group: Group, subscription: SubscriptionFields, day: Day): ExpenseFields {
  return {
    title: subscription.name,
    amountMinor: subscription.amountMinor,
    date: day,
    category: 'subscription',
    payerParticipantId: subscription.payerParticipantId,
    splitMode: 'equal',
    shares: getCycleShares(group, subscription),
    note: '',
    refund: false,
    original: null,
    receiptKey: null,
  };
}

/** Returns whether the payer and every participant are active in `group`, with at least one participant. */
export function hasBillablePeople(group: Pick<Group, 'people'>, fields: SubscriptionFields): boolean {
  const activeIds = new Set(activePeople(group).map(({ id }) => id));
  const { payerParticipantId, participantIds } = fields;
  return (
    participantIds.length > 0 && [payerParticipantId, ...participantIds].every((id) => activeIds.has(id))
  );
}

/** Writes the expense for `day`. Returns false, and writes nothing, if it exists or its owner deleted it. */
function writeCycleExpense(draft: Draft, subscription: Subscription, day: Day): boolean {
  const expenseId = getBilledExpenseId(subscription.id, day);
  const content = { ...buildCycleExpense(draft.group, subscription, day), subscriptionId: subscription.id };
  const stored = draft.stored('expenses', expenseId);
  if (!stored) {
    draft.create('expenses', expenseId, content, subscription.createdBy);
    return true;
  }
  if (isLive(stored) || !subscription.retractedDays.includes(day)) return false;
  const { deleted: _, ...meta } = stored;
  draft.replace('expenses', { ...meta, ...content });
  return true;
}

/** Bills each due day up to and including `through`. Returns the advanced subscription without storing it. */
export function billCycles(draft: Draft, subscription: Subscription, through: Day): Subscription {
  const dueDays = listUnbilledDays(subscription, through);
  if (dueDays.length === 0) return subscription;
  if (!hasBillablePeople(draft.group, subscription)) refuse('personUnavailable');

  draft.preloadRows(
    'expenses',
    dueDays.map((day) => getBilledExpenseId(subscription.id, day)),
  );
  const billedDays: Day[] = [];
  for (const day of dueDays) if (writeCycleExpense(draft, subscription, day)) billedDays.push(day);

  const lastDay = billedDays.at(-1);
  if (lastDay) {
    const expenseId = getBilledExpenseId(subscription.id, lastDay);
    const after = buildCycleExpense(draft.group, subscription, lastDay);
    draft.log(
      subscription.id,
      { type: 'subscription.billed', cycles: billedDays.length, expenseId, after },
      null,
    );
  }
  const retractedDays = subscription.retractedDays.filter((day) => !dueDays.includes(day));
  return { ...advanceBilling(subscription, through), retractedDays };
}

/** Bills `subscriptionId` and stores its new `nextDue`. Its `updatedAt` stays, so no open edit conflicts. */
export function billSubscription(draft: Draft, subscriptionId: string, through = draft.today): void {
  draft.maintain('subscriptions', billCycles(draft, draft.live('subscriptions', subscriptionId), through));
}
