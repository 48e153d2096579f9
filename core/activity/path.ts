import type { Activity } from '@/core/model/activity';
import { getTopic } from './topic';

export interface RowReference {
  kind: 'expenses' | 'settlements' | 'subscriptions';
  id: string;
}

const ROUTE_SEGMENTS = { expenses: 'expenses', settlements: 'payments', subscriptions: 'subscriptions' };
const GROUP_TABS = { expenses: 'expenses', settlements: 'balances', subscriptions: 'subscriptions' };

export const getRowPath = (groupId: string, { kind, id }: RowReference): string =>
  `/groups/${groupId}/${ROUTE_SEGMENTS[kind]}/${id}`;

/** Returns the route that an activity entry opens: its row, or the group tab that listed it if `isRowDeleted`. */
export function getActivityPath(
  { groupId, subjectId, event }: Activity,
  isRowDeleted: (row: RowReference) => boolean,
): string {
  if (event.type === 'reminder.sent') return `/groups/${groupId}?tab=balances`;
  if (event.type.startsWith('group.')) return `/groups/${groupId}`;
  const topic = getTopic(event);
  if (topic === 'people') return `/groups/${groupId}/settings`;

  const row: RowReference =
    event.type === 'subscription.billed'
      ? { kind: 'expenses', id: event.expenseId }
      : { kind: topic, id: subjectId };
  return isRowDeleted(row) ? `/groups/${groupId}?tab=${GROUP_TABS[row.kind]}` : getRowPath(groupId, row);
}
