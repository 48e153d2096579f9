import { book, sameNets } from '@/core/balances/nets';
import { payAlong, suggestTransfers, type Transfer } from '@/core/balances/transfers';
import type { Group } from '@/core/model/group';
import { isLive, type Entry } from '@/core/model/rows';
import { netOf } from '@/core/people/roster';
import type { RowChange } from './types';

const drawTransfers = (group: Pick<Group, 'people' | 'nets'>): Transfer[] =>
  suggestTransfers(group.people.map(({ id }) => ({ id, net: netOf(group, id) })));

/** Books changed rows into the group's nets and its list of who owes whom. */
export function rebalance(before: Group, group: Group, rows: readonly RowChange[]): Group {
  const nets = { ...group.nets };
  let standing: Transfer[] | null = sameNets(before.nets, nets) ? group.transfers : null;

  for (const change of rows) {
    if (change.kind !== 'expenses' && change.kind !== 'settlements') continue;
    if (isLive<Entry>(change.before)) book(nets, group, change.before, -1);
    if (isLive<Entry>(change.after)) book(nets, group, change.after);
    const payment = newPayment(change);
    standing = standing && payment && payAlong(standing, payment);
  }
  if (sameNets(before.nets, nets)) return group;

  const relisted = group.people.filter((person) => person.removed && nets[person.id]);
  const people =
    relisted.length === 0
      ? group.people
      : group.people.map((person) => (relisted.includes(person) ? { ...person, removed: false } : person));
  return { ...group, people, nets, transfers: standing ?? drawTransfers({ people, nets }) };
}

function newPayment({ kind, before, after }: RowChange): Transfer | null {
  if (kind !== 'settlements' || isLive(before) || !isLive(after)) return null;
  return { from: after.fromParticipantId, to: after.toParticipantId, amountMinor: after.amountMinor };
}
