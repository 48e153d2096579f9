import type { ActivityEvent } from '@/core/model/activity';

export const ACTIVITY_TOPICS = ['expenses', 'settlements', 'subscriptions', 'people'] as const;
export type ActivityTopic = (typeof ACTIVITY_TOPICS)[number];

/** Returns the feed filter that `event` belongs to. Changes to the group itself count as `people`. */
export function getTopic(event: ActivityEvent): ActivityTopic {
  if ('target' in event) return event.target.kind === 'person' ? 'people' : event.target.kind;
  if (event.type.startsWith('expense.')) return 'expenses';
  if (event.type.startsWith('settlement.') || event.type === 'reminder.sent') return 'settlements';
  if (event.type.startsWith('subscription.')) return 'subscriptions';
  return 'people';
}
