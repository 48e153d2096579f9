import { book } from '@/core/balances/nets';
import type { ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import type { SettlementFields } from '@/core/model/settlement';
import { netOf } from '@/core/people/roster';

export interface ReopenedBalance {
  participantId: string;
  netMinor: number;
}

/** An add has no `before`, and a delete no `after`. */
export interface EntryChange {
  before?: ExpenseFields | SettlementFields;
  after?: ExpenseFields | SettlementFields;
}

/** Returns the removed people who have a balance once `before` is replaced by `after`. */
export function findReopenedBalances(
  group: Pick<Group, 'people' | 'nets'>,
  { before, after }: EntryChange,
): ReopenedBalance[] {
  const nets = { ...group.nets };
  if (before) book(nets, group, before, -1);
  if (after) book(nets, group, after);
  return group.people
    .filter(({ id, removed }) => removed && id in nets)
    .map(({ id }) => ({ participantId: id, netMinor: netOf({ nets }, id) }));
}
