import type { Draft } from '@/core/ledger/draft';
import type { Participant } from '@/core/model/group';
import { getSubscriptionFields, type Subscription } from '@/core/model/subscription';
import { billCycles } from './billing';
import { changeSubscription } from './change';
import { getCheckpoint } from './state';

/** Returns `subscription` without `participantId`, paused if no participant remains. */
function excludeParticipant(subscription: Subscription, participantId: string): Subscription {
  const participantIds = subscription.participantIds.filter((id) => id !== participantId);
  return { ...subscription, participantIds, active: subscription.active && participantIds.length > 0 };
}

/**
 * Bills the due cycles of `subscriptionId`, then removes `participantId` from later ones. Does nothing if they are
 * not a participant. The caller checks ownership.
 */
export function removeSubscriptionParticipant(
  draft: Draft,
  subscriptionId: string,
  participantId: string,
): void {
  const subscription = draft.live('subscriptions', subscriptionId);
  if (!subscription.participantIds.includes(participantId)) return;
  changeSubscription(draft, subscription, (current) => {
    const changed = excludeParticipant(current, participantId);
    draft.log(subscriptionId, {
      type: 'subscription.edited',
      before: getSubscriptionFields(current),
      after: getSubscriptionFields(changed),
    });
    return changed;
  });
}

/**
 * Bills the due cycles of each subscription that involves `leaver`, then removes `leaver` from its split. Those
 * that `leaver` owned or paid are paused, and the owned ones pass to `successor`.
 */
export function releaseSubscriptions(
  draft: Draft,
  leaver: Participant,
  successor: Participant | undefined,
): void {
  if (!successor) return;
  for (const subscription of draft.list('subscriptions')) {
    const isOwner = subscription.createdBy === leaver.id;
    const isPayer = subscription.payerParticipantId === leaver.id;
    if (!isOwner && !isPayer && !subscription.participantIds.includes(leaver.id)) continue;

    const billed = billCycles(draft, subscription, draft.today);
    const released = excludeParticipant(
      { ...billed, active: billed.active && !isOwner && !isPayer },
      leaver.id,
    );
    draft.replace('subscriptions', {
      ...released,
      checkpoint: getCheckpoint(released),
      createdBy: isOwner ? successor.id : released.createdBy,
    });
    if (billed.active && !released.active)
      draft.log(released.id, { type: 'subscription.paused', after: getSubscriptionFields(released) }, null);
  }
}
