import type { ExpenseFields } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import type { SettlementFields } from '@/core/model/settlement';
import { resolveId } from '@/core/people/roster';

export type Nets = Record<string, number>;
type Money = ExpenseFields | SettlementFields;
type Roster = Pick<Group, 'people'>;

/** 1 for an expense and −1 for a refund: multiply by it to get what was spent. */
export const signOf = (expense: Pick<ExpenseFields, 'refund'>): 1 | -1 => (expense.refund ? -1 : 1);

/** Adds an entry to `nets` in place, or with `times` −1 takes it out: net = paid + sent − shares − received. */
export function book(nets: Nets, group: Roster, entry: Money, times: 1 | -1 = 1): void {
  const move = (participantId: string, amount: number) => {
    const id = resolveId(group, participantId);
    const net = (nets[id] ?? 0) + amount * times;
    if (net === 0) delete nets[id];
    else nets[id] = net;
  };
  if ('shares' in entry) {
    const sign = signOf(entry);
    move(entry.payerParticipantId, sign * entry.amountMinor);
    for (const share of entry.shares) move(share.participantId, -sign * share.amountMinor);
  } else {
    move(entry.fromParticipantId, entry.amountMinor);
    move(entry.toParticipantId, -entry.amountMinor);
  }
}

export function recount(group: Roster, entries: Iterable<Money>): Nets {
  const nets: Nets = {};
  for (const entry of entries) book(nets, group, entry);
  return nets;
}

export const sameNets = (a: Nets, b: Nets): boolean =>
  Object.keys({ ...a, ...b }).every((id) => a[id] === b[id]);

export const isSettled = (group: Pick<Group, 'nets'>): boolean => Object.keys(group.nets).length === 0;
