import { usePeople } from '@/components/common/usePeople';
import type { Expense } from '@/core/model/expense';
import { ownerOf } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns who may change `expense`. Everyone else sends that person a suggestion. */
export function useExpenseOwner(ledger: Ledger, expense: Expense) {
  const people = usePeople(ledger);
  const ownerId = ownerOf(ledger.group, expense)?.id ?? expense.createdBy;
  return { isMe: people.isMe(ownerId), name: people.name(ownerId) };
}
