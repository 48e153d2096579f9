import type { Transfer } from '@/core/balances/transfers';
import type { SubscriptionEvent } from '@/core/subscriptions/events';
import type { ExpenseFields } from './expense';
import type { GroupFields } from './group';
import type { SettlementFields } from './settlement';
import type { Proposal } from './suggestion';

type PersonVerb = 'added' | 'renamed' | 'joined' | 'left' | 'removed' | 'deactivated' | 'reactivated';
type SuggestionVerb = 'sent' | 'accepted' | 'declined' | 'withdrawn';

export interface SuggestionEvent {
  type: `suggestion.${SuggestionVerb}`;
  proposal: Proposal;
  senderId: string;
  ownerId: string;
  /** The target at the time of the event, so that the entry stays readable after the target is deleted. */
  target:
    | { kind: 'expenses'; fields: ExpenseFields }
    | { kind: 'settlements'; amountMinor: number }
    | { kind: 'subscriptions'; name: string }
    | { kind: 'person' };
}

/** What happened. People appear by participant id, never by name. */
export type ActivityEvent =
  | { type: 'group.created'; after: GroupFields }
  | { type: 'group.edited'; before: GroupFields; after: GroupFields }
  | { type: 'group.codeRenewed' }
  | { type: 'group.imported'; entries: number }
  | { type: `person.${PersonVerb}`; participantId: string }
  | { type: 'person.merged'; participantId: string; into: string }
  | { type: 'expense.added' | 'expense.restored'; after: ExpenseFields }
  | { type: 'expense.edited'; before: ExpenseFields; after: ExpenseFields }
  | { type: 'expense.deleted'; before: ExpenseFields }
  | { type: 'settlement.added'; after: SettlementFields }
  | { type: 'settlement.deleted'; before: SettlementFields }
  | { type: 'reminder.sent'; debt: Transfer }
  | SuggestionEvent
  | SubscriptionEvent;

/** `activity/{groupId}_{seq}_{n}` */
export interface Activity {
  id: string;
  groupId: string;
  seq: number;
  at: number;
  /** The participant who did it, or null for the server's own work. */
  actorId: string | null;
  /** The expense, settlement, subscription, participant or group that it is about. */
  subjectId: string;
  event: ActivityEvent;
}
