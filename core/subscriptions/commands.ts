import { z } from 'zod';
import { unique } from '@/core/collections';
import type { Day } from '@/core/days/day';
import { groupCommand } from '@/core/ledger/define';
import type { Draft } from '@/core/ledger/draft';
import { daySchema, idSchema, timeSchema } from '@/core/model/fields';
import {
  getSubscriptionFields,
  subscriptionFieldsSchema,
  type Subscription,
  type SubscriptionFields,
} from '@/core/model/subscription';
import { resolveId } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { dropSuggestionsOf, listSuggestions } from '@/core/suggestions/cleanup';
import { billSubscription, getBilledExpenseId, hasBillablePeople } from './billing';
import { changeSubscription, getCommandDay } from './change';
import { getNextPrice } from './prices';
import {
  applySchedule,
  getCheckpoint,
  getRestorableDay,
  restoreCycle,
  resumeBilling,
  skipNextCycle,
  startBilling,
} from './state';
import { isEndBeforeStart, isStartTooEarly } from './validation';

/** Returns `fields` with merged participants resolved. Refuses invalid dates and inactive people. */
function validateFields(
  draft: Draft,
  fields: SubscriptionFields,
  commandDay: Day,
  current?: Subscription,
): SubscriptionFields {
  if (isStartTooEarly(fields, commandDay, current)) refuse('startTooEarly');
  if (isEndBeforeStart(fields)) refuse('invalid');
  const resolved = {
    ...fields,
    payerParticipantId: resolveId(draft.group, fields.payerParticipantId),
    participantIds: unique(fields.participantIds.map((id) => resolveId(draft.group, id))),
  };
  return hasBillablePeople(draft.group, resolved) ? resolved : refuse('personUnavailable');
}

/** Deletes the requests to leave `subscriptionId` whose sender is not in `participantIds`. */
function removeFulfilledLeaveRequests(draft: Draft, subscriptionId: string, participantIds: string[]): void {
  for (const suggestion of listSuggestions(draft)) {
    if (suggestion.proposal.targetId === subscriptionId && !participantIds.includes(suggestion.createdBy))
      draft.remove('suggestions', suggestion);
  }
}

const getOwnedSubscription = (draft: Draft, command: { subscriptionId: string; baseUpdatedAt: number }) =>
  draft.owned('subscriptions', command.subscriptionId, command.baseUpdatedAt);

const versionShape = { subscriptionId: idSchema, baseUpdatedAt: timeSchema };
const formShape = {
  subscriptionId: idSchema,
  fields: subscriptionFieldsSchema,
  /** True bills every cycle since `fields.startDate`. False begins with the next cycle. */
  backfill: z.boolean(),
};

export const subscriptionCommands = [
  groupCommand('subscription.add', formShape, (draft, { subscriptionId, backfill, ...command }) => {
    const commandDay = getCommandDay(draft);
    if (!idSchema.safeParse(getBilledExpenseId(subscriptionId, commandDay)).success) refuse('invalid');
    const fields = validateFields(draft, command.fields, commandDay);
    const started = startBilling(fields, commandDay, backfill);
    const prices = [getNextPrice(started)];
    draft.requirePlan('subscriptions');
    draft.create('subscriptions', subscriptionId, {
      ...started,
      prices,
      checkpoint: getCheckpoint(started),
      retractedDays: [],
    });
    draft.log(subscriptionId, { type: 'subscription.added', after: fields });
    billSubscription(draft, subscriptionId);
  }),

  groupCommand('subscription.edit', { ...formShape, ...versionShape }, (draft, command) =>
    changeSubscription(draft, getOwnedSubscription(draft, command), (current, commandDay) => {
      const fields = validateFields(draft, command.fields, commandDay, current);
      draft.log(current.id, {
        type: 'subscription.edited',
        before: getSubscriptionFields(current),
        after: fields,
      });
      removeFulfilledLeaveRequests(draft, current.id, fields.participantIds);
      return { ...applySchedule(current, fields, commandDay, command.backfill), ...fields };
    }),
  ),

  groupCommand('subscription.pause', versionShape, (draft, command) =>
    changeSubscription(draft, getOwnedSubscription(draft, command), (current) => {
      draft.log(current.id, { type: 'subscription.paused', after: getSubscriptionFields(current) });
      return { ...current, active: false };
    }),
  ),

  groupCommand('subscription.resume', versionShape, (draft, command) =>
    changeSubscription(draft, getOwnedSubscription(draft, command), (current, commandDay) => {
      draft.log(current.id, { type: 'subscription.resumed', after: getSubscriptionFields(current) });
      return resumeBilling(current, commandDay);
    }),
  ),

  // `day` is the cycle that the owner confirmed, so a stale command cannot skip a different one.
  groupCommand('subscription.skip', { ...versionShape, day: daySchema }, (draft, { day, ...command }) =>
    changeSubscription(draft, getOwnedSubscription(draft, command), (current) => {
      if (!current.active || day !== current.nextDue) refuse('conflict');
      draft.log(current.id, { type: 'subscription.skipped', day, after: getSubscriptionFields(current) });
      return skipNextCycle(current);
    }),
  ),

  groupCommand('subscription.unskip', { ...versionShape, day: daySchema }, (draft, { day, ...command }) =>
    changeSubscription(draft, getOwnedSubscription(draft, command), (current, commandDay) => {
      if (day !== getRestorableDay(current, commandDay)) refuse('conflict');
      draft.log(current.id, { type: 'subscription.unskipped', day, after: getSubscriptionFields(current) });
      return restoreCycle(current, day);
    }),
  ),

  groupCommand('subscription.delete', versionShape, (draft, command) => {
    const subscription = getOwnedSubscription(draft, command);
    changeSubscription(draft, subscription, (current) => ({ ...current, active: false }));
    draft.remove('subscriptions', subscription);
    dropSuggestionsOf(draft, subscription.id);
    draft.log(subscription.id, { type: 'subscription.deleted', before: getSubscriptionFields(subscription) });
  }),
] as const;
