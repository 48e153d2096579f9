import { signOf } from '@/core/balances/nets';
import type { Participant } from '@/core/model/group';
import { listedPeople, personOf } from '@/core/people/roster';
import type { Scope, SpendingLedger } from './scope';
import { sliceExpenses, type Period } from './spending';

export interface MemberTotal {
  /** Equal for one account in all of its groups. */
  key: string;
  person: Participant;
  /** The first group in which the person was found. */
  groupName: string;
  isMe: boolean;
  /** False if the person is inactive in every aggregated group. */
  isActive: boolean;
  paidMinor: number;
  shareMinor: number;
}

/**
 * Returns what each person paid and their share in `period`, largest share first. Inactive people are included,
 * and removed people if an expense names them. The `share` basis returns only the user.
 */
export function getMemberTotals({ ledgers, basis }: Scope, period: Period): MemberTotal[] {
  const totals = new Map<string, MemberTotal>();

  function addAmounts({ group, me }: SpendingLedger, id: string, paidMinor: number, shareMinor: number) {
    const person = personOf(group, id);
    if (!person) return;
    const key = person.userId ?? `${group.id}/${person.id}`;
    const total = totals.get(key) ?? {
      key,
      person,
      groupName: group.name,
      isMe: person.id === me.id,
      isActive: false,
      paidMinor: 0,
      shareMinor: 0,
    };
    total.isActive ||= person.active;
    total.paidMinor += paidMinor;
    total.shareMinor += shareMinor;
    totals.set(key, total);
  }

  for (const ledger of ledgers) {
    const expenses = sliceExpenses(ledger.expenses, period);
    if (expenses.length === 0) continue;
    for (const { id } of listedPeople(ledger.group)) addAmounts(ledger, id, 0, 0);
    for (const expense of expenses) {
      const sign = signOf(expense);
      addAmounts(ledger, expense.payerParticipantId, sign * expense.amountMinor, 0);
      for (const share of expense.shares)
        addAmounts(ledger, share.participantId, 0, sign * share.amountMinor);
    }
  }

  return [...totals.values()]
    .filter(({ isMe }) => isMe || basis === 'group')
    .sort((a, b) => b.shareMinor - a.shareMinor);
}
