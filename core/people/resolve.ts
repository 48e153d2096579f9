import { groupBy, sum, unique } from '@/core/collections';
import type { ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import type { RowKind, Rows } from '@/core/model/rows';
import { resolveId } from './roster';

type Roster = Pick<Group, 'people'>;

/** Where both halves of a merged person had a share, they get the sum, and the split becomes exact amounts. */
export function resolveExpense<T extends ExpenseFields>(group: Roster, expense: T): T {
  const byPerson = groupBy(expense.shares, (share) => resolveId(group, share.participantId));
  const joined = byPerson.size < expense.shares.length;
  return {
    ...expense,
    payerParticipantId: resolveId(group, expense.payerParticipantId),
    splitMode: joined ? 'amounts' : expense.splitMode,
    shares: [...byPerson].map(([participantId, shares]) => ({
      participantId,
      shareUnits: joined ? null : (shares[0]?.shareUnits ?? null),
      amountMinor: sum(shares.map((share) => share.amountMinor)),
    })),
  };
}

const RESOLVERS: { [K in RowKind]: (group: Roster, row: Rows[K]) => Rows[K] } = {
  expenses: resolveExpense,
  settlements: (group, row) => ({
    ...row,
    fromParticipantId: resolveId(group, row.fromParticipantId),
    toParticipantId: resolveId(group, row.toParticipantId),
  }),
  subscriptions: (group, row) => ({
    ...row,
    payerParticipantId: resolveId(group, row.payerParticipantId),
    participantIds: unique(row.participantIds.map((id) => resolveId(group, id))),
  }),
  suggestions: (_, row) => row,
};

export const countMerged = (group: Roster): number =>
  group.people.filter((person) => person.mergedInto).length;

/** A row as readers see it: an external person who was taken over appears as the member. */
export const resolveRow = <K extends RowKind>(group: Roster, kind: K, row: Rows[K]): Rows[K] =>
  countMerged(group) === 0 ? row : RESOLVERS[kind](group, row);
