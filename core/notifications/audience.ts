import type { Activity, ActivityEvent } from '@/core/model/activity';
import type { Group } from '@/core/model/group';
import type { NotificationKind } from '@/core/model/user';

export interface Audience {
  /** The toggle that switches this notification off. */
  kind: NotificationKind;
  /** The only participant to notify. Without it, every member but the actor is notified. */
  participantId?: string;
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
    case 'reminder.sent':
      return { kind: 'reminders', participantId: event.debt.from };
    case 'suggestion.sent':
      return { kind: 'suggestions', participantId: event.ownerId };
    case 'suggestion.accepted':
    case 'suggestion.declined':
      return { kind: 'suggestions', participantId: event.senderId };
    default:
      return undefined;
  }
}

/** Returns the members of `group` with access who are in `audience`, without the actor. */
export function listRecipients(group: Group, audience: Audience, actorId: Activity['actorId']): Recipient[] {
  return group.people
    .filter(({ id, active }) => active && id !== actorId)
    .filter(({ id }) => audience.participantId === undefined || id === audience.participantId)
    .flatMap(({ id, userId }) => (userId === null ? [] : { userId, participantId: id }));
}
