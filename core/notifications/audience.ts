import type { Activity, ActivityEvent } from '@/core/model/activity';
import type { Group } from '@/core/model/group';
import type { NotificationKind } from '@/core/model/user';
import { resolveId } from '@/core/people/roster';
import { isSameRate } from '@/core/subscriptions/prices';

export interface Audience {
  /** The toggle that switches this notification off. */
  kind: NotificationKind;
  /** The only participants to notify. Without it, every member but the actor is notified. */
  participantIds?: string[];
}

export interface Recipient {
  userId: string;
  participantId: string;
}

/** Returns who is notified of `event`, or undefined if it only appears in the feed. */
export function getAudience(event: ActivityEvent): Audience | undefined {
  switch (event.type) {
    case 'expense.added':
    case 'expense.edited':
    case 'expense.deleted':
    case 'expense.restored':
      return { kind: 'expenses' };
    case 'settlement.added':
    case 'settlement.deleted':
      return { kind: 'settlements' };
    case 'subscription.billed':
      return { kind: 'subscriptions' };
    case 'subscription.edited': {
      if (isSameRate(event.before, event.after)) return undefined;
      const { participantIds, payerParticipantId } = event.after;
      return { kind: 'subscriptions', participantIds: [...participantIds, payerParticipantId] };
    }
    case 'reminder.sent':
      return { kind: 'reminders', participantIds: [event.debt.from] };
    case 'suggestion.sent':
      return { kind: 'suggestions', participantIds: [event.ownerId] };
    case 'suggestion.accepted':
    case 'suggestion.declined':
      return { kind: 'suggestions', participantIds: [event.senderId] };
    default:
      return undefined;
  }
}

/** Returns the members of `group` with access who are in `audience`, without the actor. */
export function listRecipients(group: Group, audience: Audience, actorId: Activity['actorId']): Recipient[] {
  const audienceIds = audience.participantIds?.map((id) => resolveId(group, id));
  return group.people
    .filter(({ id, active }) => active && id !== actorId)
    .filter(({ id }) => audienceIds === undefined || audienceIds.includes(id))
    .flatMap(({ id, userId }) => (userId === null ? [] : { userId, participantId: id }));
}
