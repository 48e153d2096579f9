import type { Draft } from '@/core/ledger/draft';
import type { Participant } from '@/core/model/group';

/** Pauses what a leaver owned or paid, passes it to the heir, and takes the leaver out of every split. */
export function releaseSubscriptions(draft: Draft, leaver: Participant, heir: Participant | undefined): void {
  if (!heir) return;
  for (const subscription of draft.list('subscriptions')) {
    const owned = subscription.createdBy === leaver.id;
    const paid = subscription.payerParticipantId === leaver.id;
    const participantIds = subscription.participantIds.filter((id) => id !== leaver.id);
    if (!owned && !paid && participantIds.length === subscription.participantIds.length) continue;
    draft.replace('subscriptions', {
      ...subscription,
      participantIds,
      createdBy: owned ? heir.id : subscription.createdBy,
      active: subscription.active && !owned && !paid && participantIds.length > 0,
    });
  }
}
